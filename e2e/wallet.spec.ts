import type { Page } from '@playwright/test';
import { Marketplace } from '../server/src/testing/system/marketplace';
import { controlsOf } from './support/controls';
import { expectAccessible, screenshot } from './support/looks';
import { expectOpensPdf } from './support/pdf';
import { expect, test } from './support/test';

const shown = (page: Page, text: string) => controlsOf(page).text(text);
const balance = (page: Page) => page.getByText(/^Balance\$[\d.,]+$/).filter({ visible: true });

async function startAddingFunds(page: Page, amount: string) {
  await page.getByRole('button', { name: 'Add funds' }).click();
  const sheet = page.getByRole('dialog', { name: 'Add funds' });
  await sheet.getByLabel('Amount').fill(amount);
  return sheet;
}

test('Check 8: a test card adds 200 to 100, and a declined card adds nothing', async ({
  page,
  open,
  standIn,
}) => {
  const buyer = await new Marketplace(standIn.server).applicant();
  const admin = await standIn.as(/Admin/);
  await admin.call('decideApplication', {
    params: { id: buyer.applicationId },
    body: { decision: 'approved' },
  });
  await buyer.call('fundWallet', { body: { amount: 100 } });
  await open(buyer, '/wallet');
  await expect(balance(page)).toHaveText('Balance$100.00');

  const sheet = await startAddingFunds(page, '200');
  await sheet.getByLabel('Card').selectOption({ label: 'Test card that is declined' });
  await sheet.getByRole('button', { name: 'Pay' }).click();
  await expect(sheet.getByText('The card was declined')).toBeVisible();
  expect((await buyer.call('listWalletEntries')).items).toHaveLength(1);
  await screenshot(page, 'wallet-declined');

  await sheet.getByLabel('Card').selectOption({ label: 'Test card that pays' });
  await sheet.getByRole('button', { name: 'Pay' }).click();
  await expect(balance(page)).toHaveText('Balance$300.00');
  await expect(shown(page, '+$200.00')).toBeVisible();
  await expect(shown(page, 'Funding')).toHaveCount(2);
});

test('Check 11: offline, a Wallet never opened shows the saved balance and no way to add funds', async ({
  page,
  open,
  market,
}) => {
  const buyer = await market.buyer({ balance: '100.00' });
  await open(buyer, '/campaigns');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain('getWallet');

  await page.context().setOffline(true);
  await controlsOf(page).goTo('Wallet');
  await expect(balance(page)).toHaveText('Balance$100.00');
  await expect(page.getByRole('button', { name: 'Add funds' })).toBeDisabled();
  await expect(shown(page, 'No connection')).toBeVisible();
  await screenshot(page, 'wallet-offline');
});

test('a transfer whose reply was lost is asked for once, and shows its reference', async ({
  page,
  open,
  market,
}) => {
  const buyer = await market.buyer({ balance: '0' });
  await open(buyer, '/wallet');
  const sheet = await startAddingFunds(page, '49');
  await sheet.getByRole('button', { name: 'Get transfer details' }).click();
  await expect(sheet.getByText('Enter an amount from 50.00')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'wallet-transfer');

  await page.route('**/wallet/fund', (route) => route.fetch().then(() => route.abort()), {
    times: 1,
  });
  await sheet.getByLabel('Amount').fill('1,250.50');
  await sheet.getByRole('button', { name: 'Get transfer details' }).click();
  await sheet.getByRole('button', { name: 'Retry' }).click();

  await expect(shown(page, 'Waiting for your transfer')).toBeVisible();
  const { items } = await buyer.call('listFundings');
  expect(items).toMatchObject([{ amount: 125_050, status: 'pending' }]);
  await expect(page.getByTestId('Reference')).toHaveText(items[0]!.reference);
  await expect(balance(page)).toHaveText('Balance$0.00');
  await screenshot(page, 'wallet-pending');
});

test("the history is filtered to fundings, and the month's invoice opens as a PDF", async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  await market.phoneSwitch.place(campaign, 120);
  await market.phoneSwitch.ring(campaign);
  await open(buyer, '/wallet');
  await expect(shown(page, '-$35.00')).toBeVisible();
  await expect(shown(page, '$930.00')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'wallet');

  await page.getByRole('radio', { name: 'Fundings' }).click();
  await expect(shown(page, '-$35.00')).toBeHidden();
  await expect(shown(page, '+$1,000.00')).toBeVisible();

  await page.getByRole('tab', { name: 'Payments' }).click();
  await expect(shown(page, 'Confirmed')).toBeVisible();
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(shown(page, 'Open')).toBeVisible();
  await screenshot(page, 'wallet-invoices');
  await expectOpensPdf(page.getByRole('button', { name: /View PDF/ }));
});

test('a link from a low-funds warning opens Add funds, once', async ({ page, open, market }) => {
  await open(await market.buyer({ balance: '0' }), '/wallet?fund=1');
  await controlsOf(page).finish('Cancel');
  await expect(page).toHaveURL(/\/wallet$/);
});
