import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { openMarket } from '../../testing/market';

let market, admin;
beforeAll(async () => {
  market = await openMarket();
  admin = market.admin;
});
afterAll(() => market.close());

test('a rule puts a lower bid first, is replaced by the next, and can be removed', async () => {
  const high = await market.buyerWithBid({ amountCents: 5000 });
  const { campaign } = high;
  const low = await market.buyerWithBid({ campaign, amountCents: 2500 });
  const pair = { campaignId: campaign.id, destinationId: low.destination.id };
  const save = (terms) => ok(admin.post('/admin/routing-rules', { ...pair, weight: 5, ...terms }));

  const first = await save({ priority: 60, concurrencyCap: 3 });
  const second = await save({ priority: 1 });
  expect(second).toEqual({ ...first, priority: 1, concurrencyCap: null });
  expect((await ok(admin.get(`/admin/routing-rules?campaignId=${campaign.id}`))).items).toEqual([
    second,
  ]);
  expect((await ok(admin.get(`/admin/campaigns/${campaign.id}/destinations`))).items).toMatchObject(
    [
      { destinationId: low.destination.id, ruleId: second.id, priority: 1, weight: 5 },
      { destinationId: high.destination.id, ruleId: null, priority: 50, weight: 10 },
    ],
  );
  expect((await market.call(campaign)).target).toBe(low.destination.target);

  await ok(admin.delete(`/admin/routing-rules/${second.id}`));
  expect((await market.call(campaign)).target).toBe(high.destination.target);
});

test('a deleted destination takes no rule', async () => {
  const { campaign, destination } = await market.buyerWithBid({ line: { deletedAtMs: 1 } });
  const rule = { campaignId: campaign.id, destinationId: destination.id, priority: 1, weight: 1 };
  expect((await admin.post('/admin/routing-rules', rule)).status).toBe(404);
});

test('a switch key is shown once, and stops working the moment it is revoked', async () => {
  const { id, key } = await ok(admin.post('/admin/switch-keys', { name: 'Dallas' }));
  const route = () =>
    market.as({ token: key }).post('/switch/route', { callId: 'one', to: '+18005550100' });
  expect((await route()).status).toBe(200);

  await ok(admin.delete(`/admin/switch-keys/${id}`));
  expect((await route()).status).toBe(401);
  const { items } = await ok(admin.get('/admin/switch-keys'));
  const now = '2027-03-16T15:00:00.000Z';
  expect(items[0]).toEqual({ id, name: 'Dallas', createdAt: now, revokedAt: now });
});
