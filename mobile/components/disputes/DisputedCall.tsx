import type { QueuedDispute } from '@ppc/core/contract/disputes';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { useFormat } from '@/hooks/useFormat';
import { areaOf } from '@/lib/calls/outcome';
import { formatDuration } from '@/lib/format';
import { DisputeStory } from './DisputeStory';

export function DisputedCall({ dispute }: { dispute: QueuedDispute }): ReactNode {
  const { money, dayAndTime } = useFormat();
  const { call } = dispute;
  return (
    <Stack gap={8}>
      <ListRow
        icon="flag-outline"
        tone="amber"
        title={dispute.workspaceName}
        subtitle={call.campaignName}
        value={money(call.charge)}
      />
      <DetailRow label="Call" value={`${areaOf(call)} · ${dayAndTime(call.startedAt)}`} />
      <DetailRow
        label="Talk time"
        value={`${formatDuration(call.durationSec)}, buffer ${call.bufferSec} s`}
      />
      <Divider />
      <DisputeStory dispute={dispute} />
    </Stack>
  );
}
