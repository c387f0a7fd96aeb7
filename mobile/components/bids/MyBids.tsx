import type { OwnBid } from '@ppc/core/contract/bids';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/common/PagedList';
import { useBids } from '@/hooks/useBids';
import { BidCard } from './BidCard';
import { BidEditor } from './BidEditor';

export function MyBids({ onBrowse }: { onBrowse: () => void }): ReactNode {
  const bids = useBids();
  const [editedId, setEditedId] = useState<string | null>(null);
  const edited = bids.items?.find(({ id }) => id === editedId);
  return (
    <>
      <PagedList<OwnBid>
        grid
        query={bids}
        renderItem={(bid) => <BidCard bid={bid} onEdit={() => setEditedId(bid.id)} />}
        empty={{
          icon: 'megaphone-outline',
          title: 'No bids yet',
          hint: 'Choose a campaign and name your price. You pay only for calls that last.',
          action: { label: 'Browse campaigns', onPress: onBrowse, worksOffline: true },
        }}
      />
      {edited && (
        <BidEditor campaign={edited.campaign} bid={edited} onClose={() => setEditedId(null)} />
      )}
    </>
  );
}
