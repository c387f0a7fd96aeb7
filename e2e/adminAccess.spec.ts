import { uniqueTag } from '../server/src/testing/system/person';
import { button, heading, submit } from './support/forms';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test('an admin finds a workspace, changes its access, and sees that recorded', async ({
  page,
  open,
  openBeside,
  market,
}) => {
  const name = `Lakeside ${uniqueTag()}`;
  const owner = await market.buyer({ legalName: name });
  await open(market.admin, '/access');
  await expect(button(page, new RegExp(name))).toBeVisible();
  await screenshot(page, 'access');
  await page.getByLabel('Search workspaces').fill(name.toLowerCase());
  await expect(button(page, /^Marketplace/)).toBeHidden();
  await expectAccessible(page);
  await button(page, new RegExp(name)).click();

  await button(page, 'Invite').click();
  await submit(page.getByRole('dialog'), { Email: 'kim@example.com' }, 'Invite');
  await button(page, 'Done').click();
  await page.getByRole('tab', { name: 'Status & services' }).click();
  await page.getByRole('switch', { name: 'Recordings' }).click();
  await expect(page.getByRole('switch', { name: 'Recordings' })).not.toBeChecked();
  await screenshot(page, 'standing');
  await button(page, 'Suspend').click();
  await button(page.getByRole('dialog'), 'Suspend').click();
  await expect(button(page, 'Reinstate')).toBeVisible();
  await expect(heading(await openBeside(owner), 'Suspended')).toBeVisible();
  await button(page, 'Reinstate').click();
  await expect(button(page, 'Suspend')).toBeVisible();

  await page.getByRole('tab', { name: 'Activity' }).click();
  for (const summary of [
    'Invited kim@example.com as member',
    'Turned off the recordings service',
    'Reinstated the workspace',
  ]) {
    await expect(page.getByText(summary)).toBeVisible();
  }
  await screenshot(page, 'activity');
});

test("an admin creates a partner, and resets a person's password and authenticator", async ({
  page,
  open,
  market,
}) => {
  const person = await market.person('Lee Moss');
  await person.passMfa();
  await open(market.admin, '/access');
  await button(page, 'New partner or affiliate').click();
  await submit(
    page.getByRole('dialog'),
    { 'Business name': 'Ringly', Email: person.email },
    'Create and invite',
  );
  await expect(page.getByTestId('Invitation link')).toContainText('/console/invitation');
  await button(page, 'Done').click();
  expect((await person.call('getMe')).invitations).toMatchObject([{ role: 'partner' }]);

  await page.getByRole('tab', { name: 'People' }).click();
  await page.getByLabel('Search people').fill(person.email);
  await button(page, new RegExp(person.email)).click();
  await button(page, 'Reset password').click();
  await expect(page.getByTestId('Password reset link')).toContainText('/console/magic-link');
  await screenshot(page, 'person');
  await button(page, 'Reset authenticator').click();
  await button(page, 'Reset').click();
  await expect(page.getByText('Authenticator reset')).toBeVisible();
  expect((await person.send('getMe')).status).toBe(401);
});
