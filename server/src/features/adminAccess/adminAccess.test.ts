import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { codeOf, enrol, isSignedIn, logIn, signUp } from '../../testing/logins';
import { freshMarket } from '../../testing/market';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const pathOf = ({ workspaceId }) => `/admin/workspaces/${workspaceId}`;
const itemsAt = async (path) => (await ok(market.admin.get(path))).items;
const activityOf = async (owner) =>
  (await itemsAt(`${pathOf(owner)}/activity`)).map(({ summary }) => summary);

test('search finds workspaces and people in any case, and takes % literally', async () => {
  const owner = await market.workspace({ name: '100% Roofing' });
  await market.workspace({ name: '100 Roofers' });
  expect(await itemsAt('/admin/workspaces?search=100%25+roof')).toMatchObject([
    { id: owner.workspaceId },
  ]);
  expect(await itemsAt('/admin/workspaces?search=roof&kind=agency')).toEqual([]);
  expect(await itemsAt(`/admin/users?search=${owner.email.toUpperCase()}`)).toMatchObject([
    { id: owner.userId, workspaces: [{ name: '100% Roofing', role: 'owner' }] },
  ]);
});

test('suspension stops routing until reinstatement, and both are recorded', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  await ok(market.admin.patch(pathOf(buyer), { status: 'suspended' }));
  expect((await market.ring(campaign)).reason).toBe('no_buyer');
  await ok(market.admin.patch(pathOf(buyer), { status: 'approved' }));
  expect((await market.call(campaign)).action).toBe('dial');
  expect((await itemsAt(`${pathOf(buyer)}/activity`)).slice(0, 2)).toMatchObject([
    {
      summary: 'Reinstated the workspace',
      actorName: 'Sam Lee',
      at: new Date(market.clock.nowMs()).toISOString(),
    },
    { summary: 'Suspended the workspace' },
  ]);
});

test('reinstating is no way round a review, and the platform is never suspended', async () => {
  const applicant = await market.workspace({ status: 'pending_review' });
  for (const [who, status] of [
    [applicant, 'approved'],
    [applicant, 'suspended'],
    [market.admin, 'suspended'],
  ]) {
    expect((await market.admin.patch(pathOf(who), { status })).status).toBe(422);
  }
});

test("a service that is turned off is refused, and only the kind's own can be given", async () => {
  const owner = await market.workspace({ kind: 'publisher' });
  await ok(market.admin.patch(pathOf(owner), { enabledServices: ['team'] }));
  expect((await owner.get('/tickets')).status).toBe(403);
  expect((await market.admin.patch(pathOf(owner), { enabledServices: ['wallet'] })).status).toBe(
    422,
  );
  expect(await activityOf(owner)).toEqual(['Turned off the support service']);
});

test('an admin changes memberships, within the roles of the kind and the last-owner rule', async () => {
  const owner = await market.workspace();
  const member = await market.join(owner.workspaceId);
  const at = ({ membershipId }) => `/admin/memberships/${membershipId}`;
  expect((await market.admin.patch(at(member), { role: 'admin' })).status).toBe(422);
  expect((await market.admin.delete(at(owner))).body.code).toBe('last_owner');
  await ok(market.admin.patch(at(member), { role: 'owner' }));
  await ok(market.admin.delete(at(owner)));
  expect(await itemsAt(`${pathOf(owner)}/team`)).toMatchObject([
    { email: member.email, role: 'owner' },
  ]);
  expect(await activityOf(owner)).toEqual([
    `Removed ${owner.email}`,
    `Changed ${member.email} from member to owner`,
  ]);
});

test.each(['partner', 'affiliate'])('a %s is created by inviting an address', async (kind) => {
  const person = await market.user();
  const { id, invitation } = await ok(
    market.admin.post('/admin/workspaces', { kind, name: 'Ringly', email: person.email }),
  );
  expect((await ok(person.post(`/invitations/${invitation.id}/accept`))).role).toBe(kind);
  expect(await ok(person.get('/workspace'))).toMatchObject({ id, kind, status: 'approved' });
});

test('an invited admin and the first, removing each other at once, leave one', async () => {
  const own = await freshMarket();
  const second = await own.user();
  const { id } = await ok(
    own.admin.post(`${pathOf(own.admin)}/invitations`, { email: second.email, role: 'admin' }),
  );
  await ok(second.post(`/invitations/${id}/accept`));
  await Promise.all([
    own.admin.delete(`/admin/memberships/${id}`),
    second.delete(`/admin/memberships/${own.admin.membershipId}`),
  ]);
  const replies = [await own.admin.get('/admin/users'), await second.get('/admin/users')];
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 403]);
});

test("an admin resets another's authenticator, but not their own", async () => {
  const partner = await enrol(market, await market.workspace({ kind: 'partner' }));
  await ok(market.admin.post(`/admin/users/${partner.userId}/mfa-reset`));
  expect(await isSignedIn(partner)).toBe(false);
  expect(await itemsAt(`/admin/users?search=${partner.email}`)).toMatchObject([
    { mfaEnrolled: false },
  ]);
  expect(await activityOf(partner)).toEqual([`Reset the authenticator of ${partner.email}`]);
  expect((await market.admin.post(`/admin/users/${market.admin.userId}/mfa-reset`)).status).toBe(
    422,
  );
});

test('a reset link sets a password once, proves no address and keeps the authenticator', async () => {
  const person = await enrol(market, await signUp(market));
  const { link } = await ok(market.admin.post(`/admin/users/${person.userId}/password-reset`));
  const redeem = () => market.anonymous.post('/auth/magic-link/redeem', { code: codeOf(link) });
  const back = market.as(await ok(redeem()));
  expect((await redeem()).status).toBe(422);
  await ok(back.post('/auth/password', { password: 'a new password' }));
  expect(await ok(back.get('/auth/me'))).toMatchObject({
    emailProven: false,
    mfaVerifiedAt: null,
    user: { mfaEnrolled: true },
  });
  await ok(logIn(market, person, 'a new password'));
});
