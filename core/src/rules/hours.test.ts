import { expect, test } from 'vitest';
import { isOpen } from './hours';

const HOURS = {
  mon: { start: '09:00', end: '17:00' },
  wed: { start: '08:00', end: '08:00' },
  sun: { start: '21:00', end: '02:00' },
};

test.each([
  ['mon', '08:59', false],
  ['mon', '09:00', true],
  ['mon', '17:00', false],
  ['tue', '10:00', false],
  ['sun', '01:00', false],
  ['sun', '23:59', true],
  ['mon', '01:59', true],
  ['mon', '02:00', false],
  ['wed', '07:59', false],
  ['thu', '07:59', true],
  ['thu', '08:00', false],
] as const)('%s at %s is open: %s', (weekday, time, open) => {
  expect(isOpen(HOURS, { weekday, time })).toBe(open);
});

test('no hours is always open, and hours with no day never are', () => {
  const now = { weekday: 'sat', time: '03:00' } as const;
  expect([isOpen(null, now), isOpen({}, now)]).toEqual([true, false]);
});
