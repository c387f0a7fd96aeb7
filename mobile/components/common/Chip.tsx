import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radii, space, type IconName } from '@/constants/theme';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
}

interface Props {
  label: string;
  selected?: boolean;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  onPress: () => void;
}

export function Chip({
  label,
  selected = false,
  icon,
  role = 'button',
  onPress,
}: Props): ReactNode {
  const color = selected ? 'white' : 'body';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <Row gap={4} style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={14} color={color} />}
        <Text variant="caption" weight="semibold" color={color} numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: space.target, maxWidth: '100%', justifyContent: 'center' },
  chip: {
    minHeight: 34,
    minWidth: space.target,
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
});
