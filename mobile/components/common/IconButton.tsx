import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type ColorName, type IconName } from '@/constants/theme';
import { CountBadge } from './CountBadge';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  count?: number;
  active?: boolean;
  disabled?: boolean;
  variant?: keyof typeof variants;
  color?: ColorName;
  size?: number;
}

export function IconButton(props: Props): ReactNode {
  const { icon, label, onPress, count, active, disabled, variant = 'square' } = props;
  const size = props.size ?? space.target;
  const color = props.color ?? (active || variant === 'navy' ? 'white' : 'primary');
  return (
    <Touchable
      aria-label={count ? `${label}, ${count}` : label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { width: size, height: size }, variants[variant], active && styles.on]}
    >
      <Icon name={icon} size={21} color={color} />
      <CountBadge count={count} corner />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: 99 },
  on: { backgroundColor: colors.primary, borderColor: colors.primary },
});

const variants = StyleSheet.create({
  square: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  navy: { backgroundColor: colors.navyVeil },
  accent: { backgroundColor: colors.accent },
  plain: {},
});
