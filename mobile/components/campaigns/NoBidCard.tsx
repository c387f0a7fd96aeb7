import type { Campaign } from '@ppc/core/contract/campaigns';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Text } from '@/components/common/Text';
import { useCan } from '@/hooks/useCan';

export function NoBidCard({
  campaign,
  onBid,
}: {
  campaign: Campaign;
  onBid: () => void;
}): ReactNode {
  const mayBid = useCan('bids.write');
  const isOpen = campaign.status === 'active';
  const invitation = mayBid
    ? 'Name your price and a daily cap. Calls go to the best bid that can take them.'
    : 'You can bid once your workspace is approved.';
  return (
    <Card title="Your bid">
      <Text variant="caption">{isOpen ? invitation : 'This campaign is not taking bids.'}</Text>
      <Button label="Place a bid" disabled={!mayBid || !isOpen} onPress={onBid} />
    </Card>
  );
}
