import { z } from 'zod';
import { text } from './fields';

export const PASSWORD_MIN = 8;
const PASSWORD_MAX = 200;

export const typedPassword = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters.`);

export const password = z
  .string('Choose a password.')
  .min(PASSWORD_MIN, `Use at least ${PASSWORD_MIN} characters.`)
  .max(PASSWORD_MAX, `Use at most ${PASSWORD_MAX} characters.`);

const withoutSpaces = (typed: string): string => typed.replace(/\s/g, '');

/** The secret of a setup, sign-in or invitation link. */
export const linkCode = text(200).overwrite(withoutSpaces).min(1, 'Enter the code.');

export const mfaCode = text(20)
  .overwrite(withoutSpaces)
  .regex(/^\d{6}$/, 'Enter the 6-digit code.');

export const country = text(200)
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Choose a country by its two-letter code, such as US.');

function readTimeZone(typed: string): string | null {
  // Newer runtimes also take a bare offset, which has no daylight saving.
  if (!/^[a-z]/i.test(typed)) return null;
  try {
    const known = new Intl.DateTimeFormat('en', { timeZone: typed }).resolvedOptions().timeZone;
    // Only the case is corrected: the runtime would turn Europe/Kyiv into its former name.
    return known.toLowerCase() === typed.toLowerCase() ? known : typed;
  } catch {
    return null;
  }
}

function readWebsite(typed: string): string | null {
  try {
    const url = new URL(typed.includes('://') ? typed : `https://${typed}`);
    const isSite = /^https?:$/.test(url.protocol) && /^[^.]+(\.[^.]+)+$/.test(url.hostname);
    return isSite && !url.username && !url.password ? url.href.replace(/\/$/, '') : null;
  } catch {
    return null;
  }
}

function readBy(read: (typed: string) => string | null, hint: string): z.ZodType<string, string> {
  return text(200).transform((typed, check) => {
    const value = read(typed);
    if (value === null) check.addIssue(hint);
    return value ?? z.NEVER;
  });
}

export const timeZone = readBy(readTimeZone, 'Choose a time zone, such as America/Chicago.');
export const website = readBy(readWebsite, 'Enter a website, such as example.com.');
