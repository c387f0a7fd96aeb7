import { uniqueTag } from '../server/src/testing/system/person';
import { button, submit } from './support/forms';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test('a buyer opens a ticket, and an admin answers and closes it', async ({
  page,
  open,
  openBeside,
  market,
}) => {
  const subject = `Missing invoice ${uniqueTag()}`;
  await open(await market.buyer(), '/support');
  await expect(page.getByText('No tickets yet')).toBeVisible();
  await button(page, 'New ticket').click();
  await submit(
    page.getByRole('dialog'),
    { Subject: subject, Message: 'Where is <b>March</b>?' },
    'Send',
  );
  await expect(button(page, new RegExp(subject))).toBeVisible();
  await screenshot(page, 'support');

  const desk = await openBeside(market.admin, '/admin-support');
  await expect(button(desk, new RegExp(subject))).toBeVisible();
  await screenshot(desk, 'admin-support');
  await button(desk, new RegExp(subject)).click();
  await expect(desk.getByText('Where is <b>March</b>?')).toBeVisible();
  await submit(desk, { Reply: 'It is under Wallet, in Invoices.' }, 'Send');
  await expect(desk.getByRole('textbox', { name: 'Reply' })).toHaveValue('');
  await button(desk, 'Close ticket').click();
  await expect(button(desk, 'Close ticket')).toBeHidden();

  await button(page, new RegExp(subject)).click();
  await expect(page.getByText('It is under Wallet, in Invoices.')).toBeVisible();
  await expect(page.getByText('Reopens the ticket')).toBeVisible();
  await screenshot(page, 'ticket');
  await expectAccessible(page);
});
