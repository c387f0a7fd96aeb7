import type { CSSProperties, ReactNode } from 'react';
import { View } from 'react-native';
import { colors, fonts, radii } from '@/constants/theme';
import { fieldStyles } from './fieldStyles';
import type { MomentProps } from './MomentPicker';

export function MomentPicker(props: MomentProps & { mode: 'date' | 'time' }): ReactNode {
  const { label, value, onChange, invalid, mode } = props;
  return (
    <View style={[fieldStyles.box, invalid && fieldStyles.invalid]}>
      {/* A half-typed value reads as blank. It is not passed on, and is put right on leaving. */}
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        max={mode === 'date' ? '2999-12-31' : undefined}
        ref={(element) => {
          if (element && element !== document.activeElement) element.value = value;
        }}
        onChange={({ target }) => {
          if (mode === 'date' ? target.value >= '1970' : target.value) onChange(target.value);
        }}
        onBlur={({ target }) => (target.value = value)}
        style={input}
      />
    </View>
  );
}

const input: CSSProperties = {
  boxSizing: 'border-box',
  width: '100%',
  height: 50,
  padding: '0 8px 0 12px',
  border: 0,
  borderRadius: radii.control,
  outlineColor: colors.accentText,
  background: 'none',
  color: colors.ink,
  font: `16px ${fonts.regular}`,
};
