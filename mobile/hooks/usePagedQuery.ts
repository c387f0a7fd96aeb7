import type { EndpointName, ReplyOf, RequestOf } from '@ppc/core/contract/index';
import { useInfiniteQuery, type InfiniteData, type QueryKey } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useReadOptions, type ReadOptions } from './useReadOptions';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type PagedName = {
  [N in EndpointName]: ReplyOf<N> extends Page<unknown> ? N : never;
}[EndpointName];

type ItemOf<N extends EndpointName> = ReplyOf<N> extends Page<infer Item> ? Item : never;

/** What a list needs of the query behind it. */
export interface ListSource<Item> {
  items: readonly Item[] | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => unknown;
  hasNextPage?: boolean;
  fetchNextPage?: () => unknown;
  isFetchingNextPage?: boolean;
}

export interface PagedQuery<N extends EndpointName> extends Required<ListSource<ItemOf<N>>> {
  items: ItemOf<N>[] | undefined;
  firstPage: ReplyOf<N> | undefined;
}

export function usePagedQuery<N extends PagedName>(
  name: N,
  request: RequestOf<N>,
  options?: ReadOptions,
): PagedQuery<N> {
  type Reply = Page<ItemOf<N>>;
  const query = useInfiniteQuery<Reply, Error, InfiniteData<Reply>, QueryKey, string | null>({
    queryKey: [name, request, 'pages'],
    queryFn: ({ pageParam, signal }) => {
      const filters = (request as { query?: object }).query;
      const paged = { ...request, query: { ...filters, cursor: pageParam } };
      return api(name, paged, { signal }) as Promise<Reply>;
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...useReadOptions(options),
  });
  const { data, error, dataUpdatedAt, refetch, hasNextPage, isFetchingNextPage } = query;
  return {
    items: data?.pages.flatMap((page) => page.items),
    firstPage: data?.pages[0] as ReplyOf<N> | undefined,
    error,
    dataUpdatedAt,
    refetch,
    hasNextPage,
    fetchNextPage: query.fetchNextPage,
    isFetchingNextPage,
  };
}
