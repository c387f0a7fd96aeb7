import type { Workspace } from '@ppc/core/contract/identity';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Columns } from '@/components/common/Columns';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { MemberList } from '@/components/team/MemberList';
import { KIND_LABELS, WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { ActivityList } from './ActivityList';
import { ServicesCard } from './ServicesCard';
import { StandingCard } from './StandingCard';

const TABS = [
  { value: 'members', label: 'Members' },
  { value: 'standing', label: 'Status & services' },
  { value: 'activity', label: 'Activity' },
] as const;

const ANY_TEAM = {
  invite: 'inviteAdminMember',
  change: 'changeAdminMembership',
  remove: 'removeAdminMembership',
} as const;

export function AdminWorkspaceScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery('getAdminWorkspace', { params: { id } });
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('members');
  const { data } = query;
  return (
    <Screen
      back
      title={data?.name ?? 'Workspace'}
      subtitle={data && `${KIND_LABELS[data.kind]} · ${WORKSPACE_STATUS_PILLS[data.status].label}`}
      scroll={tab === 'standing'}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'members' && <Members id={id} workspace={data} />}
      {tab === 'activity' && <ActivityList workspaceId={id} />}
      {tab === 'standing' && (
        <QueryState query={query}>
          {(workspace) => (
            <Columns>
              <StandingCard workspace={workspace} />
              <ServicesCard workspace={workspace} />
            </Columns>
          )}
        </QueryState>
      )}
    </Screen>
  );
}

function Members({ id, workspace }: { id: string; workspace?: Workspace }): ReactNode {
  const query = usePagedQuery('listAdminTeam', { params: { id } });
  return <MemberList query={query} management={workspace && { workspace, ...ANY_TEAM }} />;
}
