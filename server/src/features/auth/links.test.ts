import { afterAll, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { HOUR_MS, MINUTE_MS } from '../../testing/clock';
import { codeOf, enrol, isSignedIn, logIn, newAddress, signUp } from '../../testing/logins';
import { freshMarket } from '../../testing/market';
import { sharedMarket } from '../../testing/sharedMarket';
import { startSmtp } from '../../testing/smtp';
import { deliverMail } from './outbox';

const PUBLIC_URL = 'https://calls.example.com';
const smtp = await startSmtp();
const { market } = sharedMarket({ env: { SMTP_URL: smtp.url, PUBLIC_URL } });
afterAll(smtp.close);

async function mailedLink({ email }, headers = {}) {
  await ok(market.anonymous.post('/auth/magic-link', { email }, headers));
  await deliverMail(market.ctx);
  return smtp.mailTo(email).at(-1).link;
}
const redeem = (link, client = market.anonymous) =>
  client.post('/auth/magic-link/redeem', { code: codeOf(link) });

test('a mailed link is built from PUBLIC_URL, signs in once, and is not stored', async () => {
  const person = await market.user();
  const link = await mailedLink(person, { host: 'elsewhere.example' });
  expect(link).toMatch(`${PUBLIC_URL}/console/magic-link?code=`);
  expect(
    JSON.stringify(await market.db.selectFrom('signInLinks').selectAll().execute()),
  ).not.toContain(codeOf(link));

  const replies = await Promise.all([redeem(link), redeem(link)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(replies.find(({ status }) => status === 200).body.user.id).toBe(person.userId);
});

test('a link lasts 10 minutes', async () => {
  const person = await market.user();
  const [first, second] = [await mailedLink(person), await mailedLink(person)];
  market.clock.advance(10 * MINUTE_MS - 1);
  await ok(redeem(first));
  market.clock.advance(1);
  expect((await redeem(second)).status).toBe(422);
});

test('a link never counts as the second factor', async () => {
  const admin = market.as(await ok(redeem(await mailedLink(market.admin), market.admin)));
  expect((await admin.get('/admin/users')).body.code).toBe('mfa_required');
});

test('known and unknown addresses get the same replies, and five links at most', async () => {
  for (const { email } of [await market.user(), { email: newAddress() }]) {
    const statuses = [];
    while (statuses.length < 6)
      statuses.push((await market.anonymous.post('/auth/magic-link', { email })).status);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  }
});

test('a link to a new address creates its login', async () => {
  const email = newAddress();
  const person = market.as(await ok(redeem(await mailedLink({ email }))));
  expect(await ok(person.get('/auth/me'))).toMatchObject({ user: { email }, emailProven: true });
});

test('the first proof of an address drops what a stranger set up under it', async () => {
  const stranger = await enrol(market, await signUp(market));
  const { user } = await ok(redeem(await mailedLink(stranger)));
  expect(user.mfaEnrolled).toBe(false);
  expect(await isSignedIn(stranger)).toBe(false);
  expect((await logIn(market, stranger)).status).toBe(422);
});

test("redeemed inside the person's own sign-in, it drops nothing, nor does a later link", async () => {
  const person = await enrol(market, await signUp(market));
  await ok(redeem(await mailedLink(person), person));
  await ok(redeem(await mailedLink(person)));
  expect(await ok(person.get('/auth/me'))).toMatchObject({
    emailProven: true,
    user: { mfaEnrolled: true },
  });
  await ok(logIn(market, person));
});

test('a link sets a forgotten password, once and only soon after', async () => {
  const person = await signUp(market);
  const late = market.as(await ok(redeem(await mailedLink(person), person)));
  market.clock.advance(15 * MINUTE_MS);
  expect((await late.post('/auth/password', { password: 'a new password' })).status).toBe(422);

  const prompt = market.as(await ok(redeem(await mailedLink(person))));
  await ok(prompt.post('/auth/password', { password: 'a new password' }));
  expect((await prompt.post('/auth/password', { password: 'yet another one' })).status).toBe(422);
  await ok(logIn(market, person, 'a new password'));
});

test('an invitation outlasts a mail outage, arrives once, and its link is followed', async () => {
  const owner = await market.workspace({ name: 'Łódź\r\nBcc: other@example.com' });
  const email = newAddress();
  smtp.isDown = true;
  const invitation = await ok(owner.post('/invitations', { email, role: 'member' }));
  expect(invitation).not.toHaveProperty('link');
  await market.runJobs();
  const waiting = JSON.stringify(await market.db.selectFrom('outbox').selectAll().execute());
  expect(smtp.mailTo(email)).toEqual([]);

  smtp.isDown = false;
  market.clock.advance(HOUR_MS);
  await Promise.all([deliverMail(market.ctx), deliverMail(market.ctx)]);
  market.clock.advance(HOUR_MS);
  await deliverMail(market.ctx);
  const [mail, repeat] = smtp.mailTo(email);
  expect(repeat).toBeUndefined();
  expect(mail).toMatchObject({ to: [email], subject: 'Join Łódź Bcc: other@example.com' });
  expect(waiting).not.toContain(codeOf(mail.link));

  const invitee = await signUp(market, email);
  const id = new URL(mail.link).searchParams.get('id');
  await ok(invitee.post(`/invitations/${id}/accept`, { code: codeOf(mail.link) }));
  expect((await ok(invitee.get('/workspace'))).id).toBe(owner.workspaceId);
});

test('without SMTP there are no magic links', async () => {
  const { anonymous } = await freshMarket();
  expect((await ok(anonymous.get('/installation'))).magicLinks).toBe(false);
  expect((await anonymous.post('/auth/magic-link', { email: newAddress() })).body.code).toBe(
    'no_mail',
  );
});
