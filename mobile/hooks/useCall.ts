import type { Call } from '@ppc/core/contract/calls';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { queryClient } from '@/lib/queryClient';
import { findInFeeds } from '@/services/callFeed';
import { useCallUpdates } from './useCallUpdates';
import { useReadOptions } from './useReadOptions';

/** One call, kept current while it is on screen. */
export function useCall(id: string): UseQueryResult<Call> {
  const queryKey = ['getCall', { params: { id } }];
  const newerOf = (call: Call): Call => {
    const known = queryClient.getQueryData<Call>(queryKey);
    return known && known.version > call.version ? known : call;
  };
  const query = useQuery<Call>({
    queryKey,
    queryFn: async ({ signal }) => newerOf(await api('getCall', { params: { id } }, { signal })),
    initialData: () => findInFeeds(id)?.call,
    initialDataUpdatedAt: () => findInFeeds(id)?.updatedAtMs,
    ...useReadOptions(),
  });
  useCallUpdates(query.data !== undefined, {
    onCall(call) {
      if (call.id === id) queryClient.setQueryData(queryKey, newerOf(call));
    },
    onPoll: () => void query.refetch({ cancelRefetch: false }),
  });
  return query;
}
