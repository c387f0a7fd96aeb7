import { authenticatorOf } from '../server/src/testing/system/authenticator';
import { button, heading, signIn, submit } from './support/forms';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

const saved = (page) => page.evaluate(() => JSON.stringify(localStorage));

test('Settings changes the name, password, time zone and authenticator, and opens the terms', async ({
  page,
  open,
  market,
}) => {
  const owner = await market.buyer();
  const sheet = page.getByRole('dialog');
  await open(owner, '/settings');
  await button(page, /Sam Lee/).click();
  await submit(sheet, { 'Your name': 'Sam Park' }, 'Save');
  await expect(button(page, /Sam Park/)).toBeVisible();

  await button(page, /Password/).click();
  await submit(
    sheet,
    { 'Current password': owner.password, 'New password': 'a longer phrase' },
    'Save password',
  );
  await expect(page.getByText('Password saved')).toBeVisible();

  await button(page, /Time zone/).click();
  await sheet.getByRole('combobox').selectOption('America/New_York');
  await button(sheet, 'Save').click();
  await expect(button(page, /America\/New York/)).toBeVisible();

  await button(page, /Authenticator/).click();
  const first = authenticatorOf(await page.getByTestId('Setup key').innerText());
  await submit(sheet, { '6-digit code': await first.nextCode() }, 'Verify');
  await button(page, /Authenticator In use/).click();
  await submit(
    sheet,
    { 'Code from your current authenticator': await first.nextCode() },
    'Continue',
  );
  const second = authenticatorOf(await page.getByTestId('Setup key').innerText());
  await screenshot(page, 'replace-authenticator');
  await submit(sheet, { '6-digit code': await second.nextCode() }, 'Verify');
  await expect(sheet).toBeHidden();
  expect(await saved(page)).not.toContain(second.secret);
  await screenshot(page, 'settings');
  await expectAccessible(page);

  const [terms] = await Promise.all([
    page.context().waitForEvent('page'),
    button(page, /Service terms/).click(),
  ]);
  await expect(terms).toHaveURL(`${market.url}/terms`);
});

test('after a switch or a sign-out, nothing of the earlier workspace is left, offline included', async ({
  page,
  open,
  market,
}) => {
  const owner = await market.buyer({ legalName: 'First Ltd' });
  await owner.call('openTicket', { body: { subject: 'Only for First', body: 'Hello' } });
  await owner.call('submitApplication', {
    body: {
      legalName: 'Second Ltd',
      kind: 'publisher',
      country: 'US',
      website: 'second.example.com',
      expectedDailyCalls: 5,
      verticals: ['Solar'],
    },
  });
  await open(owner, '/support');
  await expect(page.getByText('Only for First')).toBeVisible();
  await expect.poll(() => saved(page)).toContain('Only for First');

  await button(page, 'Settings').click();
  await button(page, /Switch workspace/).click();
  await page.context().setOffline(true);
  await button(page, /Second Ltd/).click();
  await page.getByRole('link', { name: 'Support' }).click();
  await expect(heading(page, 'Support')).toBeVisible();
  await expect(page.getByText('No connection').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('Only for First')).toHaveCount(0);
  await expect.poll(() => saved(page)).not.toContain('Only for First');

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => saved(page))
    .not.toMatch(new RegExp(`Second Ltd|${owner.email}|${owner.token}`));

  await page.context().setOffline(false);
  await signIn(page, await market.applicant());
  await expect(heading(page, 'Pending review')).toBeVisible();
  await expect(page.getByText(/(First|Second) Ltd/)).toHaveCount(0);
});
