import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { cardShadow, colors, radii, space, tints } from '@/constants/theme';
import { SectionTitle } from './SectionTitle';
import { Touchable } from './Touchable';

interface Props {
  title?: string;
  aside?: ReactNode;
  onPress?: () => void;
  /** What a screen reader calls a card that can be pressed. */
  label?: string;
  highlight?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children?: ReactNode;
}

export function Card(props: Props): ReactNode {
  const { title, aside, onPress, label, highlight, style, testID, children } = props;
  const look = { testID, style: [styles.card, highlight && styles.highlight, style] };
  const content = (
    <>
      {title ? <SectionTitle title={title} aside={aside} /> : null}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...look} aria-label={label} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...look}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 10,
    padding: space.card,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.white,
    boxShadow: cardShadow,
  },
  highlight: { borderColor: `${tints.blue.text}55` },
});
