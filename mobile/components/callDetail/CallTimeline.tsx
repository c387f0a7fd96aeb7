import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { colors, tints } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { timelineOf } from '@/lib/calls/timeline';

export function CallTimeline({ call }: { call: Call }): ReactNode {
  const { timeWithSeconds, dateTime, localDate } = useFormat();
  const moments = timelineOf(call);
  const callDate = localDate(call.startedAt);
  return (
    <Card title="Timeline">
      <View role="list">
        {moments.map(({ label, tone, atMs }, index) => (
          <Row key={label} role="listitem" gap={10} align="stretch">
            <View style={styles.rail}>
              <View style={[styles.line, index === 0 && styles.none]} />
              <View style={[styles.dot, { backgroundColor: tints[tone].text }]} />
              <View style={[styles.line, index === moments.length - 1 && styles.none]} />
            </View>
            <Row grow style={styles.entry}>
              <Text grow variant="label" weight="medium">
                {label}
              </Text>
              <Text variant="caption">
                {localDate(atMs) === callDate ? timeWithSeconds(atMs) : dateTime(atMs)}
              </Text>
            </Row>
          </Row>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  rail: { alignItems: 'center' },
  line: { flex: 1, width: 2, backgroundColor: colors.border },
  none: { opacity: 0 },
  dot: { width: 10, height: 10, borderRadius: 5 },
  entry: { paddingVertical: 6 },
});
