import { controlsOf } from './support/controls';
import { expectAccessible, screenshot } from './support/looks';
import { expectOpensPdf } from './support/pdf';
import { expect, test } from './support/test';

test('an admin decides fundings, refunds, corrects, opens an invoice and publishes terms', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid({ balance: '100.00' });
  const { name } = await buyer.call('getWorkspace');
  const { button } = controlsOf(page);
  const inDialog = (label: string) =>
    page.getByRole('dialog').getByRole('button', { name: label, exact: true });
  const expectBalance = (cents: number) =>
    expect.poll(async () => (await buyer.call('getWallet')).balance).toBe(cents);
  await market.phoneSwitch.place(campaign, 120);
  await buyer.call('fundWallet', { body: { amount: 200 } });
  await buyer.call('fundWallet', { body: { amount: 500 } });

  await open(market.admin, '/admin-billing');
  await expect(button(`Decline funding from ${name}`)).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'billing-fundings');
  await button(`Decline funding from ${name}`).first().click();
  await inDialog('Decline').click();
  await expect(button(`Confirm funding from ${name}`)).toHaveCount(1);
  await button(`Confirm funding from ${name}`).click();
  await page.getByLabel('Amount that arrived').fill('185');
  await screenshot(page, 'billing-confirm');
  await inDialog('Confirm').click();
  await expectBalance(25_000);

  await page.getByRole('tab', { name: 'Wallets' }).click();
  await page.getByLabel('Find a buyer').fill(name);
  await expect(button(/^Refund /)).toHaveCount(1);
  await screenshot(page, 'billing-wallets');
  await button(`Refund ${name}`).click();
  await page.getByLabel('Amount', { exact: true }).fill('300');
  await page.getByLabel('Reason').fill('Asked for by ticket');
  await inDialog('Record refund').click();
  await expect(page.getByText('At most 250.00')).toBeVisible();
  await screenshot(page, 'billing-refund');
  await page.getByLabel('Amount', { exact: true }).fill('50');
  await inDialog('Record refund').click();
  await expectBalance(20_000);

  await button(`Credit ${name}`).click();
  await page.getByLabel('Amount', { exact: true }).fill('5');
  await page.getByLabel('Reason').fill('Our mistake');
  await inDialog('Post credit').click();
  await expectBalance(20_500);

  await page.getByRole('tab', { name: 'Invoices' }).click();
  await page.getByLabel('Find a buyer').fill(name);
  await expect(button(/^View PDF/)).toHaveCount(1);
  await expect(page.getByText('$30.00')).toBeVisible();
  await expectOpensPdf(button(/^View PDF/));

  await page.getByRole('tab', { name: 'Texts' }).click();
  await screenshot(page, 'billing-texts');
  await button('Edit service terms').click();
  await page.getByRole('textbox', { name: 'Text' }).fill('1. Calls are <b>prepaid</b>.');
  await inDialog('Save').click();
  await expect(page.getByText('Service terms saved')).toBeVisible();
  await page.goto(`${market.url}/terms`);
  await expect(page.getByText('1. Calls are <b>prepaid</b>.')).toBeVisible();
  await expectAccessible(page);
});
