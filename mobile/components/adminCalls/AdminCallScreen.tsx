import { RecordingPlayer } from '@/components/recordings/RecordingPlayer';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { useApiQuery } from '@/hooks/useApiQuery';
import { AttemptCard } from './AttemptCard';
import { CallFacts } from './CallFacts';
import { FLAGS } from './callWords';

export function AdminCallScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getAdminCall', { params: { id } });

  return (
    <Screen back title="Call detail" subtitle={query.data?.campaignName ?? undefined}>
      <QueryState query={query}>
        {(call) => (
          <Columns>
            <Stack>
              {call.qualityFlag && (
                <Banner
                  tone="amber"
                  icon="flag-outline"
                  title="Flagged"
                  message={FLAGS[call.flagReason ?? 'manual']}
                />
              )}
              <CallFacts call={call} />
              <Card title="Recording">
                <RecordingPlayer
                  asAdmin
                  callId={call.id}
                  durationSec={call.durationSec}
                  bufferSec={call.bufferSec}
                  hasRecording={call.recordingKey !== null}
                />
              </Card>
            </Stack>
            <Stack>
              {call.attempts.map((attempt) => (
                <AttemptCard key={attempt.id} attempt={attempt} />
              ))}
            </Stack>
          </Columns>
        )}
      </QueryState>
    </Screen>
  );
}
