import type { ReactNode } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { PagedList, type PagedListProps } from './PagedList';
import { RowCard } from './RowCard';
import { TableHeadings, TableRow, type Column } from './TableRow';

interface Props<Item> extends Pick<PagedListProps<Item>, 'query' | 'empty' | 'header' | 'keyOf'> {
  columns: readonly Column<Item>[];
  onRowPress?: (item: Item) => void;
}

/** A paged list that is cards on a phone and a table when wide. */
export function DataTable<Item>({ columns, onRowPress, ...list }: Props<Item>): ReactNode {
  const wide = useIsWide();
  const row = { columns, onPress: onRowPress };
  const lastIndex = (list.query.items?.length ?? 0) - 1;
  return (
    <PagedList
      {...list}
      gap={wide ? 0 : undefined}
      lead={wide ? <TableHeadings columns={columns} /> : undefined}
      renderItem={(item, index) =>
        wide ? (
          <TableRow {...row} item={item} last={index === lastIndex} />
        ) : (
          <RowCard {...row} item={item} />
        )
      }
    />
  );
}
