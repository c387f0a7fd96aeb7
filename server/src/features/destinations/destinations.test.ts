import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { freshMarket, openMarket } from '../../testing/market';

let market;
let buyer;
beforeAll(async () => {
  market = await openMarket();
  buyer = await market.buyer();
});
afterAll(() => market.close());

const add = (fields, as = buyer) =>
  as.post('/destinations', { name: 'Front desk', target: '+15125550142', ...fields });

describe('a target', () => {
  test.each([
    ['(512) 555-0142', '+15125550142'],
    ['1.512.555.0142', '+15125550142'],
    ['tel:+1-512-555-0142', '+15125550142'],
    ['\u202a+1\u00a0512\u2011555\u20110142\u202c', '+15125550142'],
    ['800 555 0199', '+18005550199'],
    [' SIP:Desk@PBX.Example.com ', 'sip:Desk@pbx.example.com'],
    [
      'sips:+15125550142@203.0.113.7:5061;transport=TLS',
      'sips:+15125550142@203.0.113.7:5061;transport=tls',
    ],
    ['sip:desk@[2001:db8::7]', 'sip:desk@[2001:db8::7]'],
  ])('typed as %j is stored as %s', async (target, stored) => {
    expect((await ok(add({ target }))).target).toBe(stored);
  });

  test.each([
    ['555-0142', /area code/],
    ['call 512 555 0142 or 512 555 0143', /area code/],
    ['512 555 0142 ext. 12', /Extensions/],
    ['+1 900 555 0142', /Premium/],
    ['+44 20 7946 0958', /country/],
    ['+1 876 927 1234', /country/],
    ['desk@pbx.example.com', /plain SIP/],
    ['sip:desk@pbx.example.com\r\nRoute: <sip:other.example.com>', /plain SIP/],
    ['sip:desk%0d%0a@pbx.example.com', /plain SIP/],
    ['sip:desk@pbx.example.com?Subject=x', /plain SIP/],
    ['sip:desk@pbx.example.com;maddr=10.0.0.1', /plain SIP/],
    ['sip:desk:secret@pbx.example.com', /plain SIP/],
    ['sip:desk@pbx.example.com:70000', /plain SIP/],
    ['sip:desk@127.1', /plain SIP/],
    ['sip:desk@0x7f000001', /plain SIP/],
    ['sip:desk@127.0.0.1', /private/],
    ['sip:desk@LOCALHOST.', /private/],
    ['sip:desk@192.168.1.20:5060', /private/],
    ['sip:desk@169.254.1.1', /private/],
    ['sip:desk@[::1]', /private/],
    ['sip:desk@[::ffff:10.0.0.1]', /private/],
  ])('%j is refused, with the reason', async (target, reason) => {
    const { status, body } = await add({ target });
    expect([status, body.fields.target]).toEqual([422, expect.stringMatching(reason)]);
  });

  test("may be toll-free in Canada, but not a number of another country's", async () => {
    const canadian = await market.buyer({ country: 'CA' });
    expect((await ok(add({ target: '888 234 5678' }, canadian))).target).toBe('+18882345678');
    for (const target of ['+1 512 555 0142', '+44 800 123 4567']) {
      expect((await add({ target }, canadian)).body.fields.target).toMatch(/country/);
    }
  });

  test('is never a tracking number, on adding or on editing', async () => {
    const offer = { payoutCents: 0, trackingNumber: '+18885550100', status: 'active' };
    await market.insert('offers', { ...offer, campaignId: (await market.campaign()).id });
    const target = '888-555-0100';
    const { id } = await ok(add({}));
    for (const reply of [
      await add({ target }),
      await buyer.patch(`/destinations/${id}`, { target }),
    ]) {
      expect(reply.body.fields.target).toMatch(/tracking number/);
    }
  });

  test('may be private where the operator allows it', async () => {
    const open = await freshMarket({ env: { ALLOW_PRIVATE_SIP_TARGETS: 'true' } });
    expect((await add({ target: 'sip:desk@127.0.0.1' }, await open.buyer())).status).toBe(200);
  });
});

test('an edit changes only the fields sent', async () => {
  const hours = { fri: { start: '21:00', end: '02:00' } };
  const added = await ok(add({ hours }));
  expect(added).toMatchObject({ hours, enabled: true, concurrencyCap: 10 });
  const edit = (change) => ok(buyer.patch(`/destinations/${added.id}`, change));
  expect(await edit({})).toEqual(added);
  expect(await edit({ name: 'Nights' })).toEqual({ ...added, name: 'Nights' });
  expect(await edit({ hours: null })).toMatchObject({ hours: null, state: 'receiving' });
});

test.each([
  { hours: { friday: { start: '09:00', end: '17:00' } } },
  { hours: { fri: { start: '25:00', end: '17:00' } } },
  { hours: { fri: { start: '09:00' } } },
  { concurrencyCap: 0 },
  { concurrencyCap: 1001 },
  { name: '  ' },
])('%j is refused beside its field', async (fields) => {
  expect(Object.keys((await add(fields)).body.fields)).toEqual(Object.keys(fields));
});

test("a destination shows the first state that applies, in the workspace's zone", async () => {
  const setUp = { line: { concurrencyCap: 1 }, workspace: { timeZone: 'America/Chicago' } };
  const { buyer: owner, campaign, destination } = await market.buyerWithBid(setUp);
  const stateAfter = async (change) =>
    (await ok(owner.patch(`/destinations/${destination.id}`, change))).state;

  expect(await stateAfter({ hours: { tue: { start: '10:00', end: '11:00' } } })).toBe('receiving');
  await market.ring(campaign);
  expect(await stateAfter({})).toBe('lines_busy');
  expect(await stateAfter({ hours: { tue: { start: '09:00', end: '10:00' } } })).toBe('closed');
  expect(await stateAfter({ enabled: false })).toBe('off');
  const workspaces = market.db.updateTable('workspaces').where('id', '=', owner.workspaceId);
  await workspaces.set({ receivingEnabled: false }).execute();
  expect(await stateAfter({})).toBe('paused_by_workspace');
});

test('a workspace holds 200 destinations, and deleting one makes room', async () => {
  const owner = await market.buyer();
  const held = await Promise.all(Array.from({ length: 199 }, () => market.destination(owner)));
  const replies = await Promise.all([add({}, owner), add({}, owner)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(replies.find(({ status }) => status === 422).body.message).toContain('200');
  await ok(owner.delete(`/destinations/${held[0].id}`));
  expect((await add({}, owner)).status).toBe(200);
});

test("another workspace's destination, or a deleted one, is not found", async () => {
  const { buyer: owner, destination } = await market.buyerWithBid();
  const url = `/destinations/${destination.id}`;
  expect((await buyer.patch(url, { enabled: false })).status).toBe(404);
  expect((await buyer.delete(url)).status).toBe(404);
  expect((await owner.delete(url)).status).toBe(204);
  expect((await owner.patch(url, { enabled: true })).status).toBe(404);
  expect((await ok(owner.get('/destinations'))).items).toEqual([]);
});
