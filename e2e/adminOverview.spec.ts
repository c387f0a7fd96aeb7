import { controlsOf } from './support/controls';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

const POLL_MS = 5000;

test('the live board follows calls, and stops asking while it is paused', async ({
  page,
  open,
  startMarket,
}) => {
  const market = await startMarket();
  const { campaign } = await market.buyerWithBid();
  await page.clock.install();
  const admin = controlsOf(await open(market.admin, '/overview'));
  await expect(admin.text('UTC time')).toBeVisible();
  await market.phoneSwitch.place(campaign);
  await expect(admin.text('$35.00').first()).toBeVisible();

  await admin.press('Pause updates');
  await expect(admin.text('Paused')).toBeVisible();
  const polls: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('/admin/overview') && polls.push(request.url()),
  );
  await page.clock.fastForward(3 * POLL_MS);
  await market.phoneSwitch.place(campaign);
  expect(polls).toEqual([]);

  await admin.press('Resume updates');
  await expect(admin.text('$70.00').first()).toBeVisible();
});

test("the stand-in has data on each of the admin's marketplace tabs", async ({
  page,
  open,
  standIn,
}) => {
  const person = await standIn.as(/Admin/);
  const shown = {
    overview: page.getByRole('img', { name: /^Revenue, last 7 days/ }),
    applications: page.getByRole('button', { name: /^Approve / }),
    marketplace: page.getByText(/s buffer/),
    quality: page.getByText('Talk and charge'),
    reports: page.getByText('Payouts', { exact: true }),
  };
  for (const [tab, data] of Object.entries(shown)) {
    await open(person, `/${tab}`);
    await expect(data.first()).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, `demo-${tab}`);
  }
});
