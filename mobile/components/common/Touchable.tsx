import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

interface Props extends PressableProps {
  style?: StyleProp<ViewStyle>;
}

/** Shows that it was pressed, and that it cannot be. */
export function Touchable({ style, disabled, ...pressable }: Props): ReactNode {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      {...pressable}
      style={({ pressed }) => [style, pressed && { opacity: 0.65 }, disabled && { opacity: 0.45 }]}
    />
  );
}
