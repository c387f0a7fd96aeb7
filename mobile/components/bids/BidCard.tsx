import type { OwnBid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { CampaignLink } from '@/components/campaigns/CampaignLink';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { Stack } from '@/components/common/Stack';
import { useBidPause } from '@/hooks/useBids';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { AdviceRow } from './AdviceRow';
import { BidStatusPill } from './BidStatusPill';
import { CapMeter } from './CapMeter';
import { describeTerms } from './describe';
import { useAdvice } from './useAdvice';

export function BidCard({ bid, onEdit }: { bid: OwnBid; onEdit: () => void }): ReactNode {
  const { money } = useFormat();
  const mayBid = useCan('bids.write');
  const { paused, pending, toggle } = useBidPause(bid);
  const advice = useAdvice(bid);
  const { campaign } = bid;
  const pauseLabel = paused ? 'Resume' : 'Pause';
  const editLabel = advice.fix === 'raiseCap' ? 'Raise cap' : 'Edit bid';
  const editLeads = !paused && (!advice.fix || advice.fix === 'raiseCap');

  return (
    <Card style={styles.card}>
      <CampaignLink campaign={campaign} subtitle={describeTerms(bid, money)}>
        <BidStatusPill status={bid.status} />
      </CampaignLink>
      <CapMeter bid={bid} />
      <Stack gap={6}>
        <Divider />
        <AdviceRow advice={advice}>
          <Button
            small
            variant={paused ? 'outline' : 'quiet'}
            label={pauseLabel}
            accessibilityLabel={`${pauseLabel} ${campaign.name}`}
            pending={pending}
            disabled={!mayBid}
            onPress={toggle}
          />
          <Button
            small
            variant={editLeads ? 'outline' : 'quiet'}
            label={editLabel}
            accessibilityLabel={`${editLabel} on ${campaign.name}`}
            disabled={!mayBid || campaign.status === 'archived'}
            onPress={onEdit}
          />
        </AdviceRow>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingTop: 12, paddingBottom: 8 } });
