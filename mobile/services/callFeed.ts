import type { Call, CallFilter } from '@ppc/core/contract/calls';
import type { QueryKey } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryOf } from '@/lib/calls/choices';
import {
  addPage,
  applyChanges,
  makeRoom,
  PAGE_SIZE,
  showWaiting,
  startFeed,
  type CallFeed,
  type FeedEnd,
} from '@/lib/calls/feed';
import { queryClient, refresh } from '@/lib/queryClient';
import { noteServerTime } from '@/lib/serverClock';

const FEED = ['listCalls', 'feed'];
const FEEDS_KEPT = 3;

export const feedKey = (filter: CallFilter): QueryKey => [...FEED, filter];

const cached = (filter: CallFilter): CallFeed | undefined =>
  queryClient.getQueryData<CallFeed>(feedKey(filter));

export function changeFeed(filter: CallFilter, change: (feed: CallFeed) => CallFeed): void {
  queryClient.setQueryData<CallFeed>(feedKey(filter), (feed) => feed && change(feed));
}

export function merged(feed: CallFeed, calls: Call[], filter: CallFilter, hold: boolean): CallFeed {
  const changed = applyChanges(feed, calls, filter);
  return hold ? changed : showWaiting(changed, filter);
}

/** Each filter and search has a feed of its own, which would pile up in memory and in storage. */
function forgetOldFeeds(): void {
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: FEED, type: 'inactive', fetchStatus: 'idle' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .slice(FEEDS_KEPT)
    .forEach((feed) => cache.remove(feed));
}

/** One poll: what changed since the last, or the newest page where that cannot be told. */
export async function syncFeed(filter: CallFilter, isHeld: () => boolean): Promise<CallFeed> {
  const since = cached(filter)?.seq;
  // `seq` is read before any page, so that the next poll brings whatever the page missed.
  const { items, seq, serverTime } = await api('listCallChanges', { query: { since } });
  noteServerTime(serverTime);
  if (since !== undefined && since !== seq) void refresh(['listCallGroups']);

  const feed = cached(filter);
  if (feed && items && (isHeld() || !feed.hasNewer)) {
    // A page that came meanwhile may have wound `seq` back.
    return merged(feed.seq === since ? { ...feed, seq } : feed, items, filter, isHeld());
  }
  forgetOldFeeds();
  const page = await api('listCalls', { query: { ...queryOf(filter), limit: PAGE_SIZE } });
  return startFeed(page.items, page.nextCursor !== null, seq);
}

/** Adds the next page at one end of the window. */
export async function extendFeed(filter: CallFilter, at: FeedEnd): Promise<void> {
  const edgeOf = (feed?: CallFeed): string | undefined =>
    feed?.calls.at(at === 'older' ? -1 : 0)?.id;
  // A step of its own: the list only holds its place when its length changes.
  changeFeed(filter, (feed) => makeRoom(feed, at));
  const before = cached(filter);
  if (!before) return;

  const beside = { [at === 'older' ? 'olderThan' : 'newerThan']: edgeOf(before) };
  const query = { ...queryOf(filter), ...beside, limit: PAGE_SIZE };
  const { items } = await api('listCalls', { query });
  changeFeed(filter, (feed) => {
    if (edgeOf(feed) !== edgeOf(before)) return feed;
    // A poll meanwhile passed over changes to these calls, so the next one goes over them again.
    return { ...addPage(feed, at, items, items.length === PAGE_SIZE), seq: before.seq };
  });
}

/** The newest copy of a call in any feed, so that its detail opens at once, and offline. */
export function findInFeeds(callId: string): { call: Call; updatedAtMs: number } | undefined {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: FEED })
    .flatMap(({ state }) => {
      const call = (state.data as CallFeed | undefined)?.calls.find(({ id }) => id === callId);
      return call ? [{ call, updatedAtMs: state.dataUpdatedAt }] : [];
    })
    .sort((a, b) => b.call.version - a.call.version)[0];
}
