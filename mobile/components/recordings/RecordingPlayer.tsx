import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Text } from '@/components/common/Text';
import { useOnline } from '@/hooks/useOnline';
import { useRecording } from '@/hooks/useRecording';
import { PlayerControls } from './PlayerControls';

interface Props {
  callId: string;
  durationSec: number;
  bufferSec: number;
  hasRecording: boolean;
  /** Plays any workspace's call. */
  asAdmin?: boolean;
}

const NOT_AVAILABLE = 'Recording not available';

export function RecordingPlayer(props: Props): ReactNode {
  const [tries, setTries] = useState(0);
  const online = useOnline();
  if (!props.hasRecording) return <Text color="muted">{NOT_AVAILABLE}</Text>;
  if (!online) return <Text color="muted">The recording needs a connection.</Text>;
  return (
    <Attempt key={`${props.callId} ${tries}`} {...props} onRetry={() => setTries(tries + 1)} />
  );
}

function Attempt({ onRetry, ...call }: Props & { onRetry: () => void }): ReactNode {
  const recording = useRecording(call.asAdmin ? 'getAdminRecording' : 'getRecording', call.callId);
  const retry = { label: 'Retry', onPress: onRetry };
  switch (recording.trouble) {
    case null:
      return <PlayerControls {...call} recording={recording} />;
    case 'missing':
      return <Text color="muted">{NOT_AVAILABLE}</Text>;
    case 'expired':
      return (
        <Banner
          tone="grey"
          icon="time-outline"
          title={NOT_AVAILABLE}
          message="Its link has expired."
          action={retry}
        />
      );
    case 'failed':
      return (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          title="Couldn't load recording, retry"
          action={retry}
        />
      );
  }
}
