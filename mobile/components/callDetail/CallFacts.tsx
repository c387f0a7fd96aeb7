import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { areaOf, callerOf, isInFlight } from '@/lib/calls/outcome';
import { formatDuration } from '@/lib/format';

export function CallFacts({ call }: { call: Call }): ReactNode {
  const { money } = useFormat();
  return (
    <Card title="Details">
      <DetailRow label="Caller" value={callerOf(call)} />
      <DetailRow label="Area" value={areaOf(call)} />
      <DetailRow label="Campaign" value={call.campaignName} />
      <DetailRow label="Destination" value={call.destinationName} />
      {!isInFlight(call) && (
        <DetailRow label="Talk time" value={formatDuration(call.durationSec)} />
      )}
      <DetailRow label="Bid at the time" value={money(call.bidAmount)} />
      <DetailRow label="Buffer at the time" value={`${call.bufferSec} s`} />
      {call.qualityFlag && <DetailRow label="Quality" value="Flagged for an admin to check" />}
      <DetailRow
        label="Call ID"
        value={
          <Text selectable variant="caption" align="right">
            {call.id}
          </Text>
        }
      />
    </Card>
  );
}
