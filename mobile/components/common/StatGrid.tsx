import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space, type IconName, type Tone } from '@/constants/theme';
import { useIsWide } from '@/hooks/useIsWide';
import { Card } from './Card';
import type { Figure } from './Figures';
import { IconTile } from './IconTile';
import { Row } from './Row';
import { Text } from './Text';

interface Stat extends Figure {
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
}

export function StatGrid({ stats }: { stats: readonly Stat[] }): ReactNode {
  const style = useIsWide() ? styles.wide : styles.half;
  return (
    <Row wrap gap={space.gap} align="stretch">
      {stats.map(({ icon, tone, label, value, onPress }) => (
        <Card key={label} style={style} onPress={onPress}>
          <Row>
            <IconTile icon={icon} tone={tone} size={32} />
            <Text variant="caption">{label}</Text>
          </Row>
          <Text variant="figure">{value}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1, flexBasis: '40%' },
  wide: { flexGrow: 1, flexBasis: 140 },
});
