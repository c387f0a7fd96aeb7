import type { Role } from '@ppc/core/access/workspaces';
import type { TeamMember } from '@ppc/core/contract/team';
import type { Context } from '../../context';
import type { Member } from '../../handler';
import { notFound } from '../../refusal';
import { changeMembership } from '../team/change';
import { acting } from './acting';

export function changeAnyMembership(
  ctx: Context,
  actor: Member,
  membershipId: string,
  role: Role | null,
): Promise<TeamMember> {
  return acting(ctx, actor, async (trx, record) => {
    const { workspaceId, ...before } = await trx
      .selectFrom('memberships')
      .select(['workspaceId', 'role', 'status'])
      .where('id', '=', membershipId)
      .executeTakeFirstOrThrow(notFound);
    const nowMs = ctx.clock.nowMs();
    const member = await changeMembership(trx, { actor, workspaceId, membershipId, role, nowMs });
    const who = before.status === 'invited' ? `the invitation of ${member.email}` : member.email;
    if (role !== before.role) {
      await record(
        workspaceId,
        role ? `Changed ${who} from ${before.role} to ${role}` : `Removed ${who}`,
      );
    }
    return member;
  });
}
