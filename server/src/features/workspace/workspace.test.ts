import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();

test('any member turns receiving off, and the next call is not routed', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  const member = await market.join(buyer.workspaceId);
  expect((await market.call(campaign)).action).toBe('dial');
  await ok(member.patch('/workspace', { receivingEnabled: false }));
  expect((await market.ring(campaign)).reason).toBe('no_buyer');
});

test('only an owner changes the time zone, which keeps the name it was given', async () => {
  const owner = await market.workspace();
  const member = await market.join(owner.workspaceId);
  expect((await member.patch('/workspace', { timeZone: 'Europe/Kyiv' })).status).toBe(403);
  await ok(owner.patch('/workspace', { timeZone: 'Europe/Kyiv', status: 'suspended' }));
  expect(await ok(member.patch('/workspace', {}))).toMatchObject({
    timeZone: 'Europe/Kyiv',
    status: 'approved',
  });
});

test("a partner's customer carries the partner's brand", async () => {
  const partner = await market.workspace({
    kind: 'partner',
    brandName: 'Ringly',
    brandColor: '#112233',
  });
  const customer = await market.workspace({
    kind: 'partner_customer',
    partnerId: partner.workspaceId,
  });
  expect((await ok(customer.get('/workspace'))).brand).toEqual({
    name: 'Ringly',
    color: '#112233',
  });
});
