import { button, heading, submit } from './support/forms';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test('Check 9: the only owner cannot change their own role, and is told why', async ({
  page,
  open,
  market,
}) => {
  const owner = await market.buyer();
  await open(owner, '/team');
  await button(page, /\(you\)/).click();
  await page.getByRole('combobox', { name: 'Role' }).selectOption('member');
  await button(page, 'Save role').click();
  await expect(
    page.getByRole('dialog').getByText('The last owner cannot be removed or demoted.'),
  ).toBeVisible();
  await screenshot(page, 'last-owner');
  expect((await owner.call('listTeam')).items).toMatchObject([{ role: 'owner' }]);
});

test('without mail, an owner passes the link on; the member only reads, until removed', async ({
  page,
  open,
  openBeside,
  market,
}) => {
  const person = await market.person('Kim Ito');
  await open(await market.buyer(), '/team');
  await button(page, 'Invite').click();
  await submit(page.getByRole('dialog'), { Email: person.email }, 'Invite');
  const link = await page.getByTestId('Invitation link').innerText();
  await screenshot(page, 'invitation-link');
  await button(page, 'Done').click();
  await expect(page.getByText(/^Invited as member, until/)).toBeVisible();
  await screenshot(page, 'team');
  await expectAccessible(page);

  const theirs = await openBeside(person);
  await button(theirs, 'Accept').click();
  await expect(theirs.getByText("Use the invitation's own link")).toBeVisible();
  await submit(theirs, { 'Invitation link': link }, 'Accept');
  await expect(heading(theirs, 'Your workspaces')).toBeHidden();
  await theirs.goto(`${market.url}/console/team`);
  await expect(theirs.getByText('Kim Ito (you)')).toBeVisible();
  await expect(button(theirs, /Invite|Kim Ito/)).toHaveCount(0);

  await page.reload();
  await button(page, /Kim Ito/).click();
  await button(page, 'Remove member').click();
  await button(page.getByRole('dialog', { name: 'Remove member?' }), 'Remove member').click();
  await expect(page.getByText('Kim Ito')).toHaveCount(0);
  await theirs.reload();
  await expect(theirs.getByText('You are not in a workspace yet.')).toBeVisible();
});

test('an invitation is declined in the picker', async ({ page, open, market }) => {
  const [owner, person] = [await market.applicant(), await market.applicant()];
  await owner.call('inviteTeamMember', { body: { email: person.email, role: 'member' } });
  await open({ url: market.url, token: person.token });
  await expect(button(page, 'Decline')).toBeVisible();
  await screenshot(page, 'picker');
  await expectAccessible(page);
  await button(page, 'Decline').click();
  await button(page.getByRole('dialog'), 'Decline').click();
  await expect(button(page, 'Accept')).toBeHidden();
  expect((await owner.call('listTeam')).items).toHaveLength(1);
});
