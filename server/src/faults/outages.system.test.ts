import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '../testing/postgres';
import { onPostgres, startLoad, testServer } from '../testing/system/scenario';

const PATIENTLY = { timeout: 60_000, interval: 100 };

test('while PostgreSQL restarts requests get 503, then service resumes by itself', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.remove);
  const server = await testServer({ env: await onPostgres(postgres.url) }).start();
  const { market, traffic, expectNothingLost } = await startLoad(server);

  for (const mode of ['fast', 'immediate', 'immediate'] as const) {
    await traffic.passed(20);
    await postgres.stop(mode);
    const refused = await Promise.all([
      market.admin.send('getHealth'),
      market.admin.send('getWorkspace'),
      market.phoneSwitch.send('routeCall', { body: { callId: 'in-outage', to: '+15125550100' } }),
    ]).finally(postgres.start);
    expect(refused.map(({ status }) => status)).toEqual([503, 503, 503]);
  }
  await expectNothingLost();
});

test('a full queue answers 503 without waiting, and drains', async () => {
  const env = await onPostgres();
  const server = await testServer({ env }).start();
  const { market, traffic, expectNothingLost } = await startLoad(server);
  await traffic.passed(10);

  // Nothing can be written while this lock is held, so any answer is one that did not wait.
  const blocker = new pg.Client(env.DATABASE_URL);
  await blocker.connect();
  await blocker.query('begin; lock table books');
  const statuses = [];
  const events = Array.from({ length: 500 }, (_, n) => ({ type: 'answered', callId: `none-${n}` }));
  const flood = Array.from({ length: 50 }, async () => {
    statuses.push((await market.phoneSwitch.send('reportCallEvents', { body: { events } })).status);
  });
  await expect.poll(() => statuses, PATIENTLY).toContain(503);
  await blocker.end();

  await Promise.all(flood);
  expect(new Set(statuses)).toEqual(new Set([200, 503]));
  await expectNothingLost();
});
