import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { Marketplace } from '../testing/system/marketplace';
import { startLoad, testServer } from '../testing/system/scenario';

test('SIGTERM lets a request that has begun finish, and keeps its call', async () => {
  const server = await testServer().start();
  const market = await new Marketplace(server).setUp();
  const { buyer, campaign } = await market.buyerWithBid();
  const begun = request(`${server.url}/switch/route`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${market.phoneSwitch.token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(begun, 'continue');

  const stopped = server.stop('SIGTERM');
  const isListening = () => fetch(`${server.url}/health`).then(Boolean, () => false);
  await expect.poll(isListening, { timeout: 15_000 }).toBe(false);
  begun.end(JSON.stringify({ callId: 'last-call', campaignId: campaign.id }));
  const [response] = await once(begun, 'response');
  expect(await json(response)).toMatchObject({ action: 'dial' });
  expect(await stopped).toBe(0);

  await server.start();
  expect((await buyer.call('listCalls')).items).toMatchObject([{ switchCallId: 'last-call' }]);
});

test('SIGTERM under load ends cleanly and loses nothing', async () => {
  const server = await testServer().start();
  const { traffic, expectNothingLost } = await startLoad(server);
  await traffic.passed(20);
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.running.output()).not.toContain('"level":50');
  await server.start();
  await expectNothingLost();
});
