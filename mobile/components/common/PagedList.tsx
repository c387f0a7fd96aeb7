import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { View } from 'react-native';
import { space } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import type { ListSource } from '@/hooks/usePagedQuery';
import { useRefresh } from '@/hooks/useRefresh';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { QueryState } from './QueryState';
import { Spinner } from './Spinner';
import { Stack } from './Stack';

export interface PagedListProps<Item> {
  query: ListSource<Item>;
  renderItem: (item: Item, index: number) => ReactNode;
  empty: EmptyStateProps;
  header?: ReactNode;
  /** Sits directly on the first item, as a table's headings do. */
  lead?: ReactNode;
  keyOf?: (item: Item) => string;
  /** Two columns when wide. */
  grid?: boolean;
  gap?: number;
  listRef?: Ref<FlashListRef<Item>>;
  listProps?: Partial<FlashListProps<Item>>;
}

export function idOf(item: unknown): string {
  return (item as { id: string }).id;
}

export function PagedList<Item>(props: PagedListProps<Item>): ReactNode {
  const {
    query,
    renderItem,
    empty,
    header,
    lead,
    listRef,
    listProps,
    keyOf = idOf,
    gap = 10,
  } = props;
  const wide = useIsWide();
  const pull = useRefresh();
  const columns = props.grid && wide ? 2 : 1;
  const gutter = wide ? space.wideGutter : space.gutter;
  const inset = columns > 1 ? gap / 2 : 0;
  const hasItems = Boolean(query.items?.length);

  return (
    <FlashList
      key={columns}
      ref={listRef}
      data={query.items}
      numColumns={columns}
      keyExtractor={(item) => keyOf(item)}
      renderItem={({ item, index }) => (
        <View style={{ flexGrow: 1, paddingBottom: gap, paddingHorizontal: inset }}>
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={
        <Stack style={{ paddingHorizontal: inset, paddingTop: space.gap }}>
          {header}
          <QueryState query={{ ...query, data: query.items }}>
            {() => (hasItems ? (lead ?? <View />) : <EmptyState {...empty} />)}
          </QueryState>
        </Stack>
      }
      ListFooterComponent={query.isFetchingNextPage ? <Spinner /> : null}
      onEndReached={() => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{ paddingHorizontal: gutter - inset, paddingBottom: gutter }}
      tabIndex={0}
      {...pull}
      {...listProps}
    />
  );
}
