import { io } from 'socket.io-client';
import { expect, onTestFinished, test } from 'vitest';
import { Marketplace } from '../testing/system/marketplace';
import { expectAuditToPass, onPostgres, startLoad, testServer } from '../testing/system/scenario';

const PATIENTLY = { timeout: 60_000, interval: 250 };

/** Both start at once on an empty database, and so race to migrate it. */
async function startTwo(options = {}) {
  const env = { ...(await onPostgres()), SETUP_CODE: 'a code for both servers' };
  return Promise.all([0, 1].map(() => testServer({ env, ...options }).start()));
}

test('caps and balances hold across two servers, and killing either loses nothing', async () => {
  const [first, second] = await startTwo();
  const { traffic, expectNothingLost } = await startLoad(first, second);
  for (const server of [first, second, first, second]) {
    await traffic.passed(20);
    await server.stop('SIGKILL');
    await traffic.passed(10);
    await server.start();
  }
  await expectNothingLost();
});

test('a call routed by one server shows live on a phone connected to the other', async () => {
  const [first, second] = await startTwo();
  const market = await new Marketplace(first).setUp();
  const { buyer, campaign } = await market.buyerWithBid();
  const phone = io(second.url, { auth: { token: buyer.token, workspaceId: buyer.workspaceId } });
  onTestFinished(() => void phone.close());
  const states = [];
  phone.on('call:update', ({ state }) => states.push(state));
  await expect.poll(() => phone.connected, PATIENTLY).toBe(true);

  const call = await market.phoneSwitch.ring(campaign);
  await expect.poll(() => states, PATIENTLY).toEqual(['ringing']);
  await market.phoneSwitch.end(call, 120);
  await expect.poll(() => states, PATIENTLY).toEqual(['ringing', 'completed']);
});

test('periodic jobs take effect once though both servers run them', async () => {
  const fortyDaysOn = `process.on('SIGUSR2', () => {
    const now = Date.now;
    Date.now = () => now() + 40 * 86_400_000;
    console.log('The clock has moved');
  });`;
  const servers = await startTwo({ preload: [fortyDaysOn] });
  const market = await new Marketplace(servers[0]).setUp();
  const { buyer, campaign } = await market.buyerWithBid();
  await market.phoneSwitch.place(campaign);
  await market.phoneSwitch.ring(campaign);

  for (const { running } of servers) running.child.kill('SIGUSR2');
  await expect.poll(servers[0].running.output, PATIENTLY).toContain('The clock has moved');
  await buyer.logIn();
  const list = async (endpoint) => (await buyer.call(endpoint)).items;
  await expect
    .poll(() => list('listCalls'), PATIENTLY)
    .toMatchObject([{ state: 'missed', endReason: 'timed_out' }, { charge: 3500 }]);
  await expect
    .poll(() => list('listInvoices'), PATIENTLY)
    .toMatchObject([{ status: 'paid', total: 3500 }]);
  expect(await buyer.call('getWallet')).toMatchObject({ balance: 96_500, held: 0 });

  for (const server of servers) {
    expect(await server.stop()).toBe(0);
    expect(server.running.output()).not.toContain('Job failed');
  }
  await expectAuditToPass(servers[0]);
});
