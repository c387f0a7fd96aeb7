import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors } from '@/constants/theme';

export function Spinner(): ReactNode {
  return <ActivityIndicator aria-label="Loading" color={colors.primary} style={{ padding: 32 }} />;
}
