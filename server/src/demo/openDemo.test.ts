import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { auditBooks } from '../ledger/audit';
import { readSettings } from '../settings';
import { clientOf, ok } from '../testing/client';
import { openDemo } from './openDemo';

let demo;
let dataDir;
beforeAll(async () => {
  dataDir = await mkdtemp(join(tmpdir(), 'demo-'));
  demo = await openDemo(readSettings({ DATA_DIR: dataDir }));
});
afterAll(async () => {
  await demo.app.close();
  await demo.ctx.database.close();
  await rm(dataDir, { recursive: true });
});

async function signIn(label) {
  const login = demo.logins.find((offered) => offered.label === label);
  const first = await ok(clientOf(demo.app).post('/auth/login', login));
  if (!first.user.mfaEnrolled) return clientOf(demo.app, first);
  return clientOf(
    demo.app,
    await ok(clientOf(demo.app, first).post('/auth/mfa/verify', { code: '123456' })),
  );
}

test('the books add up', async () => {
  expect(await auditBooks(demo.ctx.db)).toEqual([]);
});

test.each([
  [
    'Buyer',
    '/calls /campaigns /bids /destinations /wallet/entries /invoices /team /tickets /disputes',
  ],
  ['Team member', '/calls'],
  ['Applicant', '/applications /campaigns'],
  [
    'Admin',
    '/admin/applications?decision=pending /admin/campaigns /admin/disputes?status=open /admin/fundings?status=pending /admin/tickets /admin/workspaces',
  ],
  ['Partner', '/partner/customers'],
  ['Affiliate', '/affiliate/referrals /affiliate/commissions /affiliate/payouts'],
])('the %s login finds data on its tabs', async (label, paths) => {
  const person = await signIn(label);
  for (const path of paths.split(' ')) {
    expect((await ok(person.get(path))).items, path).not.toEqual([]);
  }
});

test('a past call has an audible recording', async () => {
  const buyer = await signIn('Buyer');
  const call = (await ok(buyer.get('/calls'))).items.find(({ recordingKey }) => recordingKey);
  const { url } = await ok(buyer.get(`/calls/${call.id}/recording`));
  const samples = (await clientOf(demo.app).get(url)).raw.subarray(44, 8044);
  expect(Math.max(...samples) - Math.min(...samples)).toBeGreaterThan(60);
});

test("the buyer's feed comes alive once the simulator starts", async () => {
  const buyer = await signIn('Buyer');
  demo.start();
  await vi.waitFor(
    async () =>
      expect((await ok(buyer.get('/calls'))).items.map(({ state }) => state)).toContain('live'),
    { timeout: 45_000, interval: 500 },
  );
});
