import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colorOf, colors, type ColorName } from '@/constants/theme';

interface Props {
  value: number;
  max: number;
  label: string;
  tone?: ColorName;
}

export function Meter({ value, max, label, tone = 'primary' }: Props): ReactNode {
  const percent = max > 0 ? Math.min(100, Math.max(0, (value / max) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View style={{ flex: 1, width: `${percent}%`, backgroundColor: colorOf(tone) }} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3, overflow: 'hidden', backgroundColor: colors.border },
});
