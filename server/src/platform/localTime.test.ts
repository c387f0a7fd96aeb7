import fc from 'fast-check';
import { DateTime } from 'luxon';
import { expect, test } from 'vitest';
import { dayRange, localTime, nextMidnightMs } from './localTime';

const ZONES = [
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'America/Santiago',
  'Pacific/Kiritimati',
];
const CHANGES = [
  '2027-03-14T07:00Z',
  '2027-11-07T06:00Z',
  '2027-04-03T15:00Z',
  '2027-09-05T04:00Z',
];

test('the cached local time agrees with luxon around changes of offset', () => {
  const minutes = fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 10 });
  const property = fc.property(
    fc.constantFrom(...ZONES),
    fc.constantFrom(...CHANGES),
    minutes,
    (zone, change, steps) => {
      for (const atMs of steps.map((minute) => Date.parse(change) + minute * 60_000 + 59_999)) {
        const { day, time, weekday } = localTime(atMs, zone);
        const expected = DateTime.fromMillis(atMs, { zone, locale: 'en' });
        expect(`${weekday} ${day} ${time}`).toBe(
          expected.toFormat('ccc yyyy-MM-dd HH:mm').toLowerCase(),
        );
      }
    },
  );
  fc.assert(property, { seed: 1 });
});

test('a day can be 25 hours long, or start at 01:00', () => {
  const { fromMs, toMs } = dayRange('2027-11-07', '2027-11-07', 'America/New_York');
  expect((toMs - fromMs) / 3_600_000).toBe(25);
  const midnightMs = nextMidnightMs(Date.parse('2027-09-04T12:00Z'), 'America/Santiago');
  expect(localTime(midnightMs, 'America/Santiago')).toMatchObject({
    day: '2027-09-05',
    time: '01:00',
  });
});

test.each([
  ['America/Havana', '2027-11-07', '2027-11-07T04:00Z'],
  ['Atlantic/Azores', '2027-10-31', '2027-10-31T00:00Z'],
])('in %s, %s starts at the first of its two midnights', (zone, day, start) => {
  expect(dayRange(day, day, zone).fromMs).toBe(Date.parse(start));
});
