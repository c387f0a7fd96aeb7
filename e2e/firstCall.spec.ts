import type { Page } from '@playwright/test';
import { authenticatorOf } from '../server/src/testing/system/authenticator';
import { PASSWORD } from '../server/src/testing/system/person';
import { PhoneSwitch } from '../server/src/testing/system/phoneSwitch';
import { controlsOf } from './support/controls';
import { DESKTOP } from './support/sizes';
import { expect, test } from './support/test';

const TRACKING_NUMBER = '+18005550142';
const BUSINESS = 'Northwind Insurance';

async function setUpAdmin(page: Page): Promise<void> {
  const admin = controlsOf(page);
  await admin.fill({ 'Your name': 'Ada Park', Email: 'ada@example.com', Password: PASSWORD });
  await admin.press('Create admin');
  const authenticator = authenticatorOf(await page.getByTestId('Setup key').innerText());
  await admin.fill({ '6-digit code': await authenticator.nextCode() });
  await admin.press('Verify');
  await expect(admin.text('Revenue today')).toBeVisible();
}

async function apply(page: Page): Promise<void> {
  const buyer = controlsOf(page);
  await buyer.press('Create a login');
  await expect(buyer.button('Create login')).toBeVisible();
  await buyer.fill({ 'Your name': 'Sam Lee', Email: 'sam@example.com', Password: PASSWORD });
  await buyer.press('Create login');
  await buyer.press('Apply for buyer workspace');
  await buyer.fill({
    'Legal name': BUSINESS,
    Website: 'northwind.example.com',
    'Expected daily calls': '40',
    Verticals: 'Insurance',
  });
  await buyer.press('Submit application');
  await expect(page.getByRole('heading', { name: 'Pending review' })).toBeVisible();
}

/** Gives the switch key. */
async function openMarketplace(page: Page): Promise<string> {
  const admin = controlsOf(page);
  await admin.goTo('Campaigns & offers');
  await admin.press('New campaign');
  await admin.fill({ Name: 'Auto Insurance', Vertical: 'Insurance', 'Minimum bid': '20' });
  await admin.finish('Save campaign');
  await admin.text('Auto Insurance').click();
  await admin.openTab('Offers');
  await admin.press('New offer');
  await admin.fill({ 'Tracking number': TRACKING_NUMBER });
  await admin.finish('Save offer');
  await admin.goTo('Campaigns & offers');
  await admin.openTab('Switch keys');
  await admin.press('New key');
  await admin.fill({ Name: 'Main switch' });
  await admin.press('Create key');
  const key = await page.getByTestId('Switch key').innerText();
  await admin.finish('Done');
  return key;
}

test('an empty installation sells its first call from screens alone, and keeps it through a restart', async ({
  page,
  open,
  openBeside,
  startServer,
}) => {
  test.slow();
  const server = await startServer();
  const setupPath = /\/console(\/setup\?code=\S+)/.exec(server.running.output())?.[1];
  const adminPage = await openBeside(server, setupPath);
  await adminPage.setViewportSize(DESKTOP);
  const admin = controlsOf(adminPage);
  const buyer = controlsOf(await open(server, '/sign-in'));
  const phoneSwitch = new PhoneSwitch(server.url);
  const dial = () => phoneSwitch.ring({ id: '' }, { campaignId: undefined, to: TRACKING_NUMBER });
  const calls = page.getByTestId('call');

  await setUpAdmin(adminPage);
  await apply(page);
  await admin.goTo('Applications');
  await admin.press(`Approve ${BUSINESS}`);
  await admin.finish('Approve');
  phoneSwitch.token = await openMarketplace(adminPage);

  await test.step('the buyer adds a destination, gets funds in and bids', async () => {
    await page.reload();
    await buyer.goTo('Receiving');
    await buyer.button('Add destination').first().click();
    await buyer.fill({ Name: 'Sales desk', 'Phone number or SIP address': '(512) 555-0199' });
    await page.getByRole('radio', { name: 'Always open' }).click();
    await buyer.finish('Save');
    await buyer.goTo('Wallet');
    await buyer.button('Add funds').first().click();
    await buyer.fill({ Amount: '200' });
    await buyer.finish('Get transfer details');
    await expect(buyer.text('Reference')).toBeVisible();

    await admin.goTo('Billing');
    await admin.press(`Confirm funding from ${BUSINESS}`);
    await admin.finish('Confirm');

    await buyer.goTo('Campaigns');
    await buyer.text('Auto Insurance').click();
    await buyer.press('Place a bid');
    await buyer.fill({ 'Bid per call': '35', 'Daily cap': '5' });
    await buyer.finish('Save bid');
    await page.goBack();
  });

  await test.step('a call rings, goes live and is charged without a reload', async () => {
    await buyer.goTo('Calls');
    await expect(buyer.text('No calls yet')).toBeVisible();
    const call = await dial();
    expect(call).toMatchObject({ action: 'dial', target: '+15125550199' });
    await expect(calls).toContainText('Ringing');
    await phoneSwitch.answer(call);
    await expect(calls).toContainText('Live');
    await phoneSwitch.end(call, 120);
    await expect(calls).toContainText('$35.00Qualified');
  });

  await test.step('everything is still there after a restart', async () => {
    await server.stop();
    await server.start();
    // A second call shows that the key, the offer, the bid and the destination have all lasted.
    await phoneSwitch.end(await dial(), 120);
    await page.reload();
    await expect(calls).toContainText(['$35.00Qualified', '$35.00Qualified']);
    await buyer.goTo('Wallet');
    await expect(buyer.text('$130.00').first()).toBeVisible();
    await admin.goTo('Overview');
    await expect(admin.text('$70.00').first()).toBeVisible();
  });
});
