import { useState } from 'react';
import type { ScrollViewProps, ViewProps } from 'react-native';

const AT_TOP_PX = 8;

interface Reading {
  /** The list is scrolled, or under a finger. */
  reading: boolean;
  touchProps: ViewProps;
  onScroll: ScrollViewProps['onScroll'];
  backAtTop: () => void;
}

export function useReading(): Reading {
  const [scrolled, setScrolled] = useState(false);
  const [touched, setTouched] = useState(false);
  const lift = (): void => setTouched(false);
  return {
    reading: scrolled || touched,
    touchProps: { onTouchStart: () => setTouched(true), onTouchEnd: lift, onTouchCancel: lift },
    onScroll: ({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > AT_TOP_PX),
    backAtTop() {
      setScrolled(false);
      lift();
    },
  };
}
