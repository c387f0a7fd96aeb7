import { expect, test } from '@jest/globals';
import { BLOCKERS } from '@ppc/core/rules/blockers';
import { ownBid } from '@/testing/bids';
import { adviceFor } from './advice';

const words = { money: String, time: String, dayAndTime: String };

test('each blocker has words of its own, and none reads as receiving', () => {
  const advice = BLOCKERS.map((blocker) => adviceFor(ownBid({ blocker }), words, 0));
  expect(new Set(advice.map(({ text }) => text)).size).toBe(BLOCKERS.length);
  expect(advice.filter(({ tone }) => tone === 'green')).toEqual([]);
});

test('a capped bid says how long until it resets', () => {
  const capped = ownBid({ blocker: 'capped', capResetsAt: (9 * 60 + 18) * 60_000 });
  expect(adviceFor(capped, words, 0).text).toBe('Cap reached. Resets at midnight, in 9 h 18 min');
});

test.each(['1st', '2nd', '3rd', '4th', '11th', '12th', '21st', '113th'])('%s in line', (place) => {
  const bid = ownBid({ placeInLine: parseInt(place, 10) });
  expect(adviceFor(bid, words, 0).text).toBe(`Receiving · ${place} in line`);
});
