import { Audio, type AVPlaybackStatusToSet } from 'expo-av';

export interface Playback {
  isPlaying: boolean;
  positionMs: number;
  /** Null until the player has read the file's header. */
  durationMs: number | null;
}

export interface AudioTrack {
  play(fromMs?: number): void;
  pause(): void;
  seek(positionMs: number): void;
  setSpeed(rate: number): void;
  close(): void;
}

interface AudioListener {
  onProgress(playback: Playback): void;
  onFailure(): void;
}

export async function openAudio(url: string, listener: AudioListener): Promise<AudioTrack> {
  await Audio.setAudioModeAsync({ playsInSilentModeIOS: true });
  const { sound } = await Audio.Sound.createAsync(
    { uri: url },
    { progressUpdateIntervalMillis: 250 },
    (status) => {
      if (status.isLoaded) {
        const { isPlaying, positionMillis, durationMillis } = status;
        const durationMs = Number.isFinite(durationMillis) ? (durationMillis ?? null) : null;
        listener.onProgress({ isPlaying, positionMs: positionMillis, durationMs });
      } else if (status.error !== undefined) {
        listener.onFailure();
      }
    },
    // Streamed by range, not downloaded first.
    false,
  );
  const set = (status: AVPlaybackStatusToSet): void => {
    sound.setStatusAsync(status).catch((error: Error) => {
      // A browser reports a pause that overtakes a play as an AbortError.
      if (error.name !== 'AbortError') listener.onFailure();
    });
  };
  return {
    play: (fromMs) => set({ shouldPlay: true, positionMillis: fromMs }),
    pause: () => set({ shouldPlay: false }),
    seek: (positionMillis) => set({ positionMillis }),
    setSpeed: (rate) => set({ rate, shouldCorrectPitch: true }),
    close: () => void sound.unloadAsync(),
  };
}
