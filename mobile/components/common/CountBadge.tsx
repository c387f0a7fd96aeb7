import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import { Text } from './Text';

interface Props {
  count?: number;
  /** Sits on the top right corner of its parent. */
  corner?: boolean;
}

export function CountBadge({ count, corner }: Props): ReactNode {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.badge, corner && styles.corner]}>
      <Text weight="semibold" color="navy" maxFontSizeMultiplier={1} style={styles.count}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, borderRadius: 9, backgroundColor: colors.accent },
  corner: { position: 'absolute', top: -5, right: -5 },
  count: { fontSize: 11, lineHeight: 18, textAlign: 'center' },
});
