import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';

interface Props {
  size?: number;
  /** A partner's colour, which fills the disc. */
  brandColor?: string;
}

export function Logo({ size = 36, brandColor }: Props): ReactNode {
  const backgroundColor = brandColor ?? colors.white;
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Ionicons name="call" size={size / 2} color={brandColor ? colors.white : colors.accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 99,
    borderWidth: 2,
    borderColor: colors.white,
  },
});
