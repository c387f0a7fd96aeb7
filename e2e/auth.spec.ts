import { authenticatorOf } from '../server/src/testing/system/authenticator';
import { PASSWORD, uniqueTag } from '../server/src/testing/system/person';
import { startSmtp } from '../server/src/testing/smtp';
import { button, heading, signIn, submit } from './support/forms';
import { expectAccessible, screenshot } from './support/looks';
import { expect, test } from './support/test';

test('the printed setup link makes the first admin', async ({ page, startServer }) => {
  const server = await startServer();
  await page.goto(/http\S+setup\?code=\S+/.exec(server.running.output())[0]);
  await expect(heading(page, 'Set up your marketplace')).toBeVisible();
  await expectAccessible(page);
  await submit(
    page,
    { 'Your name': 'Ada Park', Email: 'ada@example.com', Password: PASSWORD },
    'Create admin',
  );
  await expect(heading(page, 'Set up your authenticator')).toBeVisible();
});

test('the page of a magic link hands it on to the phone app', async ({ page, open, market }) => {
  await open(market, '/magic-link?code=from-the-mail');
  await page.evaluate('window.open = (url) => { window.opened = url; }');
  await button(page, 'Open in the phone app').click();
  expect(await page.evaluate('window.opened')).toBe('paypercall://magic-link?code=from-the-mail');
});

test('Check 10: an admin without an authenticator must enrol before the Overview opens', async ({
  page,
  open,
  market,
}) => {
  const admin = await market.person();
  const { id, link } = await market.admin.call('inviteAdminMember', {
    params: { id: market.admin.workspaceId },
    body: { email: admin.email, role: 'admin' },
  });
  await admin.call('acceptInvitation', {
    params: { id },
    body: { code: new URL(link).searchParams.get('code') },
  });

  await open(market, '/sign-in');
  await signIn(page, admin);
  await expect(page.getByRole('img', { name: /QR code/ })).toBeVisible();
  await page.goto(`${market.url}/console/overview`);
  await expect(heading(page, 'Set up your authenticator')).toBeVisible();
  const authenticator = authenticatorOf(await page.getByTestId('Setup key').innerText());
  await screenshot(page, 'enrolment');
  await expectAccessible(page);

  await submit(page, { '6-digit code': '123456' }, 'Verify');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await submit(page, { '6-digit code': await authenticator.nextCode() }, 'Verify');
  await expect(heading(page, 'Overview')).toBeVisible();

  await button(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await signIn(page, admin);
  await expect(heading(page, 'Enter your code')).toBeVisible();
  await submit(page, { '6-digit code': await authenticator.nextCode() }, 'Verify');
  await expect(heading(page, 'Overview')).toBeVisible();
});

test('a wrong password is said beside the field, and a reset link sets a new one', async ({
  page,
  open,
  market,
}) => {
  const owner = await market.applicant();
  await open(market, '/');
  await signIn(page, { email: owner.email, password: 'forgotten' });
  await expect(page.getByText('The email or the password is wrong.')).toBeVisible();
  await expect(page.getByText('Ask an admin for a reset link.')).toBeVisible();
  await expect(button(page, 'Email me a sign-in link')).toBeHidden();
  await screenshot(page, 'sign-in');
  await expectAccessible(page);

  const { user } = await owner.call('getMe');
  const { link } = await market.admin.call('resetPassword', { params: { id: user.id } });
  await page.goto(link);
  await button(page, 'Set a new password').click();
  await submit(page, { 'New password': 'remembered at last' }, 'Save password');
  await expect(heading(page, 'Status')).toBeVisible();
  owner.password = 'remembered at last';
  await owner.logIn();
});

test('mailed invitations and magic links are followed to the workspace', async ({
  page,
  open,
  startMarket,
}) => {
  const smtp = await startSmtp();
  try {
    const market = await startMarket({
      env: { SMTP_URL: smtp.url, PUBLIC_URL: 'https://calls.example.com' },
    });
    const email = `kim.${uniqueTag()}@example.com`;
    const follow = async (index) => {
      await expect.poll(() => smtp.mailTo(email).length).toBe(index + 1);
      await page.goto(
        smtp.mailTo(email)[index].link.replace('https://calls.example.com', market.url),
      );
    };
    const owner = await market.applicant();
    await owner.call('inviteTeamMember', { body: { email, role: 'member' } });

    await open(market, '/sign-in');
    await follow(0);
    await expect(page.getByText('You are invited')).toBeVisible();
    await button(page, 'Create a login').click();
    await submit(
      page,
      { 'Your name': 'Kim Ito', Email: email, Password: PASSWORD },
      'Create login',
    );
    await expect(button(page, 'Accept')).toBeVisible();
    await screenshot(page, 'invited');
    await button(page, 'Accept').click();
    await expect(heading(page, 'Status')).toBeVisible();

    await open(market, '/sign-in');
    await button(page, 'Email me a sign-in link').click();
    await submit(page.getByRole('dialog'), { Email: email }, 'Send link');
    await expect(heading(page, 'Check your email')).toBeVisible();
    await follow(1);
    await screenshot(page, 'magic-link');
    await button(page, 'Continue').click();
    await expect(heading(page, 'Status')).toBeVisible();

    await follow(1);
    await button(page, 'Continue').click();
    await expect(page.getByText('This link has expired or was used already.')).toBeVisible();
  } finally {
    await smtp.close();
  }
});

test('the stand-in signs in with one tap, and takes 123456', async ({ page, open, standIn }) => {
  await open(standIn, '/');
  await expect(button(page, /^Admin/)).toBeVisible();
  await screenshot(page, 'demo-sign-in');
  await button(page, /^Admin/)
    .first()
    .click();
  await submit(page, { '6-digit code': '123 456' }, 'Verify');
  await expect(heading(page, 'Overview')).toBeVisible();
});
