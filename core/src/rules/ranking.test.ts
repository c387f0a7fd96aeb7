import { expect, test } from 'vitest';
import { drawByWeight, rankValueCents } from './ranking';

test.each([
  [4200, 120, 3150],
  [4200, 90, 4200],
  [4200, 1, 4200],
  [3500, 91, 3461],
])(
  '%i cents with a buffer of %i s ranks as %i on a 90 s campaign',
  (amountCents, bufferSec, rank) => {
    expect(rankValueCents(amountCents, 90, bufferSec)).toBe(rank);
  },
);

test('a draw gives each item its share of the rolls', () => {
  const drawn = [0, 0.24, 0.25, 0.999].map((roll) =>
    drawByWeight([10, 30], (weight) => weight, roll),
  );
  expect(drawn).toEqual([10, 10, 30, 30]);
});
