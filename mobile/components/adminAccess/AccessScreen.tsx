import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useDebounced } from '@/hooks/useDebounced';
import { PeopleList } from './PeopleList';
import { WorkspaceList } from './WorkspaceList';

const TABS = [
  { value: 'workspaces', label: 'Workspaces' },
  { value: 'people', label: 'People' },
] as const;

export function AccessScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('workspaces');
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const List = tab === 'people' ? PeopleList : WorkspaceList;
  return (
    <Screen
      title="Access"
      scroll={false}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      <List
        search={search}
        searchField={<SearchField label={`Search ${tab}`} value={typed} onChange={setTyped} />}
      />
    </Screen>
  );
}
