import type { Call } from '@ppc/core/contract/calls';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { openCall } from '@/components/calls/openCall';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { DisputeCard } from '@/components/disputes/DisputeCard';
import { RecordingPlayer } from '@/components/recordings/RecordingPlayer';
import { useCall } from '@/hooks/useCall';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { CallFacts } from './CallFacts';
import { CallTimeline } from './CallTimeline';
import { ChargeHero } from './ChargeHero';

export function CallDetailScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useCall(id);
  const { dayAndTime } = useFormat();
  return (
    <Screen back title="Call detail" subtitle={query.data && dayAndTime(query.data.startedAt)}>
      <QueryState query={query}>{(call) => <CallDetail call={call} />}</QueryState>
    </Screen>
  );
}

function CallDetail({ call }: { call: Call }): ReactNode {
  const mayListen = useCan('recordings.read');
  const { repeatOfCallId } = call;
  return (
    <Columns>
      <Stack>
        <ChargeHero call={call} />
        {repeatOfCallId && (
          <Banner
            tone="amber"
            icon="repeat"
            title="Repeat caller"
            message="You paid for this caller in the 30 days before."
            action={{
              label: 'See call',
              worksOffline: true,
              onPress: () => openCall(repeatOfCallId),
            }}
          />
        )}
        {mayListen && call.state === 'completed' && (
          <Card title="Recording">
            <RecordingPlayer {...call} callId={call.id} hasRecording={call.recordingKey !== null} />
          </Card>
        )}
        <DisputeCard call={call} />
      </Stack>
      <Stack>
        <CallFacts call={call} />
        <CallTimeline call={call} />
      </Stack>
    </Columns>
  );
}
