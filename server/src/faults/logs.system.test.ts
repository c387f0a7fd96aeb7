import pg from 'pg';
import { expect, test } from 'vitest';
import { Marketplace } from '../testing/system/marketplace';
import { onPostgres, testServer } from '../testing/system/scenario';

test('logs hold no password, token, code, signed URL or caller number', async () => {
  const env = { ...(await onPostgres()), SETUP_CODE: 'a code that is never printed' };
  const server = await testServer({ env }).start();
  const market = await new Marketplace(server).setUp();
  const { admin, phoneSwitch } = market;
  const { buyer, campaign } = await market.buyerWithBid();
  const from = '+15125550177';
  await phoneSwitch.place(campaign, 120, { from });
  const { url } = await buyer.call('exportCalls');
  const code = await admin.authenticator.nextCode();

  // Failures are what gets logged, and a refused row is quoted in the database's own error.
  const client = new pg.Client(env.DATABASE_URL);
  await client.connect();
  await client.query(`
    alter table calls add check (false) not valid;
    alter table sessions add check (false) not valid;
    alter table campaigns rename to mislaid`);
  await fetch(url)
    .then((response) => response.text())
    .catch(() => 'cut short');
  const search = await buyer.send('listCalls', { query: { search: from } });
  await client.query('alter table mislaid rename to campaigns');
  await client.end();
  const failed = await Promise.all([
    phoneSwitch.send('routeCall', { body: { callId: 'refused', campaignId: campaign.id, from } }),
    buyer.send('logIn', { body: { email: buyer.email, password: buyer.password } }),
    admin.send('verifyMfa', { body: { code } }),
  ]);
  expect([search, ...failed].map(({ status }) => status)).toEqual([500, 500, 500, 500]);
  await server.stop();

  // Times and process ids could hold six digits by chance.
  const logs = server.running.output().replace(/"(time|pid)":\d+/g, '');
  expect(logs).toContain('Request failed');
  const signature = new URL(url).searchParams.get('signature');
  const tokens = [buyer.token, admin.token, phoneSwitch.token];
  const secrets = [buyer.password, ...tokens, code, signature, from.slice(2), env.SECRET_KEY];
  for (const secret of [...secrets, env.SETUP_CODE]) {
    expect(secret).toBeTruthy();
    expect(logs).not.toContain(secret);
  }
});
