import type { DecimalMark } from '@ppc/core/rules/money';

const MINUTE_MS = 60_000;
const counts = new Intl.NumberFormat();
const currencies = new Map<string, Intl.NumberFormat>();

export const DECIMAL_MARK: DecimalMark = counts.format(1.5).includes(',') ? ',' : '.';

export function formatMoney(cents: number, currency: string): string {
  const format =
    currencies.get(currency) ??
    new Intl.NumberFormat(undefined, { style: 'currency', currency, minimumFractionDigits: 2 });
  currencies.set(currency, format);
  return format.format(cents / 100);
}

export function formatCount(count: number): string {
  return counts.format(count);
}

/** `1 call`, `1,200 calls`. */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${formatCount(count)} ${count === 1 ? noun : plural}`;
}

export function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** As a stopwatch shows it: `6:12`, `1:02:05`. */
export function formatDuration(totalSec: number): string {
  const sec = Math.max(0, Math.floor(totalSec));
  const minutes = Math.floor(sec / 60);
  const lead = minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}`;
  return `${lead}:${twoDigits(sec % 60)}`;
}

/** Roughly, in words: `9 h 18 min`, `3 days`. */
export function formatSpan(ms: number): string {
  const minutes = Math.floor(ms / MINUTE_MS);
  const hours = Math.floor(minutes / 60);
  if (minutes < 1) return 'under a minute';
  if (hours < 1) return `${minutes} min`;
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
}

/** North American numbers as they are written there; others stay in E.164. */
export function formatPhone(e164: string | null): string {
  return e164?.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3') ?? 'Withheld';
}
