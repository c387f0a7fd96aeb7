import { UNKNOWN_REGION, type Call, type CallFilter } from '@ppc/core/contract/calls';
import { searchDigits } from '@ppc/core/rules/callSearch';
import { countOf } from '@/lib/format';

export const PAGE_SIZE = 50;
const MAX_WAITING = 99;
const MAX_LOADED = 300;

/** A sliding window on the filtered calls, so that memory stays flat however far one scrolls. */
export interface CallFeed {
  /** Newest first, with no gap. */
  calls: Call[];
  hasOlder: boolean;
  hasNewer: boolean;
  /** New calls that are kept off the list while someone reads it. */
  waiting: Call[];
  /** The start of the newest call that the list has shown. */
  newestShownMs: number;
  /** Where the next poll takes up. */
  seq: number;
}

export type FeedEnd = 'older' | 'newer';

const newestFirst = (a: Call, b: Call): number =>
  b.startedAt - a.startedAt || (a.id < b.id ? 1 : -1);

function matches(call: Call, filter: CallFilter): boolean {
  const date = call.localTime.slice(0, 10);
  return (
    date >= (filter.from ?? date) &&
    date <= (filter.to ?? date) &&
    call.campaignId === (filter.campaignId ?? call.campaignId) &&
    call.destinationId === (filter.destinationId ?? call.destinationId) &&
    call.qualified === (filter.qualified ?? call.qualified) &&
    (!filter.region || filter.region === (call.region ?? UNKNOWN_REGION)) &&
    (!filter.search || !!call.callerNumber?.includes(searchDigits(filter.search)))
  );
}

/** Each call once, at its highest version. */
function union(calls: Call[], more: Call[]): Call[] {
  const byId = new Map(calls.map((call) => [call.id, call]));
  for (const call of more) {
    if (call.version > (byId.get(call.id)?.version ?? -1)) byId.set(call.id, call);
  }
  return [...byId.values()].sort(newestFirst);
}

export function startFeed(calls: Call[], hasOlder: boolean, seq: number): CallFeed {
  const newestShownMs = calls[0]?.startedAt ?? 0;
  return { calls, hasOlder, hasNewer: false, waiting: [], newestShownMs, seq };
}

/** Updates known calls where they stand. New ones wait for `showWaiting`. */
export function applyChanges(feed: CallFeed, changes: Call[], filter: CallFilter): CallFeed {
  const shown = new Set(feed.calls.map((call) => call.id));
  const oldest = feed.calls.at(-1);
  const isNew = (call: Call): boolean => {
    if (shown.has(call.id)) return false;
    if (feed.hasNewer) return call.startedAt > feed.newestShownMs;
    return !feed.hasOlder || !oldest || newestFirst(call, oldest) < 0;
  };
  const updates = changes.filter((call) => shown.has(call.id));
  const waiting = union(feed.waiting, changes.filter(isNew)).filter((call) =>
    matches(call, filter),
  );
  return {
    ...feed,
    calls: union(feed.calls, updates),
    waiting: waiting.slice(0, MAX_WAITING + 1),
    hasNewer: feed.hasNewer || waiting.length > MAX_WAITING,
  };
}

/** Lets the waiting calls in, and drops those that have left the filter. */
export function showWaiting(feed: CallFeed, filter: CallFilter): CallFeed {
  if (feed.hasNewer) return feed;
  const calls = union(feed.calls, feed.waiting).filter((call) => matches(call, filter));
  return makeRoom(startFeed(calls, feed.hasOlder, feed.seq), 'newer');
}

/** Lets go of the far end, ahead of a page at the other. */
export function makeRoom(feed: CallFeed, at: FeedEnd): CallFeed {
  if (feed.calls.length <= MAX_LOADED) return feed;
  return at === 'older'
    ? { ...feed, calls: feed.calls.slice(-MAX_LOADED), hasNewer: true }
    : { ...feed, calls: feed.calls.slice(0, MAX_LOADED), hasOlder: true };
}

export function addPage(feed: CallFeed, at: FeedEnd, page: Call[], hasMore: boolean): CallFeed {
  const calls = union(feed.calls, page);
  const paged = new Set(page.map((call) => call.id));
  return {
    ...feed,
    calls,
    [at === 'older' ? 'hasOlder' : 'hasNewer']: hasMore,
    waiting: feed.waiting.filter((call) => !paged.has(call.id)),
    newestShownMs: Math.max(feed.newestShownMs, calls[0]?.startedAt ?? 0),
  };
}

/** What the chip that leads back to the top says, if there is anything to go back for. */
export function jumpLabel({ waiting, hasNewer }: CallFeed): string | null {
  if (waiting.length > MAX_WAITING) return `${MAX_WAITING}+ new calls`;
  if (waiting.length > 0) return countOf(waiting.length, 'new call');
  return hasNewer ? 'Back to newest' : null;
}
