import type { ReactNode } from 'react';
import { StyleSheet, View, type FlexAlignType, type ViewProps } from 'react-native';

interface Props extends ViewProps {
  gap?: number;
  between?: boolean;
  wrap?: boolean;
  align?: FlexAlignType;
  grow?: boolean;
}

export function Row(props: Props): ReactNode {
  const { gap = 8, between, wrap, align = 'center', grow, style, ...view } = props;
  return (
    <View
      {...view}
      style={[
        styles.row,
        { gap, alignItems: align },
        between && styles.between,
        wrap && styles.wrap,
        grow && styles.grow,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  between: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  grow: { flex: 1 },
});
