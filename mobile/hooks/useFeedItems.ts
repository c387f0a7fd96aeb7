import {
  asItem,
  byFolder,
  byPeriod,
  isByTime,
  type FeedItem,
  type FeedView,
} from '@/lib/calls/sections';
import type { LiveFeed } from './useCallFeed';
import { useCallGroups } from './useCallGroups';
import type { ListSource } from './usePagedQuery';

/** The feed's calls among their groups, whose totals come from the server and not from the page. */
export function useFeedItems(
  feed: LiveFeed['query'],
  { filter, grouping, openKey, today }: FeedView,
): ListSource<FeedItem> & { cutFrom?: string | null } {
  const calls = feed.data?.calls;
  const byTime = isByTime(grouping);
  const from = calls?.at(-1)?.localTime.slice(0, 10);
  const to = calls?.[0]?.localTime.slice(0, 10);
  const totals = useCallGroups(
    byTime ? { ...filter, from, to } : filter,
    grouping === 'none' ? 'campaign' : grouping,
    { enabled: byTime ? !!from : grouping !== 'none', keepPrevious: byTime },
  );
  const groups = totals.data?.groups;

  if (grouping === 'none') return { ...feed, items: calls?.map(asItem) };
  if (isByTime(grouping)) {
    return { ...feed, items: feed.data && byPeriod(feed.data, grouping, groups ?? [], today) };
  }
  const { error, dataUpdatedAt, refetch } = openKey === null ? totals : feed;
  const shown = openKey === null ? [] : calls;
  const items = groups && shown && byFolder(groups, openKey, shown);
  return { items, error, dataUpdatedAt, refetch, cutFrom: totals.data?.cutFrom };
}
