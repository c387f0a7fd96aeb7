import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { DAY_MS } from '../../testing/clock';
import { codeOf, newAddress, signUp } from '../../testing/logins';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const invite = (owner, { email }, role = 'member') =>
  ok(owner.post('/invitations', { email, role }));
const accept = (person, { id }, body = {}) => person.post(`/invitations/${id}/accept`, body);
const teamOf = async (person) => (await ok(person.get('/team'))).items;

test('the only owner is neither demoted nor removed, even with another invited', async () => {
  const owner = await market.workspace();
  await invite(owner, { email: newAddress() }, 'owner');
  const path = `/team/${owner.membershipId}`;
  for (const reply of [await owner.patch(path, { role: 'member' }), await owner.delete(path)]) {
    expect(reply).toMatchObject({ status: 422, body: { code: 'last_owner' } });
  }
});

test('two owners demoting or removing each other at once leave one', async () => {
  for (let round = 0; round < 6; round++) {
    const first = await market.workspace();
    const second = await market.join(first.workspaceId, { role: 'owner' });
    const onlooker = await market.join(first.workspaceId);
    const against = `/team/${first.membershipId}`;
    await Promise.all([
      first.patch(`/team/${second.membershipId}`, { role: 'member' }),
      round % 2 ? second.delete(against) : second.patch(against, { role: 'member' }),
    ]);
    expect((await teamOf(onlooker)).filter(({ role }) => role === 'owner')).toHaveLength(1);
  }
});

test("a removed member's next request fails, and they can be invited back", async () => {
  const owner = await market.workspace();
  const member = await market.join(owner.workspaceId);
  await ok(owner.delete(`/team/${member.membershipId}`));
  expect((await member.get('/team')).status).toBe(403);
  await ok(accept(member, await invite(owner, member)));
  expect(await teamOf(member)).toHaveLength(2);
});

test("owners grant only owner and member, and not in another's workspace", async () => {
  const [owner, rival] = [await market.workspace(), await market.workspace()];
  expect((await owner.post('/invitations', { email: newAddress(), role: 'admin' })).status).toBe(
    422,
  );
  expect((await owner.post('/invitations', { email: owner.email, role: 'member' })).status).toBe(
    422,
  );
  expect((await rival.patch(`/team/${owner.membershipId}`, { role: 'member' })).status).toBe(404);
  expect((await rival.delete(`/team/${owner.membershipId}`)).status).toBe(404);
});

test('accepting takes the invited address and proof of it; the code proves nothing else', async () => {
  const person = await signUp(market);
  const invitation = await invite(await market.workspace(), {
    email: ` ${person.email.toUpperCase()}`,
  });
  const another = await invite(await market.workspace(), person);
  const proof = { code: codeOf(invitation.link) };
  expect((await ok(person.get('/auth/me'))).invitations).toHaveLength(2);

  expect((await accept(await market.user(), invitation, proof)).status).toBe(404);
  expect((await accept(person, invitation)).status).toBe(422);
  expect(await ok(accept(person, invitation, proof))).toMatchObject({
    id: invitation.id,
    status: 'active',
    userId: person.userId,
  });
  expect((await accept(person, another, proof)).status).toBe(422);
});

test('an invitation lasts 14 days', async () => {
  const owner = await market.workspace();
  const [prompt, late] = [await market.user(), await market.user()];
  const [first, second] = [await invite(owner, prompt), await invite(owner, late)];
  market.clock.advance(14 * DAY_MS - 1);
  await ok(accept(prompt, first));
  market.clock.advance(1);
  expect((await accept(late, second)).body.code).toBe('invitation_ended');
  expect((await ok(late.get('/memberships'))).items).toEqual([]);
  expect(await teamOf(owner)).toHaveLength(2);
});

test.each([
  ['it is revoked', ({ sender, invitation }) => ok(sender.delete(`/team/${invitation.id}`))],
  [
    'it is declined',
    ({ person, invitation }) => ok(person.post(`/invitations/${invitation.id}/decline`)),
  ],
  ['a newer one replaces it', ({ sender, person }) => invite(sender, person)],
  [
    'its sender is demoted',
    ({ owner, sender }) => ok(owner.patch(`/team/${sender.membershipId}`, { role: 'member' })),
  ],
  [
    'its sender is removed',
    ({ owner, sender }) => ok(owner.delete(`/team/${sender.membershipId}`)),
  ],
])('an invitation dies when %s', async (_, end) => {
  const owner = await market.workspace();
  const sender = await market.join(owner.workspaceId, { role: 'owner' });
  const person = await market.user();
  const invitation = await invite(sender, person, 'owner');
  await end({ owner, sender, person, invitation });
  expect((await accept(person, invitation)).body.code).toBe('invitation_ended');
});

test("the team list never shows an invitation's link", async () => {
  const owner = await market.workspace();
  const { link, email } = await invite(owner, { email: newAddress() });
  const team = await teamOf(owner);
  expect(team).toContainEqual(expect.objectContaining({ email, status: 'invited', name: null }));
  expect(JSON.stringify(team)).not.toContain(codeOf(link));
});
