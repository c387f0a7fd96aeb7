import { WEEKDAYS, type WallTime, type Weekday } from '@ppc/core/rules/hours';
import { DateTime, IANAZone } from 'luxon';
import { getOrAdd } from './maps';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
/** Every zone's offset, and every change of it, falls on a quarter of an hour. */
export const QUARTER_HOUR_MS = 15 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export interface LocalTime extends WallTime {
  /** `YYYY-MM-DD` */
  day: string;
  /** `YYYY-MM` */
  period: string;
}

export const floorTo = (ms: number, stepMs: number): number => Math.floor(ms / stepMs) * stepMs;

// Asking Intl for an offset costs more than routing a call, so each zone's last answer is kept.
const latest = new Map<string, { minuteMs: number; offsetMs: number; local: LocalTime }>();

export function localTime(atMs: number, zone: string): LocalTime {
  const minuteMs = floorTo(atMs, MINUTE_MS);
  const last = latest.get(zone);
  if (last?.minuteMs === minuteMs) return last.local;

  const offsetMs =
    last && floorTo(last.minuteMs, QUARTER_HOUR_MS) === floorTo(atMs, QUARTER_HOUR_MS)
      ? last.offsetMs
      : IANAZone.create(zone).offset(atMs) * MINUTE_MS;
  const wall = new Date(minuteMs + offsetMs);
  const iso = wall.toISOString();
  const local = {
    day: iso.slice(0, 10),
    period: iso.slice(0, 7),
    time: iso.slice(11, 16),
    weekday: WEEKDAYS.at(wall.getUTCDay() - 1) as Weekday,
  };
  latest.set(zone, { minuteMs, offsetMs, local });
  return local;
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

const DAY_STARTS_KEPT = 10_000;
const dayStarts = new Map<string, number>();

export function startOfDayMs(day: string, zone: string): number {
  if (dayStarts.size >= DAY_STARTS_KEPT) dayStarts.clear();
  return getOrAdd(dayStarts, day + zone, () => {
    // Where clocks go back at 01:00, midnight comes twice.
    const midnights = DateTime.fromISO(day, { zone }).getPossibleOffsets();
    return Math.min(...midnights.map((midnight) => midnight.toMillis()));
  });
}

export function nextMidnightMs(atMs: number, zone: string): number {
  return startOfDayMs(addDays(localTime(atMs, zone).day, 1), zone);
}

/** From the start of one local day up to, but not including, the midnight that ends another. */
export function dayRange(
  fromDay: string,
  toDay: string,
  zone: string,
): { fromMs: number; toMs: number } {
  return { fromMs: startOfDayMs(fromDay, zone), toMs: startOfDayMs(addDays(toDay, 1), zone) };
}
