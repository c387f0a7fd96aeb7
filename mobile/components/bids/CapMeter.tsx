import type { OwnBid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { Meter } from '@/components/common/Meter';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { formatCount } from '@/lib/format';

export function CapMeter({ bid }: { bid: OwnBid }): ReactNode {
  const { money } = useFormat();
  const { callsToday, dailyCap, callsInFlight } = bid;
  return (
    <Stack gap={4}>
      <Row between>
        <Text variant="caption">
          <Text variant="caption" weight="semibold" color="ink">
            {formatCount(callsToday)}
          </Text>
          {` of ${formatCount(dailyCap)} today`}
          {callsInFlight > 0 && ` · ${callsInFlight} live`}
        </Text>
        <Text variant="caption" align="right">{`${money(bid.spentToday)} spent`}</Text>
      </Row>
      <Meter
        label="Daily cap used"
        value={callsToday}
        max={dailyCap}
        tone={callsToday >= dailyCap ? 'amber' : 'primary'}
      />
    </Stack>
  );
}
