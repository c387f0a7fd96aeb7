import { StyleSheet } from 'react-native';
import { colors, fonts, radii, tints } from '@/constants/theme';

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: 52,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.field,
  },
  focused: { borderColor: colors.accentText, boxShadow: `0 0 0 1px ${colors.accentText}` },
  invalid: { borderColor: tints.red.text },
  // Under 16, Safari on a phone zooms the page when a field takes the focus.
  text: { paddingHorizontal: 12, fontFamily: fonts.regular, fontSize: 16, color: colors.ink },
});
