import type { CallFilter, Grouping } from '@ppc/core/contract/calls';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGroups, type CallGroups } from '@/services/callGroups';
import { useReadOptions, type ReadOptions } from './useReadOptions';

/** The feed's poll refreshes these when a call has changed. */
export function useCallGroups(
  filter: CallFilter,
  groupBy: Grouping,
  options?: ReadOptions,
): UseQueryResult<CallGroups> {
  return useQuery<CallGroups>({
    queryKey: ['listCallGroups', groupBy, filter],
    queryFn: () => fetchGroups(filter, groupBy),
    ...useReadOptions(options),
  });
}
