import type { Page } from '@playwright/test';
import { expectAccessible, screenshot } from './support/looks';
import { DESKTOP } from './support/sizes';
import { expect, test } from './support/test';

const tab = (page: Page, name: string) =>
  page.getByRole('navigation', { name: 'Main' }).getByRole('link', { name });
const title = (page: Page, name: string) => page.getByRole('heading', { name, level: 1 });

test('tabs past the fourth are behind More, and in the sidebar when wide', async ({
  market,
  open,
}) => {
  const page = await open(await market.buyer(), '/wallet');
  await tab(page, 'More').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Team' }).click();
  await expect(title(page, 'Team')).toBeVisible();
  await expect(tab(page, 'More')).toHaveAttribute('aria-current', 'page');

  await page.setViewportSize(DESKTOP);
  await tab(page, 'Settings').click();
  await expect(title(page, 'Settings')).toBeVisible();
  await tab(page, 'Support').click();
  await expect(title(page, 'Support')).toBeVisible();
  await expect(page).toHaveURL(/\/console\/support$/);
  await expect(page.locator('h1', { hasText: 'Settings' })).toHaveCount(0);
});

test("another role's address leads to one's own first tab", async ({ market, open }) => {
  const page = await open(await market.applicant(), '/access');
  await expect(page).toHaveURL(/\/console\/status$/);
});

test('a dead token returns to sign-in, and leaves no saved data', async ({ market, open }) => {
  const buyer = await market.buyer({ balance: '1234.00' });
  const page = await open(buyer, '/team');
  const saved = () => page.evaluate(() => JSON.stringify({ ...localStorage }));
  await expect.poll(saved).toContain('123400');

  await buyer.call('logOut');
  await tab(page, 'Wallet').click();
  await expect(page).toHaveURL(/\/console\/sign-in$/);
  await expect.poll(saved).not.toMatch(/123400|Northwind/);
});

test('a start without the server shows the saved balance, and recovers by itself', async ({
  market,
  open,
}) => {
  const page = await open(await market.buyer({ balance: '1234.00' }), '/team');
  await expect
    .poll(() => page.evaluate(() => JSON.stringify({ ...localStorage })))
    .toContain('123400');

  await page.route(
    (url) => !url.pathname.startsWith('/console'),
    (route) => route.abort(),
  );
  await page.reload();
  await tab(page, 'Wallet').click();
  await expect(page.getByText('$1,234.00').first()).toBeVisible();
  const notice = page.getByText('No connection').filter({ visible: true });
  await expect(notice).toHaveCount(1);
  await screenshot(page, 'offline');

  await page.unrouteAll();
  await expect(notice).toHaveCount(0);
});

test('a sheet asks before it loses what was typed', async ({ market, open }) => {
  const page = await open(await market.buyer(), '/team');
  await page.getByRole('button', { name: /^Invite/ }).click();
  const email = page.getByRole('dialog').getByRole('textbox');
  await email.fill('lee@example.com');
  await expectAccessible(page);

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog', { name: 'Discard your changes?' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await expect(email).toHaveValue('lee@example.com');

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Discard', exact: true }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});
