import { expect, test } from 'vitest';
import { bidRisks } from './bids';
import { shareOutlasting } from './talkTimes';

const campaign = { minBid: 2000, bufferSec: 90, maxBufferSec: 180 };
const bid = (changes = {}) => ({ amount: 3500, dailyCap: 10, bufferSecOverride: null, ...changes });

test.each([
  [bid(), bid({ dailyCap: 20 }), []],
  [bid(), bid({ dailyCap: 21 }), ['cost_doubles']],
  [bid(), bid({ amount: 35_000, bufferSecOverride: 89 }), ['cost_doubles', 'buffer_drops']],
  [bid({ bufferSecOverride: 120 }), bid(), []],
  [bid({ bufferSecOverride: 60 }), bid({ bufferSecOverride: 60, dailyCap: 11 }), []],
  [bid({ bufferSecOverride: 60 }), bid({ bufferSecOverride: 6 }), ['buffer_drops']],
  [null, bid(), []],
  [null, bid({ bufferSecOverride: 30 }), ['buffer_drops']],
])('going from %j to %j risks %j', (saved, next, risks) => {
  expect(bidRisks(saved, next, campaign)).toEqual(risks);
});

test('the share of calls that outlast a buffer is exact on a step, and spread between two', () => {
  const talkTimes = { stepSec: 10, counts: [20, 40, 0, 40] };
  const shares = [10, 15, 20, 30].map((bufferSec) => shareOutlasting(talkTimes, bufferSec));
  expect(shares).toEqual([0.8, 0.6, 0.4, 0.4]);
});
