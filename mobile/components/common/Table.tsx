import type { ReactNode } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { idOf } from './PagedList';
import { RowCard } from './RowCard';
import { Stack } from './Stack';
import { TableHeadings, TableRow, type Column } from './TableRow';

interface Props<Item> {
  rows: readonly Item[];
  columns: readonly Column<Item>[];
  onRowPress?: (item: Item) => void;
  keyOf?: (item: Item) => string;
}

/** A `DataTable` for a few rows inside a screen that scrolls by itself. */
export function Table<Item>({ rows, columns, onRowPress, keyOf = idOf }: Props<Item>): ReactNode {
  const wide = useIsWide();
  const row = { columns, onPress: onRowPress };
  if (rows.length === 0) return null;
  return (
    <Stack gap={wide ? 0 : 10}>
      {wide && <TableHeadings columns={columns} />}
      {rows.map((item, index) =>
        wide ? (
          <TableRow key={keyOf(item)} {...row} item={item} last={index === rows.length - 1} />
        ) : (
          <RowCard key={keyOf(item)} {...row} item={item} />
        ),
      )}
    </Stack>
  );
}
