const DAY_MS = 24 * 60 * 60 * 1000;

const STYLES = {
  time: { hour: 'numeric', minute: '2-digit' },
  timeWithSeconds: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  date: { year: 'numeric', month: 'short', day: 'numeric' },
  dateTime: { month: 'short', day: 'numeric', hour: 'numeric', minute: '2-digit' },
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
  digits: { year: 'numeric', month: '2-digit', day: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

// Making a formatter costs far more than using one, and lists use them on every row.
const formatters = new Map<string, Intl.DateTimeFormat>();

export function formatInstant(ms: number, style: keyof typeof STYLES, timeZone: string): string {
  const key = `${style} ${timeZone}`;
  const locale = style === 'digits' ? 'en-US' : undefined;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone });
  formatters.set(key, formatter);
  return formatter.format(ms);
}

/** The `YYYY-MM-DD` that an instant falls on in a zone. */
export function localDateOf(ms: number, timeZone: string): string {
  const [month, day, year] = formatInstant(ms, 'digits', timeZone).split('/');
  return `${year}-${month}-${day}`;
}

/** `Today, 2:36 PM`, `Yesterday, 9:05 AM`, `Jan 4, 2:36 PM`, and with the year if it is another. */
export function formatDayAndTime(ms: number, timeZone: string, nowMs: number): string {
  const date = localDateOf(ms, timeZone);
  const today = localDateOf(nowMs, timeZone);
  const time = formatInstant(ms, 'time', timeZone);
  if (date === today) return `Today, ${time}`;
  if (date === addDays(today, -1)) return `Yesterday, ${time}`;
  if (date.slice(0, 4) === today.slice(0, 4)) return formatInstant(ms, 'dateTime', timeZone);
  return `${formatLocalDate(date)}, ${time}`;
}

export function addDays(localDate: string, days: number): string {
  return new Date(Date.parse(localDate) + days * DAY_MS).toISOString().slice(0, 10);
}

export function formatLocalDate(localDate: string): string {
  return formatInstant(Date.parse(localDate), 'date', 'UTC');
}

export function formatWeekday(localDate: string): string {
  return formatInstant(Date.parse(localDate), 'weekday', 'UTC');
}

/** `2027-01` as `January 2027`. */
export function formatMonth(period: string): string {
  return formatInstant(Date.parse(`${period}-01`), 'month', 'UTC');
}

/** `21:00` as the device writes it. */
export function formatClock(clock: string): string {
  return formatInstant(Date.parse(`2000-01-01T${clock}:00Z`), 'time', 'UTC');
}

/** `America/New_York` as `America/New York`. */
export function formatZone(zone: string): string {
  return zone.replaceAll('_', ' ');
}
