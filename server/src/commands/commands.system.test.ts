import { existsSync, statSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { expect, test } from 'vitest';
import { freePort } from '../testing/programs';
import { runCommand } from '../testing/system/command';
import { Marketplace } from '../testing/system/marketplace';
import { Person } from '../testing/system/person';
import { onPostgres, testServer } from '../testing/system/scenario';

const refusal = (text) => ({ code: 1, output: expect.stringContaining(text) });

test('a start that cannot work says which setting to mend', async () => {
  const taken = await testServer({ env: await onPostgres() }).start();
  const start = (env) => runCommand(['start'], { ...taken.env, ...env });
  expect(await start({ PORT: 'eighty' })).toEqual({
    code: 1,
    output: 'PORT must be a whole number from 0 to 65535.\n',
  });
  expect(await start({})).toEqual(refusal('another program is using that port'));
  expect(await start({ SECRET_KEY: 'x'.repeat(32) })).toEqual(refusal('SECRET_KEY is not the one'));
  const DATABASE_URL = `postgres://nobody:hidden@127.0.0.1:${await freePort()}/none`;
  const unreachable = await start({ DATABASE_URL });
  expect(unreachable).toEqual(refusal('Cannot use the database at DATABASE_URL'));
  expect(unreachable.output).not.toContain('hidden');
});

test('the first start keeps a private secret and fixes the currency', async () => {
  const server = await testServer({ env: { CURRENCY: 'EUR' } }).start();
  await server.stop();
  expect(statSync(join(server.env.DATA_DIR, 'secret')).mode & 0o777).toBe(0o600);
  const changed = await runCommand(['start'], { ...server.env, CURRENCY: 'USD' });
  expect(changed).toEqual(refusal('CURRENCY was fixed as EUR'));
  delete server.env.CURRENCY;
  const { url } = await server.start();
  expect(await new Person(url).call('getInstallation')).toMatchObject({ currency: 'EUR' });
});

test('audit fails on books that were changed behind its back, and on no database', async () => {
  const server = await testServer({ env: await onPostgres() }).start();
  await (await new Marketplace(server).setUp()).buyer();
  const client = new pg.Client(server.env.DATABASE_URL);
  await client.connect();
  await client.query('update wallets set balance_cents = balance_cents + 1');
  await client.end();
  expect(await runCommand(['audit'], server.env)).toEqual(refusal('do not add up'));

  const { env } = testServer();
  expect(await runCommand(['audit'], env)).toEqual(refusal('There is no database'));
  expect(existsSync(env.DATA_DIR)).toBe(false);
});

test('recover lets the last admin back in with a new password and authenticator', async () => {
  const server = await testServer({ env: await onPostgres() }).start();
  const { admin } = await new Marketplace(server).setUp();
  expect((await runCommand(['recover', 'nobody@example.com'], server.env)).code).toBe(1);
  const { output } = await runCommand(['recover', ` ${admin.email.toUpperCase()}`], server.env);
  expect((await admin.send('getMe')).status).toBe(401);

  const back = Object.assign(new Person(server.url), { email: admin.email });
  const code = new URL(/http\S+/.exec(output)[0]).searchParams.get('code');
  back.token = (await back.call('redeemMagicLink', { body: { code } })).token;
  await back.passMfa();
  back.password = 'a brand new password';
  await back.call('changePassword', { body: { password: back.password } });
  expect((await back.send('getOverview')).status).toBe(200);
  await back.logIn();
});
