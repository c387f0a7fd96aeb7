import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colorOf, colors, fonts, type ColorName } from '@/constants/theme';

interface Props extends TextProps {
  variant?: keyof typeof variants;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: 'left' | 'center' | 'right';
  grow?: boolean;
}

export function Text(props: Props): ReactNode {
  const { variant = 'body', color, weight, align, grow, style, ...native } = props;
  return (
    <NativeText
      maxFontSizeMultiplier={1.6}
      {...native}
      style={[
        styles.base,
        variants[variant],
        color && { color: colorOf(color) },
        weight && { fontFamily: fonts[weight] },
        align && { textAlign: align },
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  base: { flexShrink: 1, includeFontPadding: false },
  grow: { flex: 1 },
});

const variants = StyleSheet.create({
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 18, color: colors.muted },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 21, color: colors.body },
  label: { fontFamily: fonts.semibold, fontSize: 13, lineHeight: 20, color: colors.ink },
  title: { fontFamily: fonts.semibold, fontSize: 15, lineHeight: 22, color: colors.ink },
  heading: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 24, color: colors.ink },
  figure: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26, color: colors.primary },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 38, color: colors.ink },
});
