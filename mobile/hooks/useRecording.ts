import { useEffect, useState } from 'react';
import type { AudioTrack, Playback } from '@/lib/audio';
import {
  openRecording,
  type RecordingEndpoint,
  type RecordingTrouble,
} from '@/services/recordings';
import { useIsShown } from './useIsShown';

export interface Recording extends Playback {
  /** Null while it opens. */
  track: AudioTrack | null;
  trouble: RecordingTrouble | null;
}

/** Opens the recording with a fresh link, and silences it when its screen is left. */
export function useRecording(endpoint: RecordingEndpoint, callId: string): Recording {
  const [track, onReady] = useState<AudioTrack | null>(null);
  const [trouble, onTrouble] = useState<RecordingTrouble | null>(null);
  const [playback, onProgress] = useState<Playback>({
    isPlaying: false,
    positionMs: 0,
    durationMs: null,
  });
  useEffect(
    () => openRecording(endpoint, callId, { onReady, onProgress, onTrouble }),
    [endpoint, callId],
  );
  const shown = useIsShown();
  useEffect(() => {
    if (!shown) track?.pause();
  }, [shown, track]);
  return { ...playback, track, trouble };
}
