import { OfferTable } from '@/components/adminOffers/OfferTable';
import { RoutingTable } from '@/components/adminRouting/RoutingTable';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useApiQuery } from '@/hooks/useApiQuery';
import { BidTable } from './BidTable';
import { CampaignTerms } from './CampaignTerms';

const TABS = [
  { value: 'terms', label: 'Terms' },
  { value: 'offers', label: 'Offers' },
  { value: 'bids', label: 'Bids' },
  { value: 'routing', label: 'Routing' },
];

export function AdminCampaignScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const [tab, setTab] = useState('terms');
  const query = useApiQuery('getAdminCampaign', { params: { id } });

  return (
    <Screen
      back
      title={query.data?.name ?? 'Campaign'}
      subtitle={query.data?.vertical}
      scroll={tab === 'terms'}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <QueryState query={query}>
        {(campaign) => (
          <>
            {tab === 'terms' && <CampaignTerms campaign={campaign} />}
            {tab === 'offers' && <OfferTable campaign={campaign} />}
            {tab === 'bids' && <BidTable campaign={campaign} />}
            {tab === 'routing' && <RoutingTable campaignId={id} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
