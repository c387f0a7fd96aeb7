import { DisputeQueue } from '@/components/disputes/DisputeQueue';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatZone } from '@/lib/dates';
import { CallFinder } from './CallFinder';
import { MarketCallTable } from './MarketCallTable';

export function QualityScreen(): ReactNode {
  const { timeZone } = useWorkspace();
  const [tab, setTab] = useState('flagged');
  const { data: waiting } = useApiQuery('getAdminQueues', {});
  const tabs = [
    { value: 'flagged', label: 'Flagged', count: waiting?.flaggedCalls },
    { value: 'disputes', label: 'Disputes', count: waiting?.disputes },
    { value: 'all', label: 'All calls' },
  ];

  return (
    <Screen
      title="Quality & disputes"
      subtitle={`${formatZone(timeZone)} time`}
      scroll={false}
      top={<UnderlineTabs tabs={tabs} value={tab} onChange={setTab} />}
    >
      {tab === 'flagged' && (
        <MarketCallTable
          filter={{ only: 'flagged' }}
          empty={{
            icon: 'flag-outline',
            title: 'No flagged calls',
            hint: 'Lost and stuck calls are flagged by themselves. Flag any other from All calls.',
          }}
        />
      )}
      {tab === 'disputes' && <DisputeQueue />}
      {tab === 'all' && <CallFinder />}
    </Screen>
  );
}
