import type { MarketCall } from '@ppc/core/contract/adminCalls';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { Row } from '@/components/common/Row';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { isInFlight } from '@/lib/calls/outcome';
import { formatZone } from '@/lib/dates';
import { confirm } from '@/lib/feedback';
import { formatDuration } from '@/lib/format';
import { describeCaller, ENDINGS } from './callWords';
import { SalePill } from './SalePill';

export function CallFacts({ call }: { call: MarketCall }): ReactNode {
  const format = useFormat();
  const params = { id: call.id };
  const flagging = useApiMutation('flagCall');
  const closing = useApiMutation('closeCall', { success: 'Call closed' });

  async function close(): Promise<void> {
    const message =
      "The buyer's line and held funds are released, and it is free unless the switch later reports its end. This does not hang up the phones.";
    if (
      await confirm({
        title: 'Close this call?',
        message,
        confirmLabel: 'Close call',
        danger: true,
      })
    ) {
      closing.mutate({ params });
    }
  }

  return (
    <Card title="Details" aside={<SalePill call={call} />}>
      <DetailRow label="Caller" value={describeCaller(call)} />
      <DetailRow
        label="Started"
        value={`${format.dateTime(call.startedAt)}, ${formatZone(format.timeZone)}`}
      />
      <DetailRow label="Publisher" value={call.publisherName ?? 'None'} />
      <DetailRow label="Buyer" value={call.buyerName ?? 'None'} />
      {call.buyerWorkspaceId && (
        <DetailRow
          label="Talk time"
          value={`${formatDuration(call.durationSec)}, on a ${call.bufferSec} s buffer`}
        />
      )}
      <DetailRow label="Charge" value={format.money(call.charge)} />
      {call.endReason && <DetailRow label="Ending" value={ENDINGS[call.endReason]} />}
      <DetailRow label="Switch's id" value={call.switchCallId} />
      <Divider />
      <Row wrap>
        <Button
          small
          variant="outline"
          icon="flag-outline"
          label={call.qualityFlag ? 'Clear flag' : 'Flag call'}
          pending={flagging.isPending}
          onPress={() => flagging.mutate({ params, body: { qualityFlag: !call.qualityFlag } })}
        />
        {isInFlight(call) && (
          <Button
            small
            variant="quiet"
            label="Close stuck call"
            pending={closing.isPending}
            onPress={close}
          />
        )}
      </Row>
    </Card>
  );
}
