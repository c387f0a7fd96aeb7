import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card';
import { DetailRow } from './DetailRow';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import type { Column, RowProps } from './TableRow';
import { TextOrNode } from './TextOrNode';
import { Touchable } from './Touchable';

/** A table's row as a phone shows it. */
export function RowCard<Item>({ item, columns, onPress }: RowProps<Item>): ReactNode {
  const [first, ...rest] = columns;
  const cells = (role: Column<Item>['role']): { title: string; content: ReactNode }[] =>
    rest
      .filter((column) => column.role === role)
      .map((column) => ({ title: column.title, content: column.cell(item) }))
      .filter(({ content }) => content || content === 0);

  const summary = (
    <Stack gap={6}>
      <Row>
        <Stack grow gap={0}>
          <TextOrNode variant="title">{first?.cell(item)}</TextOrNode>
          {cells('subtitle').map(({ title, content }) => (
            <TextOrNode key={title} variant="caption">
              {content}
            </TextOrNode>
          ))}
        </Stack>
        <Stack gap={2} align="flex-end">
          {cells('badge').map(({ title, content }) => (
            <TextOrNode key={title} variant="title">
              {content}
            </TextOrNode>
          ))}
        </Stack>
        {onPress && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      {cells(undefined).map(({ title, content }) => (
        <DetailRow key={title} label={title} value={content} />
      ))}
    </Stack>
  );
  return (
    <Card>
      {onPress ? (
        <Touchable style={styles.target} onPress={() => onPress(item)}>
          {summary}
        </Touchable>
      ) : (
        summary
      )}
      {cells('actions').map(({ title, content }) => (
        <Row key={title} wrap style={styles.actions}>
          {content}
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  target: { margin: -12, padding: 12 },
  actions: { justifyContent: 'flex-end', marginVertical: -4 },
});
