import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '@/constants/theme';
import { Row } from './Row';
import { Text } from './Text';
import { TextOrNode } from './TextOrNode';
import { Touchable } from './Touchable';

export interface Column<Item> {
  title: string;
  cell: (item: Item) => ReactNode;
  flex?: number;
  right?: boolean;
  /** Its place on a phone's card. The first column is the title; others are detail rows. */
  role?: 'subtitle' | 'badge' | 'actions';
}

export interface RowProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  onPress?: (item: Item) => void;
}

export function TableHeadings<Item>({ columns }: Pick<RowProps<Item>, 'columns'>): ReactNode {
  return (
    <View style={[styles.row, styles.headings]}>
      {columns.map((column, index) => (
        <Cell key={index} column={column}>
          <Text variant="caption" weight="semibold" color="grey">
            {column.role === 'actions' ? '' : column.title}
          </Text>
        </Cell>
      ))}
    </View>
  );
}

export function TableRow<Item>(props: RowProps<Item> & { last: boolean }): ReactNode {
  const { item, columns, onPress, last } = props;
  const cells = columns.map((column, index) => (
    <Cell key={index} column={column}>
      <TextOrNode
        variant="label"
        weight={index === 0 ? 'semibold' : 'regular'}
        align={column.right ? 'right' : 'left'}
      >
        {column.cell(item)}
      </TextOrNode>
    </Cell>
  ));
  const style = [styles.row, last && styles.last];
  if (!onPress) return <View style={style}>{cells}</View>;
  // A button may not hold other buttons, so a row with actions is only a focusable group.
  const role = columns.some((column) => column.role === 'actions') ? 'group' : 'button';
  return (
    <Touchable role={role} style={style} onPress={() => onPress(item)}>
      {cells}
    </Touchable>
  );
}

function Cell<Item>({ column, children }: PropsWithChildren<{ column: Column<Item> }>): ReactNode {
  const right = column.right || column.role === 'actions';
  return (
    <Row wrap style={{ flex: column.flex ?? 1, justifyContent: right ? 'flex-end' : 'flex-start' }}>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 24,
    minHeight: 54,
    paddingHorizontal: 16,
    paddingVertical: 6,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  headings: {
    minHeight: 42,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.field,
  },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
