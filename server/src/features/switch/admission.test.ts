import { expect, test } from 'vitest';
import { sharedMarket } from '../../testing/sharedMarket';

const { market, books } = sharedMarket();

let nextNumber = 100;
const offerOn = (campaign, columns = {}) =>
  market.insert('offers', {
    campaignId: campaign.id,
    trackingNumber: `+18005550${nextNumber++}`,
    payoutCents: 1500,
    status: 'active',
    ...columns,
  });

test('a tracking number in any spelling names the campaign, publisher and payout', async () => {
  const { campaign, destination } = await market.buyerWithBid();
  const { workspaceId } = await market.workspace({ kind: 'publisher' });
  const offer = await offerOn(campaign, {
    publisherWorkspaceId: workspaceId,
    trackingNumber: '+18005550999',
  });

  for (const to of ['+18005550999', '(800) 555-0999', '1 800 555 0999']) {
    const routed = await market.ring(null, { to, from: '512-555-0142' });
    expect(routed).toMatchObject({
      action: 'dial',
      target: destination.target,
      ringSec: 30,
      maxSec: 14_400,
      record: false,
    });
    expect(await books.call(routed)).toMatchObject({
      offerId: offer.id,
      publisherWorkspaceId: workspaceId,
      payoutCents: 1500,
      callerNumber: '+15125550142',
      callerRegion: 'US-TX',
    });
  }
});

test('an unknown number or campaign, a paused offer and a suspended publisher are refused', async () => {
  const { campaign } = await market.buyerWithBid();
  const suspended = await market.workspace({ kind: 'publisher', status: 'suspended' });
  const paused = await offerOn(campaign, { status: 'paused' });
  const barred = await offerOn(campaign, { publisherWorkspaceId: suspended.workspaceId });

  for (const request of [
    { to: '+18005550000' },
    { to: 'front desk' },
    { campaignId: 'not-an-id' },
    { to: paused.trackingNumber },
    { to: barred.trackingNumber, campaignId: campaign.id },
  ]) {
    expect(await market.ring(null, request)).toMatchObject({ reason: 'unknown_number' });
  }
});

test('a refused call is kept without a buyer, and always gets the same answer', async () => {
  const { campaign } = await market.buyerWithBid();
  await books.edit('campaigns', campaign, { status: 'paused' });
  const refused = await market.ring(campaign);
  await books.edit('campaigns', campaign, { status: 'active' });

  expect(refused.reason).toBe('campaign_inactive');
  expect(await market.ring(campaign, { callId: refused.callId })).toEqual(refused);
  expect(await books.attempts(refused)).toMatchObject([
    { state: 'missed', buyerWorkspaceId: null, rejectReason: 'campaign_inactive' },
  ]);
});

test("the switch's region comes before the number's, and an unknown one is outside", async () => {
  const campaign = await market.campaign({ geo: ['US-TX', 'CA'] });
  await market.buyerWithBid({ campaign });
  const outcome = async (request) => (await market.ring(campaign, request)).reason ?? 'dial';

  expect(await outcome({ from: '+15125550142' })).toBe('dial');
  expect(await outcome({ from: '+14165550142' })).toBe('dial');
  expect(await outcome({ from: '+12125550142' })).toBe('outside_geo');
  expect(await outcome({ from: '+12125550142', region: 'us-tx' })).toBe('dial');
  expect(await outcome({ from: '+15125550142', region: 'US-NY' })).toBe('outside_geo');
  expect(await outcome({ from: 'Anonymous' })).toBe('outside_geo');
});

test('a request with neither number nor campaign gets a 422 that names the field', async () => {
  const { status, body } = await market.phoneSwitch.post('/switch/route', { callId: 'lonely' });
  expect([status, Object.keys(body.fields)]).toEqual([422, ['to']]);
});
