import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { MINUTE_MS } from '../../testing/clock';
import { freshMarket } from '../../testing/market';

test("the board counts calls in flight, the last minute, and the platform's own day", async () => {
  const market = await freshMarket({ now: '2027-03-16T03:50:00Z' });
  const { admin, clock } = market;
  await ok(admin.patch('/workspace', { timeZone: 'America/New_York' }));
  const { campaign } = await market.buyerWithBid();
  await market.call(campaign);

  clock.set('2027-03-16T04:00:00Z');
  await market.call(campaign);
  await market.call(campaign, 10);
  await market.ring(await market.campaign());
  await market.answer(await market.ring(campaign));
  clock.advance(MINUTE_MS);
  await market.ring(campaign);

  expect(await ok(admin.get('/admin/overview'))).toEqual({
    activeCalls: 2,
    callsPerMinute: 1,
    revenueToday: '35.00',
    callsToday: 3,
    qualifiedToday: 1,
    unsoldToday: 1,
    timeZone: 'America/New_York',
  });
  const { days } = await ok(admin.get('/admin/overview/days'));
  expect(days).toHaveLength(7);
  expect(days.slice(-3)).toEqual([
    { date: '2027-03-14', calls: 0, revenue: '0.00' },
    { date: '2027-03-15', calls: 1, revenue: '35.00' },
    { date: '2027-03-16', calls: 3, revenue: '35.00' },
  ]);
});

test('each queue counts what waits for an admin', async () => {
  const market = await freshMarket();
  const queues = () => ok(market.admin.get('/admin/queues'));
  expect(Object.values(await queues())).toEqual([0, 0, 0, 0, 0]);

  const { campaign, buyer } = await market.buyerWithBid();
  await market.end(await market.ring(campaign), 120, { reason: 'lost' });
  const [call] = (await ok(buyer.get('/calls'))).items;
  await ok(buyer.post(`/calls/${call.id}/dispute`, { reason: 'spam', note: '' }));
  await ok(buyer.post('/wallet/fund', { amount: 200 }));
  await ok(buyer.post('/tickets', { subject: 'Hello', body: 'A question' }));

  expect(await queues()).toEqual({
    applications: 0,
    disputes: 1,
    flaggedCalls: 1,
    fundings: 1,
    tickets: 1,
  });
});
