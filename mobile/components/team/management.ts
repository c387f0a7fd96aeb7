import type { Workspace } from '@ppc/core/contract/identity';
import { ROLES_OF_KIND } from '@ppc/core/rules/team';
import type { Option } from '@/components/common/Chip';
import { ROLE_LABELS } from '@/constants/accountLabels';

/** Owners and admins manage a team with the same sheets, each through their own endpoints. */
export interface Management {
  workspace: Workspace;
  invite: 'inviteTeamMember' | 'inviteAdminMember';
  change: 'changeTeamRole' | 'changeAdminMembership';
  remove: 'removeTeamMember' | 'removeAdminMembership';
}

export const ROLE_HELP = 'Members use every tool. Owners also manage the team.';

export function roleOptions({ kind }: Workspace): Option[] {
  return ROLES_OF_KIND[kind].map((role) => ({ value: role, label: ROLE_LABELS[role] }));
}
