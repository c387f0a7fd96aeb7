import { uniqueTag } from '../server/src/testing/system/person';
import { PhoneSwitch } from '../server/src/testing/system/phoneSwitch';
import { controlsOf } from './support/controls';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test('an admin creates, pauses, archives and deletes a campaign and its offer', async ({
  page,
  open,
  market,
}) => {
  const name = `Roofing ${uniqueTag()}`;
  const saved = async () =>
    (await market.admin.call('listAdminCampaigns', { query: { search: name } })).items;
  const admin = controlsOf(await open(market.admin, '/marketplace'));
  await admin.press('New campaign');
  await admin.fill({ Name: name, Vertical: 'Home', 'Minimum bid': '$45', Regions: 'Texas' });
  await admin.press('Save campaign');
  await expect(page.getByText('Write regions as codes')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'campaign-sheet');
  await admin.fill({ Regions: 'us-tx, us-fl' });
  await admin.finish('Save campaign');
  expect(await saved()).toMatchObject([
    { minBid: 4500, geo: ['US-TX', 'US-FL'], status: 'active' },
  ]);

  await admin.text(name).click();
  await admin.openTab('Offers');
  await admin.press('New offer');
  await admin.fill({ 'Tracking number': '+1 800 555 0177' });
  await admin.finish('Save offer');
  await admin.press(/^Edit offer/);
  await page.getByRole('combobox', { name: 'Status' }).selectOption('paused');
  await admin.finish('Save offer');
  await expect(admin.text('Paused')).toBeVisible();
  await admin.press(/^Edit offer/);
  await admin.press('Delete offer');
  await admin.finish('Delete');
  await expect(admin.text('No offers yet')).toBeVisible();

  await admin.openTab('Terms');
  await admin.press('Pause');
  await expect(admin.button('Activate')).toBeVisible();
  await admin.press('Archive');
  await admin.finish('Archive');
  await expect.poll(saved).toMatchObject([{ status: 'archived' }]);
  await admin.press('Delete');
  await admin.finish('Delete');
  await expect(admin.button('New campaign')).toBeVisible();
  await expect(admin.text(name)).toHaveCount(0);
});

test('a switch key works until an admin revokes it', async ({ page, open, market }) => {
  const name = `Dallas ${uniqueTag()}`;
  const admin = controlsOf(await open(market.admin, '/marketplace'));
  await admin.openTab('Switch keys');
  await admin.press('New key');
  await admin.fill({ Name: name });
  await admin.press('Create key');
  const phoneSwitch = new PhoneSwitch(market.url);
  phoneSwitch.token = await page.getByTestId('Switch key').innerText();
  await screenshot(page, 'switch-key');
  await admin.finish('Done');
  await screenshot(page, 'switch-keys');
  const route = async () =>
    (await phoneSwitch.send('routeCall', { body: { callId: name, to: '+18005550100' } })).status;
  expect(await route()).toBe(200);

  await admin.press(`Revoke ${name}`);
  await admin.finish('Revoke');
  await expect.poll(route).toBe(401);
});
