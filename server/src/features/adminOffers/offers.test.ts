import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { openMarket } from '../../testing/market';

let market, admin, campaign, buyer;
beforeAll(async () => {
  market = await openMarket();
  admin = market.admin;
  ({ campaign, buyer } = await market.buyerWithBid());
});
afterAll(() => market.close());

const post = (trackingNumber, fields = {}) =>
  admin.post('/admin/offers', { campaignId: campaign.id, payout: '12', trackingNumber, ...fields });
const dial = (to) => market.call(null, 120, { to });
const refusedFields = async (reply) => Object.keys((await reply).body.fields);

test('an offer brings calls on its number until it is paused', async () => {
  const { workspaceId } = await market.workspace({ kind: 'publisher', name: 'Lead Mill' });
  const offer = await ok(post('(800) 555-0101', { publisherWorkspaceId: workspaceId }));
  expect(offer).toMatchObject({
    trackingNumber: '+18005550101',
    payout: '12.00',
    status: 'active',
    publisherName: 'Lead Mill',
  });
  expect(await dial('8005550101')).toMatchObject({ action: 'dial' });

  const paused = await ok(admin.patch(`/admin/offers/${offer.id}`, { status: 'paused' }));
  expect(paused).toEqual({ ...offer, status: 'paused' });
  expect(await dial('8005550101')).toMatchObject({ action: 'reject' });
});

test('a number serves one offer at a time, and is free again once that is archived', async () => {
  const first = await ok(post('+18005550102'));
  expect(await refusedFields(post('1-800-555-0102'))).toEqual(['trackingNumber']);

  await ok(admin.patch(`/admin/offers/${first.id}`, { status: 'archived' }));
  await ok(post('+18005550102'));
  const revived = admin.patch(`/admin/offers/${first.id}`, { status: 'active' });
  expect(await refusedFields(revived)).toEqual(['trackingNumber']);
});

test("a buyer's destination, or no number at all, is not a tracking number", async () => {
  await market.destination(buyer, { target: '+15125550199', enabled: false });
  expect(await refusedFields(post('512 555 0199'))).toEqual(['trackingNumber']);
  expect(await refusedFields(post('call us'))).toEqual(['trackingNumber']);
});

test('only a publisher can be paid, and never more than the minimum bid', async () => {
  const toBuyer = post('+18005550103', { publisherWorkspaceId: buyer.workspaceId });
  expect(await refusedFields(toBuyer)).toEqual(['publisherWorkspaceId']);
  expect(await refusedFields(post('+18005550103', { payout: '20.01' }))).toEqual(['payout']);

  await ok(post('+18005550103', { payout: '20.00' }));
  const lowered = admin.patch(`/admin/campaigns/${campaign.id}`, { minBid: '19.99' });
  expect(await refusedFields(lowered)).toEqual(['minBid']);
});

test('only an offer that has brought no call can be deleted', async () => {
  const [used, unused] = [await ok(post('+18005550104')), await ok(post('+18005550105'))];
  await dial(used.trackingNumber);
  expect((await admin.delete(`/admin/offers/${used.id}`)).body.code).toBe('in_use');

  await ok(admin.delete(`/admin/offers/${unused.id}`));
  expect(await dial(unused.trackingNumber)).toMatchObject({ reason: 'unknown_number' });
});
