import { contract } from '@ppc/core/contract/index';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openMarket } from '../testing/market';

let market;
beforeAll(
  async () => (market = await openMarket({ env: { RATE_LIMIT_PER_MIN: '5' } })) && undefined,
);
afterAll(() => market.close());

const JSON_BODY = { 'content-type': 'application/json' };

test('the OpenAPI document describes every endpoint', async () => {
  const { body } = await market.anonymous.get('/openapi.json');
  const described = Object.values(body.paths).flatMap((path) => Object.values(path));
  expect(described.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(contract).sort(),
  );
  expect(
    body.paths['/switch/route'].post.requestBody.content['application/json'].schema.required,
  ).toContain('callId');
});

test('malformed JSON is a 422, but a stranger gets the 401 first', async () => {
  expect((await market.phoneSwitch.post('/switch/route', '{', JSON_BODY)).status).toBe(422);
  expect((await market.anonymous.post('/switch/route', '{', JSON_BODY)).status).toBe(401);
});

test('a body over 1 MB is refused with the limit', async () => {
  const reply = await market.phoneSwitch.post('/switch/route', { callId: 'x'.repeat(1_100_000) });
  expect(reply).toMatchObject({ status: 413, body: { message: expect.stringContaining('1 MB') } });
});

test('the rate limit is per user, and spares the switch', async () => {
  const { campaign, buyer } = await market.buyerWithBid();
  const statuses = [];
  for (let sent = 0; sent < 6; sent += 1) {
    await market.call(campaign);
    statuses.push((await buyer.get('/wallet')).status);
  }
  expect(statuses).toEqual([200, 200, 200, 200, 200, 429]);
  expect((await (await market.buyer()).get('/wallet')).status).toBe(200);
});

test('replies carry security headers and are not cached', async () => {
  expect((await market.anonymous.get('/health')).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("script-src 'self'"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});
