import { api } from '@/lib/api';
import { ApiError } from '@/lib/apiError';
import { openAudio, type AudioTrack, type Playback } from '@/lib/audio';

export type RecordingEndpoint = 'getRecording' | 'getAdminRecording';
export type RecordingTrouble = 'missing' | 'expired' | 'failed';

interface RecordingListener {
  onReady(track: AudioTrack): void;
  onProgress(playback: Playback): void;
  onTrouble(trouble: RecordingTrouble): void;
}

/** A player does not say why it failed, so the link itself is asked. */
async function diagnose(url: string): Promise<RecordingTrouble> {
  const reply = await fetch(url, { headers: { Range: 'bytes=0-0' } }).catch(() => null);
  if (reply?.status === 404) return 'missing';
  return reply?.status === 403 ? 'expired' : 'failed';
}

/** Gets a fresh link and opens it. The returned function stops and closes the audio. */
export function openRecording(
  endpoint: RecordingEndpoint,
  callId: string,
  listener: RecordingListener,
): () => void {
  let track: AudioTrack | undefined;
  let closed = false;
  const report = (trouble: RecordingTrouble): void => {
    if (!closed) listener.onTrouble(trouble);
  };

  async function open(): Promise<void> {
    const { url } = await api(endpoint, { params: { id: callId } });
    const onFailure = (): void => void diagnose(url).then(report);
    track = await openAudio(url, { onProgress: listener.onProgress, onFailure }).catch(() => {
      onFailure();
      return undefined;
    });
    if (closed) track?.close();
    else if (track) listener.onReady(track);
  }

  open().catch((error: unknown) =>
    report(error instanceof ApiError && error.status === 404 ? 'missing' : 'failed'),
  );
  return () => {
    closed = true;
    track?.close();
  };
}
