import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './Row';
import { Text } from './Text';
import { TextOrNode } from './TextOrNode';

export function DetailRow({ label, value }: { label: string; value: ReactNode }): ReactNode {
  return (
    <Row between gap={12}>
      <Text variant="label" weight="regular" color="muted" style={styles.label}>
        {label}
      </Text>
      <TextOrNode variant="label" weight="medium" align="right" style={styles.value}>
        {value}
      </TextOrNode>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: { flexShrink: 0, maxWidth: '62%' },
  value: { minWidth: 0 },
});
