import { expect, test } from 'vitest';
import { placesByPrefix } from './northAmerica';
import { readCaller, toE164 } from './phoneNumbers';

test.each([
  '+15125550142',
  '(512) 555-0142',
  '1.512.555.0142',
  ' +1 512 555 0142 ',
  'tel:+1-512-555-0142',
])('%s reads as one number', (typed) => expect(toE164(typed, 'US')).toBe('+15125550142'));

test('a number without a + is read in the default country', () => {
  expect(readCaller('020 7946 0958', 'GB')).toEqual({
    number: '+442079460958',
    area: 'United Kingdom',
    region: 'GB',
  });
});

test.each([
  undefined,
  '',
  'Anonymous',
  '0000000000',
  '+266696687',
  '+7378742833',
  '+2562533',
  '+8656696',
  '+86282452253',
])('%s is withheld', (from) =>
  expect(readCaller(from, 'US')).toEqual({ number: null, area: null, region: null }),
);

test.each([
  ['+15124720142', 'Austin, TX', 'US-TX'],
  ['+12065550142', 'Washington State', 'US-WA'],
  ['+12025550142', 'Washington D.C.', 'US-DC'],
  ['+14165550142', 'Ontario', 'CA-ON'],
  ['+19025550142', 'Nova Scotia/Prince Edward Island', 'CA'],
  ['+18005550142', 'United States', 'US'],
])('%s was issued in %s', (number, area, region) => {
  expect(readCaller(number, 'US')).toEqual({ number, area, region });
});

test("every place in the geocoder's table has a region, or else a country", () => {
  const unplaced = [...placesByPrefix()].filter(([, place]) => !place.region);
  const lost = unplaced.filter(([prefix]) => {
    const { region } = readCaller(`+1${prefix.padEnd(4, '2').padEnd(10, '5')}`, 'US');
    return !region || region === 'US';
  });
  expect(lost).toEqual([]);
});
