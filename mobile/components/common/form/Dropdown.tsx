import { Picker } from '@react-native-picker/picker';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '@/constants/theme';
import type { Option } from '../Chip';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { fieldStyles } from './fieldStyles';
import { Opener } from './Opener';

export interface DropdownProps<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | '' | null | undefined;
  onChange: (value: Value) => void;
  placeholder?: string;
  invalid?: boolean;
}

/** The platform's own picker, behind a box that looks like every other field. */
export function Dropdown<Value extends string>(props: DropdownProps<Value>): ReactNode {
  const { label, options, value, onChange, placeholder = 'Choose…', invalid } = props;
  const [active, setActive] = useState(false);
  const chosen = options.find((option) => option.value === (value ?? ''));
  const shown = chosen?.label ?? placeholder;
  const wheel = Platform.OS === 'ios';

  const picker = (
    <Picker
      aria-label={label}
      testID={label}
      prompt={label}
      selectedValue={chosen?.value ?? ''}
      onValueChange={(next) => onChange(next as Value)}
      onFocus={() => setActive(true)}
      onBlur={() => setActive(false)}
      itemStyle={styles.wheelItem}
      style={!wheel && styles.cover}
    >
      {!chosen && <Picker.Item label={placeholder} value="" />}
      {options.map((option) => (
        <Picker.Item key={option.value} label={option.label} value={option.value} />
      ))}
    </Picker>
  );
  // iOS draws a tall wheel, which unfolds under the box. Elsewhere the picker is a menu.
  if (wheel) {
    return (
      <>
        <Opener
          {...{ label, shown, invalid }}
          icon="chevron-down"
          open={active}
          onToggle={setActive}
        />
        {active && picker}
      </>
    );
  }
  return (
    <View
      style={[
        fieldStyles.box,
        styles.box,
        invalid && fieldStyles.invalid,
        active && fieldStyles.focused,
      ]}
    >
      <Text aria-hidden grow numberOfLines={1} style={fieldStyles.text}>
        {shown}
      </Text>
      <Icon name="chevron-down" size={18} />
      {picker}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: 'row', alignItems: 'center', paddingRight: 12 },
  cover: {
    ...StyleSheet.absoluteFillObject,
    width: '100%',
    height: '100%',
    opacity: 0,
    fontSize: 16,
  },
  wheelItem: { color: colors.ink, fontSize: 17 },
});
