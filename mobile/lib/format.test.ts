import { expect, test } from '@jest/globals';
import { addDays, formatDayAndTime, localDateOf } from './dates';
import { formatDuration, formatPhone, formatSpan } from './format';

test("days are the workspace's, whatever the device's zone", () => {
  const ms = Date.parse('2027-03-17T03:30:00Z');
  const nowMs = Date.parse('2027-03-17T12:00:00Z');
  expect(localDateOf(ms, 'America/Chicago')).toBe('2027-03-16');
  expect(localDateOf(ms, 'Asia/Tokyo')).toBe('2027-03-17');
  expect(formatDayAndTime(ms, 'America/Chicago', nowMs)).toMatch(/^Yesterday, \d\d.30/);
  expect(formatDayAndTime(ms, 'Asia/Tokyo', nowMs)).toMatch(/^Today, 12.30/);
  expect(addDays('2027-03-01', -1)).toBe('2027-02-28');
});

test('durations, spans and numbers read as people write them', () => {
  expect([0, 59.9, 372, 3725].map(formatDuration)).toEqual(['0:00', '0:59', '6:12', '1:02:05']);
  expect([5, 60, 558, 4320].map((minutes) => formatSpan(minutes * 60_000))).toEqual([
    '5 min',
    '1 h',
    '9 h 18 min',
    '3 days',
  ]);
  expect(['+18135550142', '+442079460000', null].map(formatPhone)).toEqual([
    '(813) 555-0142',
    '+442079460000',
    'Withheld',
  ]);
});
