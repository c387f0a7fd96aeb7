import { contract } from '@ppc/core/contract/index';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openBusyMarket } from '../testing/busyMarket';

// Enough for every body to be valid, so that only the id decides the answer.
const BODY = {
  role: 'owner',
  status: 'paused',
  reason: 'spam',
  note: 'Text',
  body: 'Text',
  name: 'Text',
  price: 30,
  ownerEmail: 'rival@example.com',
};
// Campaigns are the marketplace's, and admins see every workspace.
const IS_SHARED = /^\/(admin|switch|files|campaigns)\//;

const owned = Object.entries(contract).filter(([, { path }]) => !IS_SHARED.test(path));
const byId = owned.filter(([, { path }]) => path.includes(':'));
const lists = owned.filter(([, { method, path }]) => method === 'GET' && !path.includes(':'));

let market;
let rivalOf;
beforeAll(async () => {
  market = await openBusyMarket();
  const buyer = await market.workspace();
  const partner = await market.workspace({ kind: 'partner' });
  rivalOf = (path) => (path.startsWith('/partner') ? partner : buyer);
});
afterAll(() => market.close());

test.each(byId)("%s answers 404 for another workspace's id", async (_, { method, path }) => {
  const body = method === 'GET' ? undefined : BODY;
  expect((await rivalOf(path).request(method, market.pathTo(path), body)).status).toBe(404);
});

test.each(byId.filter(([, { method }]) => method === 'GET'))(
  '%s opens the same id for its owner',
  async (_, { path }) => {
    const owner = path.startsWith('/partner') ? market.partner : market.buyer;
    expect((await owner.get(market.pathTo(path))).status).toBe(200);
  },
);

test("no list holds another workspace's rows", async () => {
  const privateIds = Object.values(market.ids).filter((id) => id !== market.ids.campaigns);
  for (const [name, { path }] of lists) {
    const text = String((await rivalOf(path).get(path)).raw);
    expect(
      privateIds.filter((id) => text.includes(id)),
      name,
    ).toEqual([]);
  }
});
