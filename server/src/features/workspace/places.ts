import type { ReplyOf } from '@ppc/core/contract/index';
import { getCountries, isSupportedCountry } from 'libphonenumber-js/max';
import { invalid } from '../../refusal';

/** A workspace's number targets must be in its country, so the country needs a numbering plan. */
export function demandCountry(code: string): void {
  if (!isSupportedCountry(code)) {
    throw invalid({ country: `No country has the code ${code}. Use one such as US or GB.` });
  }
}

/** Made here because phones lack these parts of `Intl`. */
export function listPlaces(): ReplyOf<'listPlaces'> {
  const names = new Intl.DisplayNames('en', { type: 'region' });
  const countries = getCountries().map((code) => ({ code, name: names.of(code) ?? code }));
  return {
    countries: countries.sort((a, b) => a.name.localeCompare(b.name, 'en')),
    timeZones: ['UTC', ...Intl.supportedValuesOf('timeZone')],
  };
}
