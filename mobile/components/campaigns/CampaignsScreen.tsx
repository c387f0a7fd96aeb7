import { useState, type ReactNode } from 'react';
import { MyBids } from '@/components/bids/MyBids';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useApiQuery } from '@/hooks/useApiQuery';
import { AvailableCampaigns } from './AvailableCampaigns';

type Tab = 'available' | 'mine';

export function CampaignsScreen(): ReactNode {
  const counts = useApiQuery('getCampaignCounts', {});
  const [chosen, setChosen] = useState<Tab | null>(null);
  const { mine, available, verticals = [] } = counts.data ?? {};
  // Decided once, so that a teammate's first bid does not switch tabs under an open editor.
  if (!chosen && counts.data) setChosen(mine ? 'mine' : 'available');

  const tabs = [
    { value: 'available', label: 'Available', count: available },
    { value: 'mine', label: 'Mine', count: mine },
  ] as const;
  return (
    <Screen
      title="Campaigns"
      scroll={!chosen}
      top={chosen && <UnderlineTabs<Tab> tabs={tabs} value={chosen} onChange={setChosen} />}
    >
      {!chosen && <QueryState query={counts}>{() => null}</QueryState>}
      {chosen === 'mine' && <MyBids onBrowse={() => setChosen('available')} />}
      {chosen === 'available' && (
        <AvailableCampaigns verticals={verticals} onBidPlaced={() => setChosen('mine')} />
      )}
    </Screen>
  );
}
