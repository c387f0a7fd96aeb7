import type { ReactNode } from 'react';
import { View, type FlexAlignType, type ViewProps } from 'react-native';
import { space } from '@/constants/theme';

interface Props extends ViewProps {
  gap?: number;
  align?: FlexAlignType;
  grow?: boolean;
}

export function Stack({ gap = space.gap, align, grow, style, ...view }: Props): ReactNode {
  return <View {...view} style={[{ gap, alignItems: align }, grow && { flex: 1 }, style]} />;
}
