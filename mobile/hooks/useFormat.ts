import { formatDayAndTime, formatInstant, localDateOf } from '@/lib/dates';
import { formatMoney } from '@/lib/format';
import { useWorkspace } from './useWorkspace';

export interface Format {
  timeZone: string;
  money: (cents: number) => string;
  time: (ms: number) => string;
  timeWithSeconds: (ms: number) => string;
  date: (ms: number) => string;
  dateTime: (ms: number) => string;
  dayAndTime: (ms: number) => string;
  localDate: (ms: number) => string;
}

/** Money in the workspace's currency and times in its zone, whatever the device's. */
export function useFormat(): Format {
  const { currency, timeZone } = useWorkspace();
  return {
    timeZone,
    money: (cents) => formatMoney(cents, currency),
    time: (ms) => formatInstant(ms, 'time', timeZone),
    timeWithSeconds: (ms) => formatInstant(ms, 'timeWithSeconds', timeZone),
    date: (ms) => formatInstant(ms, 'date', timeZone),
    dateTime: (ms) => formatInstant(ms, 'dateTime', timeZone),
    dayAndTime: (ms) => formatDayAndTime(ms, timeZone, Date.now()),
    localDate: (ms) => localDateOf(ms, timeZone),
  };
}
