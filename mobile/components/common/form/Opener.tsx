import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { IconName } from '@/constants/theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { fieldStyles } from './fieldStyles';

interface Props {
  label: string;
  shown: string;
  icon: IconName;
  open: boolean;
  onToggle: (open: boolean) => void;
  invalid?: boolean;
}

/** A field's box that opens a native picker. */
export function Opener({ label, shown, icon, open, onToggle, invalid }: Props): ReactNode {
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={shown}
      aria-expanded={open}
      onPress={() => onToggle(!open)}
      style={[
        fieldStyles.box,
        styles.box,
        invalid && fieldStyles.invalid,
        open && fieldStyles.focused,
      ]}
    >
      <Text grow numberOfLines={1} style={fieldStyles.text}>
        {shown}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
});
