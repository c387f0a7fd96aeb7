import { useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space, tints } from '@/constants/theme';
import { Row } from '../Row';
import { fieldStyles } from './fieldStyles';

interface Props extends TextInputProps {
  ref?: Ref<TextInput>;
  invalid?: boolean;
  /** For a toolbar or a list's header, outside a form. */
  compact?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function Input(props: Props): ReactNode {
  const { invalid, compact, before, after, style, onFocus, onBlur, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Row
      gap={0}
      style={[
        fieldStyles.box,
        compact && styles.compact,
        invalid && fieldStyles.invalid,
        focused && fieldStyles.focused,
      ]}
    >
      {before && <View style={styles.before}>{before}</View>}
      <TextInput
        placeholderTextColor={compact ? colors.muted : tints.grey.text}
        maxFontSizeMultiplier={1.6}
        aria-invalid={invalid}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[fieldStyles.text, styles.input, input.multiline && styles.multiline, style]}
      />
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: space.target + 2, backgroundColor: colors.white },
  before: { paddingLeft: 12 },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, paddingVertical: 12, textAlignVertical: 'top' },
});
