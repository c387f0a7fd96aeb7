import { expect, test } from 'vitest';
import { creditCall } from '../../ledger/entries';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();

const NEW_CUSTOMER = {
  legalName: 'Harbor Roofing',
  country: 'US',
  website: 'harbor.example.com',
  expectedDailyCalls: 20,
  verticals: ['Home services'],
  ownerEmail: ' Pat@Harbor.example.com ',
};

async function partnerWithCustomer() {
  const partner = await market.workspace({ kind: 'partner' });
  const workspace = { kind: 'partner_customer', partnerId: partner.workspaceId };
  const { buyer: customer, campaign } = await market.buyerWithBid({ workspace });
  const pricePath = `/partner/customers/${customer.workspaceId}/prices/${campaign.id}`;
  return { partner, customer, campaign, pricePath };
}

const accept = (person, { id, link }) =>
  person.post(`/invitations/${id}/accept`, { code: new URL(link).searchParams.get('code') });

test("a new customer waits for approval, and its owner joins under the partner's brand", async () => {
  const partner = await market.workspace({ kind: 'partner' });
  await ok(partner.put('/partner/brand', { name: 'Acme Calls', color: ' 0f766e ' }));
  const customer = await ok(partner.post('/partner/customers', NEW_CUSTOMER));
  expect(customer).toMatchObject({ status: 'pending_review', ownerJoined: false });

  const owner = await market.user({ email: 'pat@harbor.example.com' });
  await ok(accept(owner, customer.invitation));
  expect(await ok(owner.get('/workspace'))).toMatchObject({
    kind: 'partner_customer',
    brand: { name: 'Acme Calls', color: '#0F766E' },
  });
  expect((await owner.post('/wallet/fund', { amount: 100 })).status).toBe(403);

  const { items } = await ok(market.admin.get('/admin/applications'));
  const { id } = items.find(({ workspaceId }) => workspaceId === customer.id);
  await ok(market.admin.post(`/admin/applications/${id}/decision`, { decision: 'approved' }));
  expect((await ok(partner.get('/partner/customers'))).items).toMatchObject([
    { status: 'approved', ownerEmail: 'pat@harbor.example.com', ownerJoined: true },
  ]);
});

test('a mistyped owner can be replaced, until one has joined', async () => {
  const partner = await market.workspace({ kind: 'partner' });
  const [wrong, right] = [await market.user(), await market.user()];
  const customer = await ok(
    partner.post('/partner/customers', { ...NEW_CUSTOMER, ownerEmail: wrong.email }),
  );
  const inviteAgain = (ownerEmail) =>
    partner.post(`/partner/customers/${customer.id}/invitation`, { ownerEmail });

  const invitation = await ok(inviteAgain(right.email));
  await expect(ok(accept(wrong, customer.invitation))).rejects.toThrow();
  await ok(accept(right, invitation));
  expect((await inviteAgain(partner.email)).body.code).toBe('owner_joined');
});

test("a partner's price changes what its customer may bid", async () => {
  const { partner, customer, campaign, pricePath } = await partnerWithCustomer();
  const bid = (amount) => customer.put(`/campaigns/${campaign.id}/bid`, { amount, dailyCap: 10 });
  expect((await partner.put(pricePath, { price: '19.99' })).body.fields.price).toContain('20.00');

  await ok(partner.put(pricePath, { price: 40 }));
  expect(await market.ring(campaign)).toMatchObject({ reason: 'no_buyer' });
  expect((await bid('39.99')).body.fields.amount).toContain('40.00');
  await ok(bid(40));

  await ok(partner.delete(pricePath));
  await ok(bid(20));
  const activities = await market.db
    .selectFrom('activities')
    .select('summary')
    .where('actorUserId', '=', partner.userId)
    .orderBy('id')
    .execute();
  expect(activities).toEqual([
    { summary: 'Set the price on Auto Insurance to 40.00' },
    { summary: 'Removed the price on Auto Insurance' },
  ]);
});

test('the margin is the price less the minimum bid, frozen on each charged call', async () => {
  const { partner, campaign, pricePath } = await partnerWithCustomer();
  await ok(partner.put(pricePath, { price: 26 }));
  const inFlight = await market.ring(campaign);
  await ok(partner.put(pricePath, { price: 30 }));
  await market.end(inFlight, 120);
  await market.call(campaign, 30);
  await market.call(campaign);
  const invoices = async () => (await ok(partner.get('/partner/invoices'))).items;
  expect(await invoices()).toMatchObject([{ total: '70.00', margin: '16.00' }]);

  const { id: callId } = await market.db
    .selectFrom('calls')
    .select('id')
    .where('switchCallId', '=', inFlight.callId)
    .executeTakeFirstOrThrow();
  await market.db
    .transaction()
    .execute((trx) => creditCall(trx, { callId, nowMs: market.clock.nowMs() }));
  expect(await invoices()).toMatchObject([{ total: '35.00', margin: '10.00' }]);
});

test("a rival partner finds nothing of another's customer", async () => {
  const { partner, customer, campaign, pricePath } = await partnerWithCustomer();
  await market.call(campaign);
  const [invoice] = (await ok(partner.get('/partner/invoices'))).items;
  const rival = await market.workspace({ kind: 'partner' });
  const customerPath = `/partner/customers/${customer.workspaceId}`;

  const replies = await Promise.all([
    rival.get(`${customerPath}/prices`),
    rival.put(pricePath, { price: 40 }),
    rival.delete(pricePath),
    rival.post(`${customerPath}/invitation`, { ownerEmail: rival.email }),
    rival.get(`/partner/invoices?workspaceId=${customer.workspaceId}`),
    rival.get(`/partner/invoices/${invoice.id}/pdf`),
  ]);
  expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404, 404, 404]);
  for (const list of ['customers', 'customer-names', 'invoices']) {
    expect((await ok(rival.get(`/partner/${list}`))).items).toEqual([]);
  }
});

test('a brand colour must be a colour, and dark enough for white text', async () => {
  const partner = await market.workspace({ kind: 'partner' });
  const paint = async (color) => (await partner.put('/partner/brand', { name: 'A', color })).body;
  expect((await paint('red; x')).fields.color).toContain('colour code');
  expect((await paint('#777777')).fields.color).toContain('darker');
  expect((await paint('#767676')).color).toBe('#767676');
  expect((await paint('#057')).color).toBe('#005577');
});

test('removing a partner while they invite an owner fails neither, and leaves no invitation', async () => {
  const partner = await market.workspace({ kind: 'partner' });
  for (let round = 0; round < 12; round++) {
    const leaver = await market.join(partner.workspaceId, { role: 'partner' });
    const { id } = await ok(leaver.post('/partner/customers', NEW_CUSTOMER));
    const [invited] = await Promise.all([
      leaver.post(`/partner/customers/${id}/invitation`, { ownerEmail: 'lee@example.com' }),
      ok(market.admin.delete(`/admin/memberships/${leaver.membershipId}`)),
    ]);
    expect([200, 403]).toContain(invited.status);
    expect((await ok(market.admin.get(`/admin/workspaces/${id}/team`))).items).toEqual([]);
  }
});
