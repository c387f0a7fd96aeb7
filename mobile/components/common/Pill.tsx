import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints, type Tone } from '@/constants/theme';
import { Row } from './Row';
import { Text } from './Text';

interface Props {
  label: string;
  tone: Tone;
  dot?: boolean;
}

export function Pill({ label, tone, dot }: Props): ReactNode {
  return (
    <Row>
      <Row gap={5} style={[styles.pill, { backgroundColor: tints[tone].fill }]}>
        {dot && <View style={[styles.dot, { backgroundColor: tints[tone].text }]} />}
        <Text variant="caption" weight="semibold" color={tone}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.pill },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
