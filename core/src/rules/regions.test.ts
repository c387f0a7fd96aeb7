import { expect, test } from 'vitest';
import { isMistypedRegion, narrowerRegions, SUBDIVISION_NAMES, summarizeRegions } from './regions';

test("a state's bare code is a slip exactly when no country has that code", () => {
  const countries = new Intl.DisplayNames('en', { type: 'region', fallback: 'none' });
  // Intl still answers to the New Hebrides and the Neutral Zone.
  const withdrawn = ['NH', 'NT'];
  for (const region of SUBDIVISION_NAMES.keys()) {
    const code = region.slice(3);
    const isCountry = countries.of(code) !== undefined && !withdrawn.includes(code);
    expect([code, isMistypedRegion(code)]).toEqual([code, !isCountry]);
  }
  expect(['US-XT', 'US-TX', 'US-PR', 'DE-BY', 'US'].filter(isMistypedRegion)).toEqual(['US-XT']);
});

test('a bid can narrow a country to its states, where they are known', () => {
  expect(narrowerRegions(['US', 'US-TX'])).toHaveLength(51);
  expect(narrowerRegions(['CA-ON', 'GB'])).toEqual(['CA-ON', 'GB']);
});

test.each([
  [[], 'Anywhere'],
  [['US-TX'], 'Texas'],
  [['US-CA', 'CA'], 'CA, Canada'],
  [['US-TX', 'US-FL', 'US-OH', 'US-AZ', 'US-CO'], 'TX, FL, OH and 2 more'],
])('%j reads as %s', (geo, summary) => {
  expect(summarizeRegions(geo)).toBe(summary);
});
