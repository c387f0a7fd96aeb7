import type { EndpointName, ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useReadOptions, type ReadOptions } from './useReadOptions';

export function useApiQuery<N extends EndpointName>(
  name: N,
  request: RequestOf<N>,
  options?: ReadOptions,
): UseQueryResult<ReplyOf<N>> {
  // Widened, since the compiler cannot form a union of every name and request.
  const queryKey = [name as unknown, request as unknown];
  return useQuery<ReplyOf<N>>({
    queryKey,
    queryFn: ({ signal }) => api(name, request, { signal }),
    ...useReadOptions(options),
  });
}
