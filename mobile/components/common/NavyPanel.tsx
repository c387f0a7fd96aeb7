import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { colors, navyGradient } from '@/constants/theme';

export function NavyPanel({ style, children }: Pick<ViewProps, 'style' | 'children'>): ReactNode {
  return (
    <LinearGradient
      colors={navyGradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[{ backgroundColor: colors.navy }, style]}
    >
      {children}
    </LinearGradient>
  );
}
