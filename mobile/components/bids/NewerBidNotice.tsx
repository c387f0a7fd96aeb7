import type { OwnBid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/lib/format';
import { describeScope, describeTerms } from './describe';

export function NewerBidNotice({ bid, onTake }: { bid: OwnBid; onTake: () => void }): ReactNode {
  const { money } = useFormat();
  const now = [
    describeTerms(bid, money),
    `${countOf(bid.dailyCap, 'call')} a day`,
    bid.geo.length + bid.destinationIds.length > 0 && describeScope(bid),
    bid.status === 'paused' && 'paused',
  ];
  return (
    <Banner
      tone="amber"
      icon="people-outline"
      title={`Now saved: ${now.filter(Boolean).join(' · ')}`}
      message="Your own changes are kept below. Save again to apply them."
      action={{ label: 'Use theirs', onPress: onTake, worksOffline: true }}
    />
  );
}
