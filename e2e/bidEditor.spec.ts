import type { Page } from '@playwright/test';
import { controlsOf } from './support/controls';
import { screenshot } from './support/looks';
import { expect, test } from './support/test';

const editorOf = ({ id }: { id: string }): string => `/campaign/${id}?edit=1`;
const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });

test('Check 3: a bid under the minimum shows an error and nothing is saved', async ({
  page,
  open,
  market,
}) => {
  const { text, press, fill } = controlsOf(page);
  const [buyer, campaign] = [await market.buyer(), await market.campaign({ minBid: '20.00' })];
  await open(buyer, `/campaign/${campaign.id}`);
  await press('Place a bid');
  await fill({ 'Bid per call': '15' });
  await press('Save bid');
  await expect(text('The minimum bid is $20.00.')).toBeVisible();
  await expect(field(page, 'Bid per call')).toBeFocused();
  expect((await buyer.call('listBids')).items).toEqual([]);
});

test('the editor previews the cost, the rank, the balance and the calls that last', async ({
  page,
  open,
  market,
}) => {
  const { text, press, fill, finish } = controlsOf(page);
  const { buyer, campaign } = await market.buyerWithBid({ dailyCap: 40 });
  await market.buyerWithBid({ campaign, amount: '40.00', balance: '2000.00' });
  const place = (talkSec: number) => market.phoneSwitch.place(campaign, talkSec);
  for (let call = 0; call < 29; call++) await place(call < 18 ? 150 : 100);

  await open(buyer, editorOf(campaign));
  await expect(field(page, 'Bid per call')).toHaveAttribute('inputmode', 'decimal');
  await expect(field(page, 'Daily cap')).toHaveAttribute('inputmode', 'numeric');
  await fill({ 'Bid per call': '$42,00', 'Buffer override': '115' });
  await press('Increase buffer override');
  for (const figure of ['$1,680.00', '$31.50', '23 calls'])
    await expect(text(figure)).toBeVisible();
  await expect(text(/of this campaign's calls/)).toHaveCount(0);

  await place(10);
  await expect(text("60% of this campaign's calls last 120 s or more")).toBeVisible({
    timeout: 30_000,
  });
  await finish('Save bid');
  await expect(text('$42.00 a call · 120 s buffer')).toBeVisible();
});

test('more than doubling the cost, or a shorter buffer, is confirmed first', async ({
  page,
  open,
  market,
}) => {
  const { text, press, fill, finish } = controlsOf(page);
  const { buyer, campaign } = await market.buyerWithBid({ dailyCap: 10 });
  await open(buyer, editorOf(campaign));
  await fill({ 'Bid per call': '350' });
  await press('Save bid');
  await expect(text('A day could cost $3,500.00, up from $350.00.')).toBeVisible();
  await press('Keep editing');
  expect((await buyer.call('listBids')).items).toMatchObject([{ amount: 3500 }]);

  await fill({ 'Bid per call': '35', 'Buffer override': '9' });
  await press('Save bid');
  await expect(text(/You would pay for calls from 9 s/)).toBeVisible();
  await finish('Save anyway');
  await expect(text('$35.00 a call · 9 s buffer')).toBeVisible();
});

test('a bid is narrowed to regions and destinations one tap further in', async ({
  page,
  open,
  market,
}) => {
  const { text, press, finish } = controlsOf(page);
  const campaign = await market.campaign({ geo: ['US'] });
  const { buyer, destination } = await market.buyerWithBid({ campaign });
  await open(buyer, editorOf(campaign));
  await press(/Regions and destinations/);
  for (const name of ['Main line', 'Florida']) await page.getByRole('checkbox', { name }).click();
  await press('Done');
  await finish('Save bid');
  await expect(text('Only Florida · 1 destination')).toBeVisible();
  expect((await buyer.call('listBids')).items).toMatchObject([
    { geo: ['US-FL'], destinationIds: [destination.id] },
  ]);
});

test('a failed save keeps what was typed', async ({ page, open, market }) => {
  const { text, press, fill, finish } = controlsOf(page);
  const { buyer, campaign } = await market.buyerWithBid();
  await open(buyer, editorOf(campaign));
  const json = { code: 'unavailable', message: 'The server is busy.' };
  await page.route('**/bid', (route) => route.fulfill({ status: 503, json }), { times: 1 });
  await fill({ 'Daily cap': '77' });
  await press('Save bid');
  await expect(text('The server is busy.')).toBeVisible();
  await expect(field(page, 'Daily cap')).toHaveValue('77');
  await finish('Retry');
  await expect(text('0 of 77 today')).toBeVisible();
});

test('of two people editing one bid, the second sees the newer values and loses nothing', async ({
  page,
  open,
  openBeside,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  const [mine, theirs] = [
    controlsOf(await open(buyer, editorOf(campaign))),
    controlsOf(await openBeside(buyer, editorOf(campaign))),
  ];
  await mine.fill({ 'Daily cap': '50' });
  await theirs.fill({ 'Bid per call': '40' });
  await theirs.finish('Save bid');

  await mine.press('Save bid');
  await expect(mine.text('$40.00 a call · 90 s buffer · 100 calls a day')).toBeVisible();
  await expect(field(page, 'Bid per call')).toHaveValue('40.00');
  await expect(field(page, 'Daily cap')).toHaveValue('50');
  expect((await buyer.call('listBids')).items).toMatchObject([{ amount: 4000, dailyCap: 100 }]);
  await screenshot(page, 'bid-stale');

  await mine.finish('Save bid');
  expect((await buyer.call('listBids')).items).toMatchObject([{ amount: 4000, dailyCap: 50 }]);
});
