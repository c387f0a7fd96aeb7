import type { Role } from '@ppc/core/access/workspaces';
import type { teamEndpoints, TeamMember } from '@ppc/core/contract/team';
import type { Context } from '../../context';
import type { Handlers, Member } from '../../handler';
import { countAttempt, LIMITS } from '../auth/limits';
import { acceptInvitation, declineInvitation } from './answer';
import { changeMembership } from './change';
import { invite } from './invite';
import { readTeam } from './members';

function changeOwnTeam(
  ctx: Context,
  actor: Member,
  membershipId: string,
  role: Role | null,
): Promise<TeamMember> {
  const change = {
    actor,
    workspaceId: actor.workspace.id,
    membershipId,
    role,
    nowMs: ctx.clock.nowMs(),
  };
  return ctx.db.transaction().execute((trx) => changeMembership(trx, change));
}

export const teamHandlers: Handlers<typeof teamEndpoints> = {
  listTeam: (ctx, { caller, query }) => readTeam(ctx, caller.workspace.id, query),
  changeTeamRole: (ctx, { caller, params, body }) =>
    changeOwnTeam(ctx, caller, params.id, body.role),
  acceptInvitation: (ctx, { caller, params, body }) =>
    acceptInvitation(ctx, caller, params.id, body.code),
  declineInvitation: (ctx, { caller, params }) => declineInvitation(ctx, caller, params.id),

  async removeTeamMember(ctx, { caller, params }) {
    await changeOwnTeam(ctx, caller, params.id, null);
  },

  async inviteTeamMember(ctx, { caller, body, http }) {
    await countAttempt(ctx, LIMITS.invitationsOfUser(caller.userId));
    const invitation = {
      ...body,
      inviter: caller,
      workspaceId: caller.workspace.id,
      origin: http.origin,
    };
    return ctx.db.transaction().execute((trx) => invite(ctx, trx, invitation));
  },
};
