import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { useCan } from '@/hooks/useCan';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { MemberList } from './MemberList';

const OWN_TEAM = {
  invite: 'inviteTeamMember',
  change: 'changeTeamRole',
  remove: 'removeTeamMember',
} as const;

export function TeamScreen(): ReactNode {
  const workspace = useWorkspace();
  const query = usePagedQuery('listTeam', {});
  const canManage = useCan('team.manage');
  return (
    <Screen title="Team" scroll={false}>
      <MemberList query={query} management={canManage ? { workspace, ...OWN_TEAM } : undefined} />
    </Screen>
  );
}
