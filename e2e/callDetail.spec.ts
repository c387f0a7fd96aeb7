import type { Page } from '@playwright/test';
import { sampleRecording } from '../server/src/demo/sampleRecording';
import { DAY_MS } from '../server/src/testing/clock';
import type { Marketplace } from '../server/src/testing/system/marketplace';
import { controlsOf } from './support/controls';
import { feedOf } from './support/feed';
import { expectAccessible, screenshot } from './support/looks';
import { expectNothingClipped } from './support/smallScreen';
import { expect, test } from './support/test';

const AUDIO = /\/files\/recordings\//;

async function placeCall(market: Marketplace, talkSec: number, { recorded = false } = {}) {
  const { buyer, campaign } = await market.buyerWithBid({ balance: '100.00' });
  const { callId } = await market.phoneSwitch.place(campaign, talkSec);
  const upload = { params: { callId }, body: recorded && sampleRecording(talkSec) };
  if (recorded) expect((await market.phoneSwitch.send('uploadRecording', upload)).ok).toBe(true);
  const id = (await buyer.call('listCalls')).items[0]?.id ?? '';
  return { buyer, id, path: `/call/${id}` };
}

const secondsPlayed = async (page: Page): Promise<number> =>
  Number(await page.getByRole('slider').getAttribute('aria-valuenow'));

test('Check 4: a 60 s call under a 90 s buffer is not qualified, free and has no Dispute', async ({
  page,
  open,
  market,
}) => {
  const { buyer } = await placeCall(market, 60);
  const { text, button } = controlsOf(page);
  await open(buyer, '/calls');
  await feedOf(page).rows.getByRole('button').click();

  await expect(text('Talked 1:00, 30 s short of your 90 s buffer, so it was free.')).toBeVisible();
  for (const shown of ['Not qualified', '$0.00', '(512) 555-0142', 'Rang Main line']) {
    await expect(text(shown)).toBeVisible();
  }
  await expect(text('Recording not available')).toBeVisible();
  await expect(button('Dispute')).toHaveCount(0);
});

test("Check 6: an accepted dispute on yesterday's call credits 35.00", async ({
  page,
  open,
  openBeside,
  startMarket,
}) => {
  const market = await startMarket({ clockOffsetMs: -DAY_MS });
  const { buyer, path } = await placeCall(market, 120, { recorded: true });
  await market.moveClock(0);
  const { text, press, fill, finish } = controlsOf(page);
  await open(buyer, path);
  await expect(text(/^Yesterday, /)).toBeVisible();
  await expect(text(/^You can dispute until /)).toBeVisible();
  await press('Dispute');
  await press('Send dispute');
  await expect(text('Choose a reason.')).toBeVisible();
  await page.getByLabel('Reason').selectOption({ label: 'Spam or robocall' });
  await fill({ Note: 'A recorded voice' });
  await finish('Send dispute');
  await expect(text('Dispute open')).toBeVisible();

  const desk = await openBeside(market.admin, '/quality');
  const admin = controlsOf(desk);
  await admin.openTab(/Disputes/);
  await admin.press(/^Review the dispute/);
  await expect(admin.button('Play')).toBeEnabled();
  await screenshot(desk, 'review');
  await admin.finish('Credit $35.00');
  await expect(admin.text('No open disputes')).toBeVisible();

  await expect(text('$35.00 was credited to your wallet.')).toBeVisible();
  await screenshot(page, 'credited');
  await open(buyer, '/wallet');
  await expect(text('$100.00').first()).toBeVisible();
  await expect(text('Credit')).toBeVisible();
  await expect(text('+$35.00')).toBeVisible();
});

test('Check 7: a disputed call shows the status in place of the button', async ({
  page,
  open,
  market,
}) => {
  const { buyer, id, path } = await placeCall(market, 120);
  const dispute = await buyer.call('submitDispute', { params: { id }, body: { reason: 'spam' } });
  const { text, button } = controlsOf(page);
  await open(buyer, path);
  await expect(text('Dispute open')).toBeVisible();
  await expect(button('Dispute')).toHaveCount(0);

  const body = { decision: 'rejected', note: 'It was a real lead.' } as const;
  await market.admin.call('decideDispute', { params: { id: dispute.id }, body });
  await expect(text('Dispute rejected')).toBeVisible();
  await expect(text(/It was a real lead\./)).toBeVisible();
  await expect(button('Dispute')).toHaveCount(0);
});

test('a recording plays, seeks and changes speed, with a mark at the buffer', async ({
  page,
  open,
  market,
}) => {
  const { buyer, path } = await placeCall(market, 120, { recorded: true });
  const { text, press, button } = controlsOf(page);
  await open(buyer, path);
  await press('Play');
  await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
  await press('Pause');
  await expect(button('Play')).toBeVisible();

  const mark = (await text('buffer').boundingBox()) ?? { x: 0, y: 0, width: 0 };
  await page.mouse.click(mark.x + mark.width / 2, mark.y + 25);
  await expect.poll(async () => Math.abs((await secondsPlayed(page)) - 90)).toBeLessThan(3);
  await page.getByRole('slider').press('ArrowLeft');
  await expect.poll(() => secondsPlayed(page)).toBeLessThan(88);
  await press('Speed 1×');
  await expect(button('Speed 1.5×')).toBeVisible();
  await screenshot(page, 'player');
  await expectAccessible(page);
  await expectNothingClipped(page);
});

for (const [trouble, status, message] of [
  ['fails to load', 500, "Couldn't load recording, retry"],
  ['has an expired link', 403, 'Recording not available'],
] as const) {
  test(`a recording that ${trouble} says so, and Retry fetches a new link`, async ({
    page,
    open,
    market,
  }) => {
    const { buyer, path } = await placeCall(market, 120, { recorded: true });
    const { text, press } = controlsOf(page);
    await page.route(AUDIO, (route) => route.fulfill({ status }));
    await open(buyer, path);
    await expect(text(message)).toBeVisible();

    await page.unroute(AUDIO);
    const newLink = page.waitForRequest(/\/calls\/[\w-]+\/recording$/);
    await press('Retry');
    await newLink;
    await press('Play');
    await expect.poll(() => secondsPlayed(page)).toBeGreaterThan(0);
  });
}
