import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colorOf, colors, radii, space, tints } from '@/constants/theme';
import type { ColorName, IconName } from '@/constants/theme';
import { useOnline } from '@/hooks/useOnline';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
  pending?: boolean;
  disabled?: boolean;
  /** Most buttons change something on the server, so the rest have to say so. */
  worksOffline?: boolean;
}

interface Props extends Action {
  variant?: keyof typeof LOOKS;
  small?: boolean;
  icon?: IconName;
  grow?: boolean;
  accessibilityLabel?: string;
}

const LOOKS = {
  primary: { fill: colors.accent, edge: colors.accent, text: 'navy' },
  outline: { fill: colors.white, edge: colors.primary, text: 'primary' },
  quiet: { fill: colors.white, edge: colors.border, text: 'body' },
  grey: { fill: tints.grey.fill, edge: tints.grey.fill, text: 'body' },
  danger: { fill: tints.red.fill, edge: tints.red.text, text: 'red' },
  link: { fill: 'transparent', edge: 'transparent', text: 'orange' },
} satisfies Record<string, { fill: string; edge: string; text: ColorName }>;

export function Button(props: Props): ReactNode {
  const { label, onPress, variant = 'primary', icon, pending, grow } = props;
  const online = useOnline();
  const { fill, edge, text } = LOOKS[variant];
  const small = props.small ?? variant === 'link';
  return (
    <Touchable
      aria-label={props.accessibilityLabel ?? label}
      aria-busy={pending}
      disabled={props.disabled || pending || !(online || props.worksOffline)}
      onPress={() => onPress()}
      style={[styles.target, grow && styles.grow]}
    >
      <View
        style={[styles.face, small && styles.small, { backgroundColor: fill, borderColor: edge }]}
      >
        {pending && <ActivityIndicator aria-hidden size="small" color={colorOf(text)} />}
        {icon && !pending && <Icon name={icon} size={small ? 16 : 18} color={text} />}
        <Text variant={small ? 'label' : 'title'} color={text} align="center">
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, minWidth: space.target, justifyContent: 'center' },
  grow: { flex: 1 },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 48,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderWidth: 1,
    borderRadius: radii.button,
  },
  small: { minHeight: 36, borderRadius: radii.control },
});
