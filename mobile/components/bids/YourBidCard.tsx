import type { OwnBid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { useBidPause } from '@/hooks/useBids';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { AdviceRow } from './AdviceRow';
import { BidStatusPill } from './BidStatusPill';
import { CapMeter } from './CapMeter';
import { describeScope, describeTerms } from './describe';
import { useAdvice } from './useAdvice';

export function YourBidCard({ bid, onEdit }: { bid: OwnBid; onEdit: () => void }): ReactNode {
  const { money } = useFormat();
  const mayBid = useCan('bids.write');
  const { paused, pending, toggle } = useBidPause(bid);
  const isNarrowed = bid.geo.length + bid.destinationIds.length > 0;

  return (
    <Card>
      <Row>
        <Stack grow gap={0}>
          <Text variant="title" role="heading" aria-level={2}>
            Your bid
          </Text>
          <Text variant="caption">{describeTerms(bid, money)}</Text>
          {isNarrowed && <Text variant="caption">{`Only ${describeScope(bid)}`}</Text>}
        </Stack>
        <BidStatusPill status={bid.status} />
        <Toggle label="Bid is on" value={!paused} onChange={toggle} disabled={!mayBid || pending} />
      </Row>
      <CapMeter bid={bid} />
      <AdviceRow advice={useAdvice(bid)} />
      <Button
        label="Edit bid"
        disabled={!mayBid || bid.campaign.status === 'archived'}
        onPress={onEdit}
      />
    </Card>
  );
}
