import { SwitchKeyList } from '@/components/adminRouting/SwitchKeyList';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { CampaignTable } from './CampaignTable';

const TABS = [
  { value: 'campaigns', label: 'Campaigns' },
  { value: 'keys', label: 'Switch keys' },
];

export function MarketplaceScreen(): ReactNode {
  const [tab, setTab] = useState('campaigns');
  return (
    <Screen
      title="Campaigns & offers"
      scroll={false}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'campaigns' ? <CampaignTable /> : <SwitchKeyList />}
    </Screen>
  );
}
