import { controlsOf } from './support/controls';
import { feedOf } from './support/feed';
import { expectAccessible, screenshot } from './support/looks';
import { DESKTOP } from './support/sizes';
import { expectNothingClipped } from './support/smallScreen';
import { expect, test } from './support/test';

const TAMPA = { from: '+18135550177' };

test('a call rings, ticks towards its buffer and is charged, without a reload', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  const { text } = controlsOf(page);
  const { rows, groups } = feedOf(page);
  await open(buyer, '/calls');
  await expect(text('No calls yet')).toBeVisible();

  const call = await market.phoneSwitch.ring(campaign);
  await expect(rows).toContainText(['Ringing']);
  await market.phoneSwitch.answer(call);
  const countdown = text(/^Qualifies in \d+ s$/);
  await expect(countdown).not.toHaveText(await countdown.innerText());
  await expect(rows.getByRole('progressbar')).toBeVisible();
  await screenshot(page, 'live');
  await expectAccessible(page);
  await expectNothingClipped(page);

  await market.phoneSwitch.end(call, 221);
  await expect(rows).toHaveText([new RegExp(`Texas${campaign.name}.*3:41\\$35.00Qualified`)]);
  await expect(groups).toContainText(['1 call · $35.00']);
  await expect(text('$965.00')).toBeVisible();
  await expect(text('3:41')).toBeVisible();
});

test('each warning is one tap from its fix', async ({ page, open, market }) => {
  const { buyer, campaign } = await market.buyerWithBid({ balance: '100.00' });
  await market.phoneSwitch.place(campaign);
  await buyer.call('updateWorkspace', { body: { receivingEnabled: false } });
  const { text, press } = controlsOf(page);
  await open(buyer, '/calls');
  await expect(text('Receiving is off for the workspace.')).toBeVisible();
  await screenshot(page, 'warnings');
  await press('Turn on');
  await expect(text('No calls can reach you')).toHaveCount(0);

  await expect(text('You spend about $35.00 a day.')).toBeVisible();
  await press('Add funds');
  await expect(page.getByRole('dialog', { name: 'Add funds' })).toBeVisible();
});

test('filters and grouping are remembered, and a search takes any spelling', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  const other = await market.campaign();
  await buyer.call('saveBid', { params: { id: other.id }, body: { amount: '50', dailyCap: 9 } });
  await market.phoneSwitch.place(campaign, 120);
  await market.phoneSwitch.place(campaign, 20);
  await market.phoneSwitch.place(other, 120, TAMPA);
  const { text, press, fill, finish } = controlsOf(page);
  const { rows, totals, groups, groupBy } = feedOf(page);
  await open(buyer, '/calls');

  await press('Search');
  await fill({ 'Caller number': '1 (813) 555.0177' });
  await expect(rows).toContainText([other.name]);
  await expect(totals).toHaveText('All dates · 1 call · $50.00');
  await press('Search');

  await press('Filters');
  await page.getByRole('radio', { name: 'Last 7 days' }).click();
  await page.getByLabel('Campaign', { exact: true }).selectOption({ label: campaign.name });
  await page.getByRole('radio', { name: 'Qualified', exact: true }).click();
  await screenshot(page, 'filters');
  await expectAccessible(page);
  await finish('Show calls');
  await groupBy('Day');
  await page.reload();
  await expect(totals).toHaveText(`Last 7 days · ${campaign.name} · Qualified · 1 call · $35.00`);
  await expect(groups).toHaveText([/day1 call · \$35.00$/]);
  await expect(rows).toHaveCount(1);

  await press('Filters, 3');
  await page.getByRole('radio', { name: 'Date range' }).click();
  await fill({ From: '2020-02-01', To: '2020-01-01' });
  await finish('Show calls');
  await expect(totals).toContainText('Jan 1, 2020 – Feb 1, 2020');
  await expect(text('No calls match')).toBeVisible();
  await press('Clear filters');
  await expect(rows).toHaveCount(3);
});

test('campaign, destination and region groups open onto their calls', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  await market.phoneSwitch.place(campaign, 20);
  await market.phoneSwitch.place(campaign, 120, TAMPA);
  const { rows, groups, groupBy } = feedOf(page);
  await open(buyer, '/calls');
  await groupBy('Campaign');
  await expect(groups).toContainText([`${campaign.name}2 calls · 1 qualified$35.00`]);
  await groupBy('Destination');
  await expect(groups).toContainText(['Main line2 calls']);
  await groupBy('Region');
  await expect(groups).toHaveCount(2);
  await screenshot(page, 'groups');
  await expectAccessible(page);

  await groups.filter({ hasText: 'Florida' }).click();
  await expect(rows).toContainText(['$35.00']);
  await expect(rows).toHaveCount(1);
  await groups.click();
  await expect(groups).toHaveCount(2);
});

test('a repeat caller is marked, with a link to the call already paid for', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  await market.phoneSwitch.place(campaign, 100);
  await market.phoneSwitch.place(campaign, 20);
  await open(buyer, '/calls');
  await page.getByRole('link', { name: /Repeat caller/ }).click();
  await expect(controlsOf(page).text(/^Talked 1:40, past your 90 s buffer/)).toBeVisible();
});

test("the export adds up to the screen's total", async ({ page, open, market }) => {
  const { buyer, campaign } = await market.buyerWithBid();
  for (const talkSec of [120, 20, 95]) await market.phoneSwitch.place(campaign, talkSec);
  await open(buyer, '/calls');
  await expect(feedOf(page).totals).toHaveText('All dates · 3 calls · $70.00');

  const opened = page
    .context()
    .waitForEvent('request', (request) => request.url().includes('.csv'));
  await controlsOf(page).press('Export CSV');
  const csv = await (await fetch((await opened).url())).text();
  const [header = [], ...lines] = csv
    .trim()
    .split('\r\n')
    .map((line) => line.split(/,(?! )/));
  expect(lines.map((cells) => cells[header.indexOf('Charge')])).toEqual(['35.00', '0.00', '35.00']);
});

test('offline, the feed and a call stay readable and their actions are off', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  await market.phoneSwitch.place(campaign);
  const { text, button } = controlsOf(page);
  const { rows } = feedOf(page);
  await open(buyer, '/calls');
  await expect(button('Export CSV')).toBeEnabled();
  await expect(rows).toHaveCount(1);

  await page.context().setOffline(true);
  await expect(text('No connection')).toBeVisible();
  await expect(button('Export CSV')).toBeDisabled();
  await rows.getByRole('button').click();
  await expect(button('Dispute')).toBeDisabled();
});

test('when wide, calls are a table that opens a call', async ({ page, open, standIn }) => {
  const { text } = controlsOf(page);
  await open(await standIn.as('Buyer'), '/calls');
  await expect(feedOf(page).groups.first()).toContainText('$');
  await screenshot(page, 'calls');
  await page.setViewportSize(DESKTOP);
  await expect(text('Duration')).toBeVisible();
  await controlsOf(page).press('Pause updates');
  await expectAccessible(page);
  await page
    .getByRole('button', { name: /\bQualified/ })
    .first()
    .click();
  await expect(text('Timeline')).toBeVisible();
  await screenshot(page, 'call');
});
