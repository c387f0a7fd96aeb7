import {
  TIME_KEY_LENGTH,
  type Call,
  type CallFilter,
  type CallGroup,
  type Grouping,
  type TimeGrouping,
} from '@ppc/core/contract/calls';
import { addDays, formatClock, formatLocalDate, formatWeekday } from '@/lib/dates';
import { twoDigits } from '@/lib/format';
import type { CallFeed } from './feed';

export type FeedItem =
  | { kind: 'call'; id: string; call: Call }
  | { kind: 'period'; id: string; title: string; totals?: CallGroup }
  | { kind: 'folder'; id: string; totals: CallGroup; open: boolean; most: number };

const FILTER_OF_FOLDER = {
  campaign: 'campaignId',
  destination: 'destinationId',
  region: 'region',
} as const;

export interface FeedView {
  filter: CallFilter;
  grouping: Grouping | 'none';
  /** The campaign, destination or region whose calls are shown. */
  openKey: string | null;
  today: string;
}

export function isByTime(grouping: Grouping | 'none'): grouping is TimeGrouping {
  return grouping in TIME_KEY_LENGTH;
}

export function filterInView({ filter, grouping, openKey }: FeedView): CallFilter {
  if (openKey === null || grouping === 'none' || isByTime(grouping)) return filter;
  return { ...filter, [FILTER_OF_FOLDER[grouping]]: openKey };
}

export const asItem = (call: Call): FeedItem => ({ kind: 'call', id: call.id, call });

const hourName = (hour: number): string =>
  formatClock(`${twoDigits(hour % 24)}:00`).replace(/:00(?=\s)/, '');

function dayName(date: string, today: string): string {
  if (date === today) return 'Today';
  if (date === addDays(today, -1)) return 'Yesterday';
  return `${formatWeekday(date)}, ${formatLocalDate(date)}`;
}

function periodTitle(key: string, today: string): string {
  const [date = '', hour] = key.split(' ');
  if (!hour) return dayName(date, today);
  const hours = `${hourName(Number(hour))} – ${hourName(Number(hour) + 1)}`;
  return date === today ? hours : `${dayName(date, today)} · ${hours}`;
}

/** The calls in order, under a heading for each hour or day. */
export function byPeriod(
  { calls, hasNewer }: CallFeed,
  grouping: TimeGrouping,
  groups: CallGroup[],
  today: string,
): FeedItem[] {
  const totals = new Map(groups.map((group) => [group.key, group]));
  const keyOf = (call?: Call): string => call?.localTime.slice(0, TIME_KEY_LENGTH[grouping]) ?? '';
  return calls.flatMap((call, index): FeedItem[] => {
    const id = keyOf(call);
    // Where the window is cut, a heading would move up, and the list with it, as calls come back.
    const continues = index === 0 ? hasNewer : id === keyOf(calls[index - 1]);
    if (continues) return [asItem(call)];
    const title = periodTitle(id, today);
    return [{ kind: 'period', id, title, totals: totals.get(id) }, asItem(call)];
  });
}

/** Every group as a row of totals, or the open one with its calls. */
export function byFolder(groups: CallGroup[], openKey: string | null, calls: Call[]): FeedItem[] {
  const open = groups.find((group) => group.key === openKey);
  const most = Math.max(...groups.map((group) => group.charge));
  const row = (totals: CallGroup): FeedItem => ({
    kind: 'folder',
    id: totals.key,
    totals,
    open: totals === open,
    most,
  });
  if (openKey === null) return groups.map(row);
  return [...(open ? [row(open)] : []), ...calls.map(asItem)];
}
