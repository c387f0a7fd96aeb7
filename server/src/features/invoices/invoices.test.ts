import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { MINUTE_MS } from '../../testing/clock';
import { freshMarket } from '../../testing/market';

const invoicesOf = async (buyer) => (await ok(buyer.get('/invoices'))).items;

test("a month is open while it runs in the buyer's zone, then paid without a second debit", async () => {
  const market = await freshMarket();
  const workspace = { timeZone: 'America/New_York' };
  const { buyer, campaign } = await market.buyerWithBid({ workspace });
  expect(await invoicesOf(buyer)).toEqual([]);

  await market.call(campaign);
  market.clock.set('2027-04-01T03:59:00Z');
  await market.call(campaign);
  const [march] = await invoicesOf(buyer);
  expect(march).toMatchObject({ period: '2027-03', status: 'open', total: '70.00' });
  expect(march).not.toHaveProperty('margin');

  market.clock.set('2027-04-01T04:00:00Z');
  await Promise.all([market.runJobs(), market.runJobs()]);
  expect(await market.db.selectFrom('invoices').select('status').execute()).toEqual([
    { status: 'paid' },
  ]);
  expect((await ok(buyer.get('/wallet'))).balance).toBe('930.00');
});

test('a credit belongs to the month it is posted in, and an empty month has no invoice', async () => {
  const market = await freshMarket();
  const { buyer, campaign } = await market.buyerWithBid();
  await market.call(campaign);
  market.clock.set('2027-05-02T12:00:00Z');
  const adjustments = `/admin/wallets/${buyer.workspaceId}/adjustments`;
  await ok(market.admin.post(adjustments, { type: 'credit', amount: 10, reason: 'Our mistake' }));
  await ok(market.admin.post(adjustments, { type: 'refund', amount: 100, reason: 'Asked for' }));

  expect(await invoicesOf(buyer)).toMatchObject([
    { period: '2027-05', status: 'open', total: '-10.00', chargedCalls: 0 },
    { period: '2027-03', status: 'paid', total: '35.00', chargedCalls: 1 },
  ]);
});

test('the PDF opens for its buyer and for admins, through a link that expires', async () => {
  const market = await freshMarket();
  const { buyer, campaign } = await market.buyerWithBid();
  const rival = await market.buyer();
  await market.call(campaign);
  const [{ id }] = await invoicesOf(buyer);

  expect((await rival.get(`/invoices/${id}/pdf`)).status).toBe(404);
  expect((await ok(rival.get(`/invoices?workspaceId=${buyer.workspaceId}`))).items).toEqual([]);
  expect((await market.admin.get(`/admin/invoices/${id}/pdf`)).status).toBe(200);

  const { url } = await ok(buyer.get(`/invoices/${id}/pdf`));
  const pdf = await market.anonymous.get(url);
  expect(pdf.headers['content-type']).toBe('application/pdf');
  expect(pdf.body).toMatch(/^%PDF-/);
  market.clock.advance(5 * MINUTE_MS);
  expect((await market.anonymous.get(url)).status).toBe(403);
});
