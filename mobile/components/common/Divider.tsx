import type { ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/constants/theme';

export function Divider({ onNavy }: { onNavy?: boolean }): ReactNode {
  return <View style={{ height: 1, backgroundColor: onNavy ? colors.navyVeil : colors.border }} />;
}
