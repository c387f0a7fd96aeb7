import type { EndpointName, ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useReadOptions, type ReadOptions } from './useReadOptions';

export function useApiQuery<N extends EndpointName>(
  name: N,
  request: RequestOf<N>,
  options?: ReadOptions,
): UseQueryResult<ReplyOf<N>> {
  return useQuery<ReplyOf<N>>({
    queryKey: [name, request],
    queryFn: ({ signal }) => api(name, request, { signal }),
    ...useReadOptions(options),
  });
}
