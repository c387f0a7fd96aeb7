import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';
import { formatDuration } from '@/lib/format';

interface Props {
  positionMs: number;
  lengthMs: number;
  /** Where the buffer ends. */
  markMs: number;
  onSeek: (toMs: number) => void;
}

const STEP_MS = 5000;
const STEPS: Record<string, number> = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };

export function SeekBar({ positionMs, lengthMs, markMs, onSeek }: Props): ReactNode {
  const [width, setWidth] = useState(1);
  const [draggedMs, setDraggedMs] = useState<number | null>(null);
  const within = (ms: number): number => Math.round(Math.min(lengthMs, Math.max(0, ms)));
  const shareOf = (ms: number): `${number}%` => `${(100 * within(ms)) / (lengthMs || 1)}%`;
  const timeAt = (touch: GestureResponderEvent): number =>
    within((touch.nativeEvent.locationX / width) * lengthMs);
  const step = (action: string): void => {
    if (STEPS[action]) onSeek(within(positionMs + STEPS[action] * STEP_MS));
  };
  const shownMs = within(draggedMs ?? positionMs);
  const [shown, length] = [formatDuration(shownMs / 1000), formatDuration(lengthMs / 1000)];
  // React Native's types know of no keyboard, which the web build has.
  const keys = { onKeyDown: ({ key }: { key: string }) => step(key) };

  return (
    <View
      {...keys}
      accessible
      tabIndex={0}
      role="slider"
      aria-label="Position in the recording"
      aria-valuemin={0}
      aria-valuemax={Math.floor(lengthMs / 1000)}
      aria-valuenow={Math.floor(shownMs / 1000)}
      aria-valuetext={`${shown} of ${length}. The buffer ends at ${formatDuration(markMs / 1000)}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderMove={(touch) => setDraggedMs(timeAt(touch))}
      onResponderTerminate={() => setDraggedMs(null)}
      onResponderRelease={(touch) => {
        onSeek(timeAt(touch));
        setDraggedMs(null);
      }}
      style={styles.bar}
    >
      <View style={styles.face}>
        <View style={styles.track}>
          <View style={[styles.played, { width: shareOf(shownMs) }]} />
          {markMs <= lengthMs && (
            <View style={[styles.mark, { left: shareOf(markMs) }]}>
              <Text variant="caption" color="orange" maxFontSizeMultiplier={1}>
                buffer
              </Text>
              <View style={styles.tick} />
            </View>
          )}
          <View style={[styles.thumb, { left: shareOf(shownMs) }]} />
        </View>
        <Row between>
          <Text variant="caption">{shown}</Text>
          <Text variant="caption">{length}</Text>
        </Row>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, cursor: 'pointer', userSelect: 'none' },
  // Touches go to the bar, so that their position is measured from its edge.
  face: { gap: 5, paddingTop: 23, pointerEvents: 'none' },
  track: { height: 6, borderRadius: 3, backgroundColor: colors.border },
  played: { height: 6, borderRadius: 3, backgroundColor: colors.primary },
  mark: { position: 'absolute', bottom: -5, width: 48, marginLeft: -24, alignItems: 'center' },
  tick: { width: 2, height: 16, borderRadius: 1, backgroundColor: colors.accentText },
  thumb: {
    position: 'absolute',
    top: -4,
    width: 14,
    height: 14,
    marginLeft: -7,
    borderRadius: 7,
    backgroundColor: colors.primary,
  },
});
