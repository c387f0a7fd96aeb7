import { expect, test } from 'vitest';
import { CHANGE_SLOTS } from '../db/schema/ledgerRoutines';
import { DAY_MS, QUARTER_HOUR_MS } from '../platform/localTime';
import { times } from '../testing/books';
import { createDice } from '../demo/dice';
import { sharedMarket } from '../testing/sharedMarket';
import { readCallChanges, touchCall } from './callChanges';
import { creditCall, postEntry } from './entries';
import { totalsBetween, totalsByRange } from './totals';

const { market, books } = sharedMarket();
const inTransaction = (work) => market.db.transaction().execute(work);

test('a refund may not take money that is held for a call', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 10_000 });
  await market.ring(campaign);
  const refund = (amountCents) =>
    inTransaction((trx) =>
      postEntry(trx, {
        workspaceId: buyer.workspaceId,
        type: 'refund',
        amountCents,
        nowMs: market.clock.nowMs(),
      }),
    );

  await expect(refund(6501)).rejects.toMatchObject({ status: 422, code: 'insufficient_funds' });
  expect(await refund(6500)).toMatchObject({ amountCents: -6500, balanceAfterCents: 3500 });
  expect((await market.ring(campaign)).reason).toBe('no_buyer');
});

test('a credit returns the charge once and takes back the payout, but not the cap slot', async () => {
  const { buyer, bid, campaign } = await market.buyerWithBid({ dailyCap: 1 });
  const publisher = await market.workspace({ kind: 'publisher' });
  await market.insert('offers', {
    campaignId: campaign.id,
    publisherWorkspaceId: publisher.workspaceId,
    trackingNumber: '+18005550100',
    payoutCents: 1500,
    status: 'active',
  });
  const { id } = await books.call(await market.call(null, 120, { to: '+18005550100' }));
  const chargedAtMs = market.clock.nowMs();
  market.clock.advance(QUARTER_HOUR_MS);
  const nowMs = market.clock.nowMs();
  const credit = () => inTransaction((trx) => creditCall(trx, { callId: id, nowMs }));
  await credit();
  await expect(credit()).rejects.toThrow('one_entry_per_call');

  const posted = (atMs) =>
    totalsBetween(market.db, atMs, atMs + 1)
      .select(['revenueCents', 'creditCents', 'payoutCents'])
      .where('campaignId', '=', campaign.id)
      .execute();
  expect(await posted(chargedAtMs)).toEqual([
    { revenueCents: 3500, creditCents: 0, payoutCents: 1500 },
  ]);
  expect(await posted(nowMs)).toEqual([{ revenueCents: 0, creditCents: 3500, payoutCents: -1500 }]);
  expect((await books.wallet(buyer)).balanceCents).toBe(100_000);
  expect((await books.standing(bid)).status).toBe('capped');
});

test('a poll learns every changed call, or that it is too far behind', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  const changes = (seq?) => readCallChanges(market.db, buyer.workspaceId, seq);
  const start = await changes();
  const routed = await market.ring(campaign);
  const { id } = await books.call(routed);
  const rung = await changes(start.seq);
  expect(rung.callIds).toEqual([id]);
  expect((await changes(rung.seq)).callIds).toEqual([]);

  await inTransaction((trx) => touchCall(trx, id, { recordingKey: 'early.wav' }));
  expect((await changes(rung.seq)).callIds).toEqual([id]);
  await market.end(routed, 120);
  expect(await books.call(routed)).toMatchObject({ recordingKey: 'early.wav', version: 3 });

  await inTransaction(async (trx) => {
    for (let touch = 0; touch < CHANGE_SLOTS; touch++) await touchCall(trx, id);
  });
  expect((await changes(rung.seq)).callIds).toBeNull();
});

test('the totals of any range count each of its calls once', async () => {
  const random = createDice(7).roll;
  const { campaign, buyer } = await market.buyerWithBid();
  const firstMs = market.clock.nowMs();
  const anyQuarter = () =>
    firstMs + Math.floor((random() * 100 * DAY_MS) / QUARTER_HOUR_MS) * QUARTER_HOUR_MS;
  const startsMs = times(60, anyQuarter).sort((a, b) => a - b);
  for (const atMs of startsMs) {
    market.clock.advance(atMs - market.clock.nowMs());
    await market.call(campaign, 10);
  }

  const ranges = times(40, (index) => {
    const [fromMs, toMs] = [anyQuarter(), startsMs[index]].sort((a, b) => a - b);
    return { fromMs, toMs };
  });
  const expected = ranges.map(
    ({ fromMs, toMs }) => startsMs.filter((ms) => ms >= fromMs && ms < toMs).length,
  );
  const sum = (rows) => rows.reduce((calls, row) => calls + row.calls, 0);
  const ofCampaign = (query) => query.selectAll().where('campaignId', '=', campaign.id).execute();
  const together = await ofCampaign(totalsByRange(market.db, buyer.workspaceId, ranges));
  for (const [index, { fromMs, toMs }] of ranges.entries()) {
    expect(sum(await ofCampaign(totalsBetween(market.db, fromMs, toMs)))).toBe(expected[index]);
    expect(sum(together.filter((row) => row.rangeIndex === index))).toBe(expected[index]);
  }
});
