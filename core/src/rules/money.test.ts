import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centsToDecimal, readAmount } from './money';

test.each([
  ['35', 3500],
  ['35.5', 3550],
  ['$35.50', 3550],
  [' 35,50 ', 3550],
  ['35,50 €', 3550],
  ['USD 35', 3500],
  ['.5', 50],
  ['35.', 3500],
  ['1,000.00', 100000],
  ['1.000,00', 100000],
  ['1 000,00', 100000],
  ['1,000,000', 100000000],
])('%j reads as %i cents', (typed, cents) => {
  expect(readAmount(typed)).toEqual({ cents });
});

test.each(['', 'abc', '-5', '1e3', '3 5', '1.2.3', '1,00.00', '1.000.00', '35.5555', '0.005'])(
  '%j is refused',
  (typed) => expect(readAmount(typed, '.')).toHaveProperty('problem'),
);

test('a lone separator before three digits follows the locale, and is refused without one', () => {
  expect(readAmount('1,000', '.')).toEqual({ cents: 100000 });
  expect(readAmount('1.000', ',')).toEqual({ cents: 100000 });
  expect(readAmount('1,000', ',')).toEqual({ problem: 'Use at most two decimals.' });
  expect(readAmount('1,000')).toHaveProperty('problem');
});

test('every amount survives the wire', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 1e13 }), (cents) => {
      expect(readAmount(centsToDecimal(cents))).toEqual({ cents });
    }),
    { seed: 1 },
  );
  expect(centsToDecimal(-5)).toBe('-0.05');
});
