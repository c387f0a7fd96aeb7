import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { postEntry } from '../../ledger/entries';
import { ok } from '../../testing/client';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../testing/clock';
import { freshMarket } from '../../testing/market';

const TODAY = 'from=2027-03-16&to=2027-03-16';

async function acceptDisputeOfLastCall({ admin }, buyer) {
  const [call] = (await ok(buyer.get('/calls?qualified=true&limit=1'))).items;
  const dispute = await ok(buyer.post(`/calls/${call.id}/dispute`, { reason: 'spam', note: '' }));
  await ok(admin.post(`/admin/disputes/${dispute.id}/decision`, { decision: 'accepted' }));
}

test("an accepted dispute takes back the call's payout on the day of the credit", async () => {
  const market = await freshMarket();
  const { campaign, buyer } = await market.buyerWithBid();
  const { workspaceId } = await market.workspace({ kind: 'publisher', name: 'Lead Mill' });
  const offer = { campaignId: campaign.id, payout: 12, trackingNumber: '+18005550100' };
  await ok(market.admin.post('/admin/offers', { ...offer, publisherWorkspaceId: workspaceId }));
  for (const talkSec of [120, 10, 120]) await market.call(null, talkSec, { to: '+18005550100' });
  await market.ring(await market.campaign());
  market.clock.advance(DAY_MS);
  await acceptDisputeOfLastCall(market, buyer);
  const report = (range) => ok(market.admin.get(`/admin/reports?groupBy=publisher&${range}`));

  expect((await report(TODAY)).rows).toMatchObject([
    { name: 'Lead Mill', calls: 3, qualified: 2, revenue: '70.00', payouts: '24.00' },
    { name: 'No publisher', calls: 1, unsold: 1, revenue: '0.00' },
  ]);
  expect((await report('from=2027-03-16&to=2027-03-17')).total).toEqual({
    calls: 4,
    qualified: 2,
    unsold: 1,
    revenue: '70.00',
    credits: '35.00',
    payouts: '12.00',
    margin: '23.00',
  });
});

test("for any range, zone and grouping, revenue less credits equals the ledger's", async () => {
  const market = await freshMarket({ now: '2027-02-01T23:59:00Z' });
  const { admin, clock, db } = market;
  const bidders = [
    await market.buyerWithBid({ balanceCents: 500_000 }),
    await market.buyerWithBid({ balanceCents: 500_000, amountCents: 4217 }),
  ];
  // Each call straddles an hour, so some start on one local day and are charged on the next.
  for (let step = 0; step < 70; step += 1) {
    const { campaign, buyer } = bidders[step % 2];
    const routed = await market.ring(campaign);
    clock.advance(2 * MINUTE_MS);
    await market.end(routed, 120);
    clock.advance(29 * HOUR_MS - 2 * MINUTE_MS);
    if (step % 7 === 0) await acceptDisputeOfLastCall(market, buyer);
    if (step % 11 === 0) {
      const credit = { workspaceId: buyer.workspaceId, amountCents: 101, nowMs: clock.nowMs() };
      await db.transaction().execute((trx) => postEntry(trx, { ...credit, type: 'credit' }));
    }
  }
  const entries = await db
    .selectFrom('walletEntries')
    .selectAll()
    .where('type', 'in', ['charge', 'credit'])
    .execute();

  const day = fc.nat(95).map((days) => DateTime.utc(2027, 1, 28).plus({ days }).toISODate());
  const anyZone = fc.constantFrom('UTC', 'America/New_York', 'Asia/Kathmandu', 'Pacific/Chatham');
  const anyGrouping = fc.constantFrom('campaign', 'buyer', 'publisher');
  const agrees = fc.asyncProperty(day, day, anyZone, anyGrouping, async (a, b, zone, groupBy) => {
    const [from, to] = [a, b].sort();
    await ok(admin.patch('/workspace', { timeZone: zone }));
    const { total } = await ok(
      admin.get(`/admin/reports?from=${from}&to=${to}&groupBy=${groupBy}`),
    );
    const postedCents = entries.reduce((sum, { createdAtMs, amountCents }) => {
      const date = DateTime.fromMillis(createdAtMs, { zone }).toISODate();
      return from <= date && date <= to ? sum - amountCents : sum;
    }, 0);
    const cents = (decimal) => Number(decimal.replace('.', ''));
    expect(cents(total.revenue) - cents(total.credits)).toBe(postedCents);
  });
  await fc.assert(agrees, { seed: 20270316, numRuns: 80 });
});

test('the CSV holds the same rows, with names that no spreadsheet will run', async () => {
  const market = await freshMarket();
  const { campaign } = await market.buyerWithBid({ workspace: { name: '=Acme, Inc' } });
  await market.call(campaign);
  const { url } = await ok(market.admin.get(`/admin/reports/export?groupBy=buyer&${TODAY}`));

  const csv = await ok(market.anonymous.get(url));
  expect(csv.trim().split('\r\n')).toEqual([
    'Name,Calls,Qualified,Unsold,Revenue,Credits,Payouts,Margin',
    `"'=Acme, Inc",1,1,0,35.00,0.00,0.00,35.00`,
    'Total,1,1,0,35.00,0.00,0.00,35.00',
  ]);
  const backwards = await market.admin.get('/admin/reports?from=2027-03-17&to=2027-03-16');
  expect(backwards.body.fields).toEqual({ to: 'The last day cannot be before the first.' });
});
