import type { ListedCampaign } from '@ppc/core/contract/campaigns';
import { useState, type ReactNode } from 'react';
import { BidEditor } from '@/components/bids/BidEditor';
import { ChipGroup } from '@/components/common/ChipGroup';
import { PagedList } from '@/components/common/PagedList';
import { SearchField } from '@/components/common/SearchField';
import { Stack } from '@/components/common/Stack';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { CampaignCard } from './CampaignCard';

interface Props {
  verticals: string[];
  onBidPlaced: () => void;
}

export function AvailableCampaigns({ verticals, onBidPlaced }: Props): ReactNode {
  const [typed, setTyped] = useState('');
  const [vertical, setVertical] = useState('');
  const [bidOn, setBidOn] = useState<ListedCampaign | null>(null);
  const search = useDebounced(typed.trim());
  const query = { withoutBid: 'true', search, vertical };
  const campaigns = usePagedQuery('listCampaigns', { query }, { keepPrevious: true });

  const clear = {
    label: 'Clear filters',
    worksOffline: true,
    onPress() {
      setTyped('');
      setVertical('');
    },
  };
  const filters = (
    <Stack gap={4}>
      <SearchField label="Search campaigns" value={typed} onChange={setTyped} />
      {verticals.length > 1 && (
        <ChipGroup
          label="Vertical"
          options={['', ...verticals].map((value) => ({ value, label: value || 'All' }))}
          value={vertical}
          onChange={setVertical}
        />
      )}
    </Stack>
  );
  return (
    <>
      <PagedList<ListedCampaign>
        grid
        query={campaigns}
        header={filters}
        renderItem={(campaign) => (
          <CampaignCard campaign={campaign} onBid={() => setBidOn(campaign)} />
        )}
        empty={{
          icon: 'search-outline',
          title: 'No campaigns match',
          ...(search || vertical
            ? {
                hint: 'Try other words or another vertical. Those you bid on are under Mine.',
                action: clear,
              }
            : { hint: 'New campaigns appear here as they open. Those you bid on are under Mine.' }),
        }}
      />
      {bidOn && (
        <BidEditor
          campaign={bidOn}
          bid={null}
          onClose={() => setBidOn(null)}
          onSaved={onBidPlaced}
        />
      )}
    </>
  );
}
