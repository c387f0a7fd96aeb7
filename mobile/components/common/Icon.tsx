import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { colorOf, type ColorName, type IconName } from '@/constants/theme';

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

export function Icon({ name, size = 20, color = 'primary' }: Props): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={colorOf(color)} />;
}
