import type { Role, WorkspaceKind } from '@ppc/core/access/workspaces';
import type { TeamMember } from '@ppc/core/contract/team';
import { ROLES_OF_KIND, whyIrreplaceable } from '@ppc/core/rules/team';
import type { Db } from '../../db/tables';
import type { Member } from '../../handler';
import { forbidden, invalid, notFound, refused } from '../../refusal';
import { lockWorkspace } from '../workspace/lock';
import { presentMembership, selectTeam } from './members';

export interface MembershipChange {
  actor: Member;
  workspaceId: string;
  membershipId: string;
  /** Null removes the member, or revokes the invitation. */
  role: Role | null;
  nowMs: number;
}

export function demandRoleOf(kind: WorkspaceKind, role: Role): void {
  const roles = ROLES_OF_KIND[kind];
  if (!roles.includes(role)) throw invalid({ role: `Choose ${roles.join(' or ')}.` });
}

/** The guard saw the actor's role before the lock was taken; this keeps it until the commit. */
export async function holdRole(trx: Db, { membershipId, role }: Member): Promise<void> {
  await trx
    .selectFrom('memberships')
    .select('id')
    .where((is) => is.and({ id: membershipId, role, status: 'active' }))
    .forShare()
    .executeTakeFirstOrThrow(() => forbidden('Your role no longer allows this.'));
}

export async function changeMembership(trx: Db, change: MembershipChange): Promise<TeamMember> {
  const { workspaceId, membershipId, role } = change;
  const { kind } = await lockWorkspace(trx, workspaceId);
  const team = await selectTeam(trx, workspaceId, change.nowMs).execute();
  const member = team.find(({ id }) => id === membershipId);
  if (!member) throw notFound();
  if (role === member.role) return presentMembership(member);
  if (role) demandRoleOf(kind, role);
  const objection = whyIrreplaceable(member, team);
  if (objection) throw refused(`last_${member.role}`, objection);
  await holdRole(trx, change.actor);

  // An invitation's new role is the word of whoever changed it, and dies with their role.
  const sender = member.status === 'invited' && { inviterMembershipId: change.actor.membershipId };
  const changes = role ? { role, ...sender } : { status: 'removed' as const };
  await trx.updateTable('memberships').set(changes).where('id', '=', membershipId).execute();
  await trx
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where((is) => is.and({ inviterMembershipId: membershipId, status: 'invited' }))
    .execute();
  return presentMembership({ ...member, ...changes });
}
