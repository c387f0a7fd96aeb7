import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';
import { currentTermsVersion } from './texts';

const { market } = sharedMarket();

const balanceOf = async (buyer) => (await ok(buyer.get('/wallet'))).balance;
const decide = ({ id }, body) => market.admin.post(`/admin/fundings/${id}/decision`, body);
const adjust = ({ workspaceId }, body, headers?) =>
  market.admin.post(`/admin/wallets/${workspaceId}/adjustments`, body, headers);
const activitiesOf = ({ workspaceId }) =>
  market.db.selectFrom('activities').selectAll().where('workspaceId', '=', workspaceId).execute();

test('test cards do nothing in a real installation', async () => {
  await ok(market.admin.patch('/admin/texts', { bankInstructions: 'Pay to account 12-34.' }));
  const buyer = await market.buyer({ balanceCents: 0 });
  for (const card of ['4242424242424242', '4000000000000002']) {
    expect(await ok(buyer.post('/wallet/fund', { amount: 200, card }))).toMatchObject({
      status: 'pending',
      reference: expect.stringMatching(/^\w{10}$/),
      instructions: 'Pay to account 12-34.',
    });
  }
  expect(await balanceOf(buyer)).toBe('0.00');
  expect((await ok(buyer.get('/wallet/entries'))).items).toEqual([]);
  expect((await ok(buyer.get('/wallet/fundings?status=pending'))).items).toHaveLength(2);
});

test('a transfer is confirmed once, for the amount that really arrived', async () => {
  const buyer = await market.buyer({ balanceCents: 0, name: 'Slow Bank Ltd' });
  const funding = await ok(buyer.post('/wallet/fund', { amount: 200 }));
  const queue = await ok(market.admin.get('/admin/fundings?status=pending'));
  expect(queue.items).toContainEqual(
    expect.objectContaining({ id: funding.id, workspaceName: 'Slow Bank Ltd' }),
  );

  const confirmation = { decision: 'confirmed', amount: '185.50' };
  await Promise.all([1, 2, 3].map(() => ok(decide(funding, confirmation))));
  await ok(decide(funding, { decision: 'confirmed', amount: 999 }));
  expect((await decide(funding, { decision: 'declined' })).body.code).toBe('already_decided');

  expect((await ok(buyer.get('/wallet/entries'))).items).toMatchObject([
    { type: 'funding', amount: '185.50', balanceAfter: '185.50' },
  ]);
  expect(await activitiesOf(buyer)).toMatchObject([{ actorUserId: market.admin.userId }]);
});

test('a declined transfer can never be confirmed', async () => {
  const buyer = await market.buyer({ balanceCents: 0 });
  const funding = await ok(buyer.post('/wallet/fund', { amount: 200 }));
  await ok(decide(funding, { decision: 'declined' }));

  expect((await decide(funding, { decision: 'confirmed' })).status).toBe(422);
  expect(await balanceOf(buyer)).toBe('0.00');
});

test('a refund returns only unspent money that no call holds', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 10_000 });
  await market.ring(campaign);
  const refund = (amount) => adjust(buyer, { type: 'refund', amount, reason: 'Closing down' });

  expect((await refund('65.01')).body.message).toContain('At most 65.00');
  await ok(refund('65.00'));
  expect((await ok(buyer.get('/wallet/entries?type=refund'))).items).toMatchObject([
    { amount: '-65.00', balanceAfter: '35.00', description: 'Closing down' },
  ]);
  expect(await activitiesOf(buyer)).toMatchObject([{ summary: 'Refunded 65.00: Closing down' }]);
});

test('a correction needs a reason and a buyer, and a retry posts it once', async () => {
  const buyer = await market.buyer({ balanceCents: 0, name: '100% Leads' });
  const credit = { type: 'credit', amount: 12, reason: 'Charged during our outage' };
  expect((await adjust(buyer, { ...credit, reason: ' ' })).body.fields).toHaveProperty('reason');
  expect((await adjust(market.admin, credit)).status).toBe(404);

  await Promise.all([1, 2].map(() => ok(adjust(buyer, credit, { 'idempotency-key': 'once' }))));
  expect((await ok(market.admin.get('/admin/wallets?search=%25'))).items).toMatchObject([
    { name: '100% Leads', balance: '12.00' },
  ]);
});

test('changed terms get a new version, and the public page keeps them as text', async () => {
  const serviceTerms = 'Pay <script>alert(1)</script> & be "fair".';
  expect(await currentTermsVersion(market.db)).toBe(1);
  await ok(market.admin.patch('/admin/texts', { serviceTerms }));
  await ok(market.admin.patch('/admin/texts', { serviceTerms, bankInstructions: 'New bank.' }));
  expect(await currentTermsVersion(market.db)).toBe(2);

  const page = await market.anonymous.get('/terms');
  expect(page.headers['content-type']).toBe('text/html; charset=utf-8');
  expect(page.body).toContain('Pay &#60;script&#62;alert(1)');
  expect(page.body).not.toContain('<script');
});
