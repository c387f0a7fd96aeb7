import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, tints, type IconName, type Tone } from '@/constants/theme';
import { Icon } from './Icon';

interface Props {
  icon: IconName;
  tone: Tone;
  size?: number;
  round?: boolean;
}

export function IconTile({ icon, tone, size = 40, round }: Props): ReactNode {
  const borderRadius = round ? size / 2 : radii.control;
  const backgroundColor = tints[tone].fill;
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius, backgroundColor }]}>
      <Icon name={icon} size={Math.round(size / 2)} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({ tile: { alignItems: 'center', justifyContent: 'center' } });
