import type { FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import type { EmptyStateProps } from '@/components/common/EmptyState';
import { PagedList } from '@/components/common/PagedList';
import { Spinner } from '@/components/common/Spinner';
import { TableHeadings, TableRow } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useCallFeed } from '@/hooks/useCallFeed';
import { useFeedItems } from '@/hooks/useFeedItems';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import { useReading } from '@/hooks/useReading';
import { jumpLabel } from '@/lib/calls/feed';
import { filterInView, isByTime, type FeedItem, type FeedView } from '@/lib/calls/sections';
import { formatLocalDate } from '@/lib/dates';
import { CallCard } from './CallCard';
import { callColumns } from './callColumns';
import { FolderRow, PeriodRow } from './GroupRows';
import { openCall } from './openCall';

interface Props {
  view: FeedView;
  paused: boolean;
  header: ReactNode;
  empty: EmptyStateProps;
  onOpenFolder: (key: string | null) => void;
}

export function FeedList({ view, paused, header, empty, onOpenFolder }: Props): ReactNode {
  const list = useRef<FlashListRef<FeedItem>>(null);
  const wide = useIsWide();
  const format = useFormat();
  const { reading, touchProps, onScroll, backAtTop } = useReading();
  const feed = useCallFeed(filterInView(view), paused, reading);
  const source = useFeedItems(feed.query, view);

  const hasFolders = view.grouping !== 'none' && !isByTime(view.grouping);
  const showsCalls = !hasFolders || view.openKey !== null;
  const when = isByTime(view.grouping) ? format.time : format.dayAndTime;
  const columns = callColumns(when, format.money);
  const lastId = source.items?.at(-1)?.id;
  const jump = showsCalls && feed.query.data && jumpLabel(feed.query.data);

  function goToTop(then: () => void): void {
    backAtTop();
    list.current?.scrollToOffset({ offset: 0, animated: false });
    then();
  }

  function renderItem(item: FeedItem): ReactNode {
    if (item.kind === 'period') return <PeriodRow {...item} />;
    if (item.kind === 'folder') {
      const toggle = (): void => goToTop(() => onOpenFolder(item.open ? null : item.id));
      return (
        <>
          <FolderRow {...item} onPress={toggle} />
          {wide && <View style={styles.gap} />}
          {wide && item.open && <TableHeadings columns={columns} />}
        </>
      );
    }
    const { id, call } = item;
    if (!wide) return <CallCard call={call} when={when(call.startedAt)} />;
    return (
      <TableRow item={call} columns={columns} last={id === lastId} onPress={() => openCall(id)} />
    );
  }

  return (
    <View style={styles.fill} {...touchProps}>
      <PagedList
        listRef={list}
        query={source}
        empty={empty}
        gap={wide ? 0 : 8}
        lead={wide && !hasFolders ? <TableHeadings columns={columns} /> : undefined}
        renderItem={renderItem}
        header={
          <>
            {header}
            {source.cutFrom && (
              <Text variant="caption">
                These groups cover 31 days, from {formatLocalDate(source.cutFrom)}.
              </Text>
            )}
          </>
        }
        listProps={{
          testID: 'feed',
          getItemType: (item) => item.kind,
          onScroll,
          onEndReached: () => showsCalls && feed.loadMore('older'),
          onStartReached: () => feed.loadMore('newer'),
          onEndReachedThreshold: 2,
          onStartReachedThreshold: 2,
          maintainVisibleContentPosition: { disabled: !reading && !feed.query.data?.hasNewer },
          ListFooterComponent: feed.paging.failed ? (
            <Button
              variant="link"
              label="Couldn't load more. Retry"
              onPress={() => feed.loadMore('older')}
            />
          ) : feed.paging.pending ? (
            <Spinner />
          ) : null,
        }}
      />
      <View aria-live="polite" style={styles.jump}>
        {jump ? (
          <Chip selected icon="arrow-up" label={jump} onPress={() => goToTop(feed.showNewest)} />
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  gap: { height: 10 },
  jump: { position: 'absolute', top: 4, alignSelf: 'center' },
});
