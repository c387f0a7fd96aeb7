export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;
export type Weekday = (typeof WEEKDAYS)[number];

/** `HH:mm`. The start is included and the end is not. An end at or before the start is next day's. */
export interface HoursRange {
  start: string;
  end: string;
}

/** A range belongs to the day it starts on, and a missing day has none. */
export type WeeklyHours = Partial<Record<Weekday, HoursRange>>;

/** What a clock on the workspace's wall shows. */
export interface WallTime {
  weekday: Weekday;
  /** `HH:mm` */
  time: string;
}

const runsPastMidnight = ({ start, end }: HoursRange): boolean => end <= start;

export function isOpen(hours: WeeklyHours | null, { weekday, time }: WallTime): boolean {
  if (!hours) return true;
  const today = hours[weekday];
  if (today && time >= today.start && (time < today.end || runsPastMidnight(today))) return true;
  const yesterday = hours[WEEKDAYS.at(WEEKDAYS.indexOf(weekday) - 1) as Weekday];
  return yesterday !== undefined && runsPastMidnight(yesterday) && time < yesterday.end;
}
