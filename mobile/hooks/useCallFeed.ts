import type { CallFilter } from '@ppc/core/contract/calls';
import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { showWaiting, type CallFeed, type FeedEnd } from '@/lib/calls/feed';
import { queryClient } from '@/lib/queryClient';
import { changeFeed, extendFeed, feedKey, merged, syncFeed } from '@/services/callFeed';
import { useCallUpdates } from './useCallUpdates';
import { useReadOptions } from './useReadOptions';

// A slow reply is waited for, where a fresh request every 5 s would cancel it for ever.
const JOIN_RUNNING = { cancelRefetch: false };

export interface LiveFeed {
  query: Pick<UseQueryResult<CallFeed>, 'data' | 'error' | 'dataUpdatedAt' | 'refetch'>;
  paging: { pending: boolean; failed: boolean };
  loadMore: (at: FeedEnd) => void;
  showNewest: () => void;
}

/** While `reading` or `paused`, new calls wait off the list. */
export function useCallFeed(filter: CallFilter, paused: boolean, reading: boolean): LiveFeed {
  const holding = reading || paused;
  const held = useRef(holding);
  useEffect(() => {
    held.current = holding;
  }, [holding]);

  const { data, error, dataUpdatedAt, refetch } = useQuery<CallFeed>({
    queryKey: feedKey(filter),
    queryFn: () => syncFeed(filter, () => held.current),
    // Calls keep their identity by themselves, and comparing by position would lose it.
    structuralSharing: false,
    ...useReadOptions(),
  });
  const page = useMutation({ mutationFn: (at: FeedEnd) => extendFeed(filter, at) });

  useCallUpdates(!paused, {
    onCall: (call) => changeFeed(filter, (feed) => merged(feed, [call], filter, held.current)),
    onPoll() {
      void refetch(JOIN_RUNNING);
      void queryClient.invalidateQueries({ queryKey: ['getCallSummary'] }, JOIN_RUNNING);
    },
  });

  const mayShowWaiting = !holding && !!data?.waiting.length && !data.hasNewer;
  useEffect(() => {
    if (mayShowWaiting) changeFeed(filter, (feed) => showWaiting(feed, filter));
  }, [mayShowWaiting, filter]);

  return {
    query: { data, error, dataUpdatedAt, refetch },
    paging: { pending: page.isPending, failed: page.isError },
    loadMore(at) {
      if (!page.isPending && (at === 'older' ? data?.hasOlder : data?.hasNewer)) page.mutate(at);
    },
    showNewest() {
      if (data?.hasNewer) void queryClient.resetQueries({ queryKey: feedKey(filter), exact: true });
      else changeFeed(filter, (feed) => showWaiting(feed, filter));
    },
  };
}
