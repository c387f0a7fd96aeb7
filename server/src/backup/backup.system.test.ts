import { existsSync, mkdtempSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import * as tar from 'tar';
import { afterAll, expect, test } from 'vitest';
import { packagePath } from '../packagePath';
import { authenticatorOf } from '../testing/system/authenticator';
import { runCommand } from '../testing/system/command';
import { Person } from '../testing/system/person';
import { AWKWARD_NAME, fillSample, SAMPLE_RECORDING } from '../testing/system/sampleInstallation';
import { expectAuditToPass, onPostgres, startLoad, testServer } from '../testing/system/scenario';

const folder = mkdtempSync(join(tmpdir(), 'backups-'));
afterAll(() => rmSync(folder, { recursive: true }));

const FIRST_RELEASE = packagePath('server/fixtures/0.1.0.tar.gz');
const refusal = (text) => ({ code: 1, output: expect.stringContaining(text) });

async function backUp(server, name) {
  const file = join(folder, name);
  expect(await runCommand(['backup', file], server.env)).toMatchObject({ code: 0 });
  expect(statSync(file).mode & 0o777).toBe(0o600);
  return file;
}

async function restored(file, env = {}) {
  const server = testServer({ env });
  expect(await runCommand(['restore', file], server.env)).toMatchObject({ code: 0 });
  await expectAuditToPass(server);
  return server;
}

async function expectSample({ url }, admin, buyer) {
  const at = (person) => Object.assign(new Person(url), person, { url }).logIn();
  const [adminHere, buyerHere] = [await at(admin), await at(buyer)];
  await adminHere.passMfa();
  expect((await adminHere.call('listAdminDisputes')).items).toHaveLength(1);

  const calls = (await buyerHere.call('listCalls')).items;
  expect(calls).toMatchObject([{ charge: 3500, campaignName: AWKWARD_NAME }, { charge: 0 }]);
  expect(calls[0].dispute.note).toBe('Two lines:\nthe caller wanted a loan.');
  expect(await buyerHere.call('getWallet')).toMatchObject({ balance: 96_500, held: 0 });
  const recording = await buyerHere.call('getRecording', { params: { id: calls[0].id } });
  expect(Buffer.from(await (await fetch(recording.url)).arrayBuffer())).toEqual(SAMPLE_RECORDING);
}

test('an installation moves from embedded to PostgreSQL and back, whole', async () => {
  const embedded = await testServer().start();
  const { market, buyer, campaign } = await fillSample(embedded);
  await embedded.stop();

  const postgres = await restored(await backUp(embedded, 'out.tar.gz'), await onPostgres());
  await expectSample(await postgres.start(), market.admin, buyer);

  const home = await restored(await backUp(postgres, 'back.tar.gz'), { PORT: embedded.env.PORT });
  await expectSample(await home.start(), market.admin, buyer);
  await market.phoneSwitch.place(campaign);
  expect(await buyer.call('getWallet')).toMatchObject({ balance: 93_000 });
});

test('a backup taken while calls settle on PostgreSQL adds up', async () => {
  const server = await testServer({ env: await onPostgres() }).start();
  const { traffic } = await startLoad(server);
  await traffic.passed(20);
  const file = await backUp(server, 'live.tar.gz');
  await traffic.stop();
  await restored(file, await onPostgres());
});

test("the first release's backup still restores, and only into an empty database", async () => {
  const server = await restored(FIRST_RELEASE);
  expect(await runCommand(['restore', FIRST_RELEASE], server.env)).toEqual(refusal('empty one'));
  const logins = JSON.parse(readFileSync(FIRST_RELEASE.replace('.tar.gz', '.json'), 'utf8'));
  const admin = { ...logins.admin, authenticator: authenticatorOf(logins.admin.mfaSecret) };
  await expectSample(await server.start(), admin, logins.buyer);
});

test('a cut-off, foreign or newer archive is refused before any database is made', async () => {
  const { env } = testServer();
  const file = join(folder, 'bad.tar.gz');
  const whole = readFileSync(FIRST_RELEASE);
  for (const content of [whole.subarray(0, whole.length - 100), 'not an archive']) {
    writeFileSync(file, content);
    expect(await runCommand(['restore', file], env)).toEqual(refusal('not a whole'));
  }
  const manifest = { migrations: ['9999_later'], secret: 'secret', rowCounts: {} };
  writeFileSync(join(folder, 'manifest.json'), JSON.stringify(manifest));
  await tar.create({ file, cwd: folder, gzip: true }, ['manifest.json']);
  expect(await runCommand(['restore', file], env)).toEqual(refusal('from a newer release'));
  expect(existsSync(join(env.DATA_DIR, 'database'))).toBe(false);
});
