import { createContext, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';

const REVEAL_MARGIN = 16;

/** Scrolls the nearest `ScrollArea` to one of its descendants. */
export const RevealContext = createContext<(target: View) => void>(() => undefined);

export function ScrollArea(props: ScrollViewProps): ReactNode {
  const { children, contentContainerStyle, ...scrollView } = props;
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  function reveal(target: View): void {
    if (!content.current) return;
    target.measureLayout(content.current, (_, top) =>
      scroller.current?.scrollTo({ y: Math.max(0, top - REVEAL_MARGIN) }),
    );
  }
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...scrollView}
    >
      <View ref={content} collapsable={false} style={contentContainerStyle}>
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
