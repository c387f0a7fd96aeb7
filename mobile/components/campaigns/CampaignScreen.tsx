import { summarizeRegions } from '@ppc/core/rules/regions';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { BidEditor } from '@/components/bids/BidEditor';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useBids } from '@/hooks/useBids';
import { useCan } from '@/hooks/useCan';
import { CampaignDetail } from './CampaignDetail';

export function CampaignScreen(): ReactNode {
  const { id, edit } = useLocalSearchParams<{ id: string; edit?: string }>();
  const query = useApiQuery('getCampaign', { params: { id } });
  const bids = useBids(id);
  const mayBid = useCan('bids.write');
  const [editing, setEditing] = useState(mayBid && edit === '1');

  function closeEditor(): void {
    setEditing(false);
    if (edit) router.setParams({ edit: undefined });
  }

  const bid = bids.items?.[0] ?? null;
  // The bid is polled, so its copy of the terms is the fresher one.
  const campaign = query.data && { ...query.data, ...bid?.campaign };
  const both = {
    data: bids.items && campaign,
    error: query.error ?? bids.error,
    dataUpdatedAt: bids.dataUpdatedAt,
    refetch: () => Promise.all([query.refetch(), bids.refetch()]),
  };
  return (
    <Screen
      back
      title={campaign?.name ?? 'Campaign'}
      subtitle={campaign && `${campaign.vertical} · ${summarizeRegions(campaign.geo)}`}
    >
      <QueryState query={both}>
        {(shown) => <CampaignDetail campaign={shown} bid={bid} onEdit={() => setEditing(true)} />}
      </QueryState>
      {editing && both.data && <BidEditor campaign={both.data} bid={bid} onClose={closeEditor} />}
    </Screen>
  );
}
