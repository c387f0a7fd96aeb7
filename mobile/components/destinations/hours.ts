import { WEEKDAYS, type HoursRange, type Weekday, type WeeklyHours } from '@ppc/core/rules/hours';
import { formatClock } from '@/lib/dates';

export const WORKDAYS = WEEKDAYS.slice(0, 5);
export const OFFICE_HOURS: HoursRange = { start: '09:00', end: '17:00' };

export const DAY_NAMES: Record<Weekday, string> = {
  mon: 'Monday',
  tue: 'Tuesday',
  wed: 'Wednesday',
  thu: 'Thursday',
  fri: 'Friday',
  sat: 'Saturday',
  sun: 'Sunday',
};

export function isSameRange(a: HoursRange | undefined, b: HoursRange | undefined): boolean {
  return a?.start === b?.start && a?.end === b?.end;
}

/** Without a range, the days are closed. */
export function withRange(
  hours: WeeklyHours,
  days: readonly Weekday[],
  range?: HoursRange,
): WeeklyHours {
  const entries = WEEKDAYS.map((day) => [day, days.includes(day) ? range : hours[day]]);
  return Object.fromEntries(entries.filter(([, open]) => open));
}

/** `Mon–Fri 9:00 AM to 5:00 PM, Sat all day`. */
export function describeHours(hours: WeeklyHours | null): string {
  if (!hours) return 'Always open';
  const runs: { first: Weekday; last: Weekday; range?: HoursRange }[] = [];
  for (const day of WEEKDAYS) {
    const run = runs.at(-1);
    if (run && isSameRange(run.range, hours[day])) run.last = day;
    else runs.push({ first: day, last: day, range: hours[day] });
  }
  const short = (day: Weekday): string => DAY_NAMES[day].slice(0, 3);
  const parts = runs.flatMap(({ first, last, range }) => {
    if (!range) return [];
    const days = first === last ? short(first) : `${short(first)}–${short(last)}`;
    const isAllDay = range.start === '00:00' && range.end === '00:00';
    return `${days} ${isAllDay ? 'all day' : `${formatClock(range.start)} to ${formatClock(range.end)}`}`;
  });
  return parts.join(', ') || 'Closed every day';
}
