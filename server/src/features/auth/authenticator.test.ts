import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { HOUR_MS, MINUTE_MS } from '../../testing/clock';
import { codesOf, enrol, isSignedIn, logIn, PASSWORD, signUp } from '../../testing/logins';
import { freshMarket } from '../../testing/market';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const verify = (person, code) => person.post('/auth/mfa/verify', { code });
const otherThan = (code) => String((Number(code) + 500_000) % 1_000_000).padStart(6, '0');

test('a right code, spaced or not, replaces the token, and the secret is stored sealed', async () => {
  const person = await signUp(market);
  const enrolment = await ok(person.post('/auth/mfa/enroll'));
  expect((await ok(person.get('/auth/me'))).user.mfaEnrolled).toBe(false);
  const { token } = await ok(verify(person, codesOf(market, enrolment)().replace(/^.../, '$& ')));

  expect(await isSignedIn(person)).toBe(false);
  expect((await ok(market.as({ token }).get('/auth/me'))).user.mfaEnrolled).toBe(true);
  expect(JSON.stringify(await market.db.selectFrom('users').selectAll().execute())).not.toContain(
    enrolment.secret,
  );
});

test('a code works once, even from two devices at once', async () => {
  const phone = await enrol(market, await signUp(market));
  const laptop = market.as(await ok(logIn(market, phone)));
  const replies = await Promise.all([verify(phone, phone.code()), verify(laptop, phone.code())]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
});

test('the fifth failure locks the authenticator for 15 minutes', async () => {
  const person = await enrol(market, await signUp(market));
  for (let failure = 0; failure < 5; failure++) {
    market.clock.advance(2 * MINUTE_MS);
    expect((await verify(person, otherThan(person.code()))).status).toBe(422);
  }
  market.clock.advance(15 * MINUTE_MS - 1);
  expect((await verify(person, person.code())).status).toBe(429);
  market.clock.advance(1);
  expect((await verify(person, person.code())).status).toBe(200);
});

test("an admin's verification lasts 12 hours", async () => {
  const admin = await enrol(
    market,
    await market.join(market.admin.workspaceId, { role: 'admin', mfaVerifiedAtMs: null }),
  );
  market.clock.advance(12 * HOUR_MS - MINUTE_MS);
  await ok(admin.get('/admin/users'));
  market.clock.advance(MINUTE_MS);
  expect(await admin.get('/admin/users')).toMatchObject({
    status: 403,
    body: { code: 'mfa_required' },
  });
});

test('replacing an authenticator takes a code from the old one, which then stops working', async () => {
  const person = await enrol(market, await signUp(market));
  expect((await person.post('/auth/mfa/enroll')).status).toBe(422);
  expect((await person.post('/auth/mfa/enroll', { code: otherThan(person.code()) })).status).toBe(
    422,
  );

  const newCode = codesOf(
    market,
    await ok(person.post('/auth/mfa/enroll', { code: person.code() })),
  );
  const laptop = market.as(await ok(logIn(market, person)));
  await ok(verify(laptop, newCode()));
  expect((await ok(person.get('/auth/me'))).mfaVerifiedAt).toBeNull();
  market.clock.advance(MINUTE_MS);
  expect((await verify(person, person.code())).status).toBe(422);
  await ok(verify(person, newCode()));
});

test('123456 does nothing in a real installation', async () => {
  const person = await signUp(market);
  expect((await verify(person, '123456')).status).toBe(422);
  await ok(person.post('/auth/mfa/enroll'));
  expect((await verify(person, '123456')).status).toBe(422);
});

test("the stand-in's code works again and again, and its logins never lock", async () => {
  const login = { label: 'Admin', email: 'admin@example.com', password: PASSWORD };
  const demo = await freshMarket({
    standIn: { logins: [login], mfaCode: '123456', testCards: [] },
  });
  let person = await signUp(demo, login.email);
  await ok(person.post('/auth/mfa/enroll'));
  for (let attempt = 0; attempt < 11; attempt++) {
    await logIn(demo, login, 'a wrong guess');
    await verify(person, '000000');
  }
  person = demo.as(await ok(logIn(demo, login)));
  person = demo.as(await ok(verify(person, '123456')));
  await ok(verify(person, '123456'));
});
