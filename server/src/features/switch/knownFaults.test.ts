import { expect, test } from 'vitest';
import { createEngine } from '../../routing/engine';
import { times } from '../../testing/books';
import { HOUR_MS, MINUTE_MS } from '../../testing/clock';
import { sharedMarket } from '../../testing/sharedMarket';

// Faults reported against other call-billing systems. The bid is 35.00 and the buffer 90 s.
const { market, books } = sharedMarket();
const dialled = (answers) => answers.filter((answer) => answer.action === 'dial');

test('30 calls at once on a balance of 35.00 route one, and leave 0.00', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 7000 });
  await market.call(campaign);

  const routed = dialled(await Promise.all(times(30, () => market.ring(campaign))));
  expect(routed).toHaveLength(1);
  await market.end(routed[0], 120);
  expect(await books.wallet(buyer)).toMatchObject({ balanceCents: 0, heldCents: 0 });
});

test('30 calls at once take the last cap slot once; capped shows only after the charge', async () => {
  const { bid, campaign } = await market.buyerWithBid({ dailyCap: 2 });
  await market.call(campaign);

  const routed = dialled(await Promise.all(times(30, () => market.ring(campaign))));
  expect(routed).toHaveLength(1);
  expect(await books.standing(bid)).toMatchObject({ status: 'active', blocker: 'cap_held' });
  await market.end(routed[0], 120);
  expect(await books.standing(bid)).toMatchObject({ status: 'capped', callsToday: 2 });
});

test('a balance of 34.99 is skipped, and 35.00 is routed', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 6999 });
  await market.call(campaign);

  expect(await market.ring(campaign)).toMatchObject({ action: 'reject', reason: 'no_buyer' });
  await market.fund(buyer, 1);
  expect(await market.ring(campaign)).toMatchObject({ action: 'dial' });
});

test('the same end five times, some in parallel, is one charge', async () => {
  const { buyer, bid, campaign } = await market.buyerWithBid({ balanceCents: 10_000 });
  const routed = await market.ring(campaign);

  const results = await Promise.all(times(3, () => market.end(routed, 120)));
  results.push(await market.end(routed, 120), await market.end(routed, 120));
  expect(results.map(({ status }) => status).sort()).toEqual([
    'applied',
    ...times(4, () => 'ignored'),
  ]);
  expect(await books.charges(buyer)).toHaveLength(1);
  expect((await books.wallet(buyer)).balanceCents).toBe(6500);
  expect((await books.standing(bid)).callsToday).toBe(1);
});

test('a live call holds its price, and is charged only at its end', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 10_000 });
  const routed = await market.ring(campaign);
  await market.answer(routed);
  expect(await books.wallet(buyer)).toMatchObject({ balanceCents: 10_000, heldCents: 3500 });

  await market.end(routed, 120);
  expect(await books.wallet(buyer)).toMatchObject({ balanceCents: 6500, heldCents: 0 });
  expect(await books.charges(buyer)).toHaveLength(1);
});

test('an answered call with no end frees its line after a restart, flagged and free', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ line: { concurrencyCap: 1 } });
  const dead = await market.ring(campaign);
  await market.answer(dead);
  market.clock.advance(4 * HOUR_MS + 2 * MINUTE_MS);

  const restarted = createEngine({ ...market.ctx, onCallsChanged() {} });
  const ring = (callId) => restarted.route({ callId, campaignId: campaign.id });
  await restarted.sweep();
  expect(await ring('in the first 30 s')).toEqual({ action: 'reject', reason: 'no_buyer' });

  market.clock.advance(30_000);
  await restarted.sweep();
  expect(await books.call(dead)).toMatchObject({
    state: 'completed',
    qualityFlag: true,
    qualified: false,
    chargeCents: 0,
  });
  expect((await books.wallet(buyer)).heldCents).toBe(0);
  expect(await ring('after the sweep')).toMatchObject({ action: 'dial' });
});

test('89.999 s is free and 90.000 s costs 35.00', async () => {
  const { campaign } = await market.buyerWithBid();
  const short = await books.call(await market.call(campaign, 89.999));
  const exact = await books.call(await market.call(campaign, 90));
  expect(short).toMatchObject({ durationSec: 89, qualified: false, chargeCents: 0 });
  expect(exact).toMatchObject({ durationSec: 90, qualified: true, chargeCents: 3500 });
});

test('25 s of ringing does not count towards 70 s of talk', async () => {
  const { campaign } = await market.buyerWithBid();
  const routed = await market.ring(campaign);
  market.clock.advance(25_000);
  await market.answer(routed);
  market.clock.advance(70_000);
  await market.end(routed, 70);
  expect(await books.call(routed)).toMatchObject({ durationSec: 70, qualified: false });
});

test("a New York cap lasts through a 25-hour day, to the workspace's own midnight", async () => {
  market.clock.set('2027-11-07T04:10:00Z');
  const workspace = { timeZone: 'America/New_York' };
  const { bid, campaign } = await market.buyerWithBid({ dailyCap: 1, workspace });
  await market.call(campaign);

  market.clock.set('2027-11-08T04:30:00Z');
  expect(await books.standing(bid)).toMatchObject({
    status: 'capped',
    capResetsAtMs: Date.parse('2027-11-08T05:00:00Z'),
  });
  expect(await market.ring(campaign)).toMatchObject({ reason: 'no_buyer' });

  market.clock.set('2027-11-08T05:00:00Z');
  expect(await books.standing(bid)).toMatchObject({ status: 'active', callsToday: 0 });
  expect(await market.ring(campaign)).toMatchObject({ action: 'dial' });
});
