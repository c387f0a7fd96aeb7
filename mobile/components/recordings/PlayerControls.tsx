import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, radii, space } from '@/constants/theme';
import type { Recording } from '@/hooks/useRecording';
import { SeekBar } from './SeekBar';

interface Props {
  recording: Recording;
  durationSec: number;
  bufferSec: number;
}

const FASTEST = 2;
const SPEED_STEP = 0.5;

export function PlayerControls({ recording, durationSec, bufferSec }: Props): ReactNode {
  const { track, isPlaying, positionMs } = recording;
  const [speed, setSpeed] = useState(1);
  const lengthMs = recording.durationMs ?? durationSec * 1000;
  const hasEnded = positionMs > 0 && positionMs >= lengthMs;

  function speedUp(): void {
    const next = speed < FASTEST ? speed + SPEED_STEP : 1;
    setSpeed(next);
    track?.setSpeed(next);
  }
  return (
    <Row gap={14}>
      <IconButton
        variant="accent"
        color="navy"
        icon={isPlaying ? 'pause' : 'play'}
        label={isPlaying ? 'Pause' : 'Play'}
        disabled={!track}
        onPress={() => (isPlaying ? track?.pause() : track?.play(hasEnded ? 0 : undefined))}
      />
      <SeekBar
        positionMs={positionMs}
        lengthMs={lengthMs}
        markMs={bufferSec * 1000}
        onSeek={(toMs) => track?.seek(toMs)}
      />
      <Touchable
        aria-label={`Speed ${speed}×`}
        disabled={!track}
        onPress={speedUp}
        style={styles.speed}
      >
        <Text variant="label" color="body">
          {speed}×
        </Text>
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  speed: {
    minWidth: 52,
    height: space.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
});
