import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { codeOf, enrol, isSignedIn, PASSWORD } from '../../testing/logins';
import { freshMarket } from '../../testing/market';
import { recoverAdmin } from './recover';
import { prepareSetup } from './setup';

const ADMIN = { email: 'root@example.com', password: PASSWORD, name: 'Root' };

test('the setup code makes one admin, who must enrol before anything opens', async () => {
  const market = await freshMarket({ withAdmin: false });
  const code = await prepareSetup(market.ctx);
  const wrong = await market.anonymous.post('/setup', { ...ADMIN, code: '123456' });
  expect(wrong).toMatchObject({ status: 422, body: { fields: { code: expect.any(String) } } });

  const replies = await Promise.all(
    ['a', 'b', 'c'].map((name) =>
      market.anonymous.post('/setup', { ...ADMIN, code, email: `${name}@example.com` }),
    ),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  expect(await prepareSetup(market.ctx)).toBeNull();

  const admin = market.as(replies.find(({ status }) => status === 200).body);
  expect((await admin.get('/workspace')).body.code).toBe('mfa_required');
  const verified = await enrol(market, admin);
  expect(await ok(verified.get('/workspace'))).toMatchObject({ kind: 'platform', timeZone: 'UTC' });
});

test('the operator recovers a locked-out admin, and nobody else', async () => {
  const code = 'unattended install code';
  const market = await freshMarket({ withAdmin: false, env: { SETUP_CODE: code } });
  const admin = await enrol(
    market,
    market.as(await ok(market.anonymous.post('/setup', { ...ADMIN, code }))),
  );
  const owner = await market.workspace();
  await expect(recoverAdmin(market.ctx, owner.email)).rejects.toThrow('No admin has the address');

  const path = await recoverAdmin(market.ctx, ' Root@Example.com ');
  expect(await isSignedIn(admin)).toBe(false);
  const { token, user } = await ok(
    market.anonymous.post('/auth/magic-link/redeem', { code: codeOf(path) }),
  );
  expect(user.mfaEnrolled).toBe(false);
  expect((await market.as({ token }).get('/admin/users')).body.code).toBe('mfa_required');
});
