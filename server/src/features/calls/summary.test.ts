import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { DAY_MS } from '../../testing/clock';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const summaryOf = (buyer) => ok(buyer.get('/calls/summary'));

test("today's figures count today's calls, and average only those answered", async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  await market.call(campaign, 500);
  market.clock.advance(DAY_MS);
  for (const talkSec of [120, 30, 0]) await market.call(campaign, talkSec);
  await market.answer(await market.ring(campaign));

  expect(await summaryOf(buyer)).toEqual({
    spend: '35.00',
    balance: '930.00',
    calls: 4,
    qualified: 1,
    liveNow: 1,
    averageTalkSec: 75,
    lowFunds: null,
    notReceiving: null,
  });
});

test('funds are low once they will not cover three days at the recent pace', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 34_999 });
  for (let day = 0; day < 2; day++) {
    await market.call(campaign);
    await market.call(campaign);
    market.clock.advance(DAY_MS);
  }
  expect(await summaryOf(buyer)).toMatchObject({
    balance: '209.99',
    lowFunds: { dailySpend: '70.00' },
  });
  await market.fund(buyer, 1);
  expect((await summaryOf(buyer)).lowFunds).toBeNull();
});

test('nothing can be received only when every bid is blocked, and not by busy lines', async () => {
  const reasonOf = async (buyer) => (await summaryOf(buyer)).notReceiving?.reason;
  expect(await reasonOf(await market.buyer())).toBe('no_bids');

  const { buyer, campaign } = await market.buyerWithBid({ dailyCap: 1 });
  const ringing = await market.ring(campaign);
  expect(await reasonOf(buyer)).toBeUndefined();
  await market.end(ringing, 120);
  expect((await summaryOf(buyer)).notReceiving).toEqual({
    reason: 'capped',
    campaignId: campaign.id,
  });

  const other = await market.campaign();
  await ok(buyer.put(`/campaigns/${other.id}/bid`, { amount: 20, dailyCap: 5 }));
  expect(await reasonOf(buyer)).toBeUndefined();
  await ok(buyer.patch('/workspace', { receivingEnabled: false }));
  expect(await reasonOf(buyer)).toBe('receiving_off');
});

test('a workspace without the wallet service is not shown its balance', async () => {
  const buyer = await market.buyer({ enabledServices: ['calls'] });
  expect(await summaryOf(buyer)).toMatchObject({ balance: null, lowFunds: null });
});
