import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { findPlace } from './northAmerica';

const NORTH_AMERICAN = /^\+1[2-9]\d{9}$/;
// "Anonymous", "Restricted", "Blocked", "Unknown" and "Unavailable", spelt on a keypad.
const PLACEHOLDERS = ['+266696687', '+7378742833', '+2562533', '+8656696', '+86282452253'];

const countryNames = new Intl.DisplayNames('en', { type: 'region' });

/** A number in any usual spelling, or null if it could not be one. */
export function toE164(typed: string, defaultCountry: CountryCode): string | null {
  // Parsing costs as much as the rest of routing, and most numbers arrive clean.
  if (NORTH_AMERICAN.test(typed)) return typed;
  const parsed = parsePhoneNumberFromString(typed, defaultCountry);
  if (!parsed?.isPossible()) return null;
  return parsed.countryCallingCode !== '1' || NORTH_AMERICAN.test(parsed.number)
    ? parsed.number
    : null;
}

export interface Caller {
  /** Null when withheld. */
  number: string | null;
  area: string | null;
  /** The ISO 3166 code of where the number was issued. */
  region: string | null;
}

export function readCaller(from: string | null | undefined, defaultCountry: CountryCode): Caller {
  const number = from ? toE164(from, defaultCountry) : null;
  if (!number || PLACEHOLDERS.includes(number)) return { number: null, area: null, region: null };

  const place = number.startsWith('+1') ? findPlace(number.slice(2)) : undefined;
  if (place?.region) return { number, ...place };
  const country = parsePhoneNumberFromString(number)?.country ?? null;
  return {
    number,
    area: place?.area ?? (country && countryNames.of(country)) ?? null,
    region: country,
  };
}
