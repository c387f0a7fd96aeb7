import type { WebSocketRoute } from '@playwright/test';
import { controlsOf } from './support/controls';
import { callerNumber, feedOf, watchRequests } from './support/feed';
import { screenshot } from './support/looks';
import { expect, test } from './support/test';

const SILENCE_MS = 12_000;

test('Pause updates makes no request for 12 s, and resuming catches up', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  const { text, press } = controlsOf(page);
  const { rows, totals } = feedOf(page);
  await open(buyer, '/calls');
  await expect(text('No calls yet')).toBeVisible();
  await expect(totals).toContainText('0 calls');
  await press('Pause updates');
  await expect(text(/^Updates are paused/)).toBeVisible();
  await screenshot(page, 'paused');

  const requests = watchRequests(page);
  await market.phoneSwitch.place(campaign);
  await page.waitForTimeout(SILENCE_MS);
  expect(requests).toEqual([]);
  await expect(rows).toHaveCount(0);
  await expect(text(/new call/)).toHaveCount(0);

  await press('Resume updates');
  await expect(rows).toHaveCount(1);
});

test('a poll asks only what changed, and a hidden tab asks nothing', async ({
  page,
  open,
  market,
}) => {
  const { buyer } = await market.buyerWithBid();
  const { text, goTo } = controlsOf(page);
  await open(buyer, '/calls');
  await expect(text('No calls yet')).toBeVisible();
  await expect(feedOf(page).totals).toContainText('0 calls');
  const requests = watchRequests(page);
  await expect
    .poll(() => [...new Set(requests)].sort())
    .toEqual(['/calls/changes', '/calls/summary']);

  await goTo('Wallet');
  await expect(text('$1,000.00').first()).toBeVisible();
  await expect(text('Spent today')).toHaveCount(0);
  requests.length = 0;
  await page.waitForTimeout(SILENCE_MS / 2);
  expect(requests).toEqual([]);
});

test('a dropped socket falls back to polling and comes back, with each call once', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  const { rows } = feedOf(page);
  const joined: WebSocketRoute[] = [];
  let isDown = false;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (isDown) return void socket.close();
    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      // socket.io's packet for an accepted connection.
      if (String(message).startsWith('40')) joined.push(socket);
    });
  });
  await open(buyer, '/calls');
  await expect.poll(() => joined.length).toBe(1);

  isDown = true;
  await joined[0]?.close();
  await market.phoneSwitch.place(campaign, 11);
  await expect(rows).toContainText(['0:11']);

  isDown = false;
  await expect.poll(() => joined.length, { timeout: 60_000 }).toBe(2);
  // With polls left unanswered, only the socket can bring the next call.
  await page.route(/\/calls\/changes/, () => {});
  await market.phoneSwitch.place(campaign, 22);
  await expect(rows.filter({ hasText: '· 0:22' })).toHaveCount(1);
  await expect(rows).toHaveCount(2);
});

test('new calls wait behind a chip while the list is being read', async ({
  page,
  open,
  market,
}) => {
  const { buyer, campaign } = await market.buyerWithBid();
  for (let talkSec = 10; talkSec < 30; talkSec++) await market.phoneSwitch.place(campaign, talkSec);
  const { text, button } = controlsOf(page);
  const { rows, scrollBy } = feedOf(page);
  await open(buyer, '/calls');
  await expect(rows.first()).toBeVisible();
  await scrollBy(600);
  const read = rows.filter({ hasText: '· 0:22' });
  await expect(read).toBeInViewport();
  const before = await read.boundingBox();

  for (const talkSec of [41, 42, 43]) await market.phoneSwitch.place(campaign, talkSec);
  await expect(button('3 new calls')).toBeVisible();
  expect(await read.boundingBox()).toEqual(before);
  await read.getByRole('button').click();
  await expect(text('Timeline')).toBeVisible();
  await page.goBack();
  await expect.poll(() => read.boundingBox()).toEqual(before);

  await button('3 new calls').click();
  await expect(rows.filter({ hasText: '· 0:43' })).toBeInViewport();
  await expect(text('Spent today')).toBeInViewport();
  await expect(text(/new call/)).toHaveCount(0);
});

test('scrolling goes on past the loaded window, and back, keeping its place', async ({
  page,
  open,
  market,
}) => {
  test.slow();
  const COUNT = 460;
  const campaign = await market.campaign({ bufferSec: 900 });
  const { buyer } = await market.buyerWithBid({ campaign });
  // A call's talk time is its place in the list.
  for (let place = COUNT; place > 0; place--) {
    await market.phoneSwitch.place(campaign, place, { from: callerNumber(place) });
  }
  const { button } = controlsOf(page);
  const { rows, totals, scrollBy } = feedOf(page);
  await open(buyer, '/calls');
  await expect(totals).toContainText(`${COUNT} calls`);

  const inView = (): Promise<number[]> =>
    rows.evaluateAll((cards) =>
      cards
        .filter((card) => Math.abs(card.getBoundingClientRect().y - 400) < 400)
        .map((card) => /· (\d+):(\d\d)/.exec(card.textContent ?? '') ?? [])
        .map(([, minutes, seconds]) => 60 * Number(minutes) + Number(seconds)),
    );
  async function scrollTo(place: number, stepPx: number): Promise<number> {
    let [last, deepestPx] = [0, 0];
    for (let places = await inView(); !places.includes(place); places = await inView()) {
      const [top = last] = places.sort((a, b) => a - b);
      if (last) expect(Math.abs(top - last), 'rows passed in one step').toBeLessThan(45);
      last = top;
      deepestPx = Math.max(deepestPx, await scrollBy(stepPx));
      await page.waitForTimeout(150);
    }
    return deepestPx;
  }
  await expect(rows.first()).toBeVisible();
  const rowPx = (await rows.first().boundingBox())?.height ?? 0;
  expect(await scrollTo(COUNT, 1400), 'the list lets go of its top').toBeLessThan(COUNT * rowPx);
  await expect(button('Back to newest')).toBeVisible();
  await scrollTo(1, -1400);
  await expect(button('Back to newest')).toHaveCount(0);
});
