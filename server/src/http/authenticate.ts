import { isMfaDue } from '@ppc/core/access/mfa';
import type { Permission } from '@ppc/core/access/permissions';
import type { Context } from '../context';
import { demand, type Member, type SignedIn } from '../handler';
import { hashToken } from '../platform/tokens';
import { forbidden, mfaRequired, unauthorized } from '../refusal';

export async function authenticate(ctx: Context, token: string | undefined): Promise<SignedIn> {
  if (!token) throw unauthorized();
  return ctx.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id as sessionId', 'userId', 'email', 'mfaVerifiedAtMs'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAtMs', '>', ctx.clock.nowMs())
    .executeTakeFirstOrThrow(unauthorized);
}

/** The one access check of requests and sockets alike. */
export async function authorize(
  ctx: Context,
  user: SignedIn,
  workspaceId: string | undefined,
  permission: Permission,
): Promise<Member> {
  const memberships = await ctx.db
    .selectFrom('memberships')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .selectAll('workspaces')
    .select(['memberships.id as membershipId', 'role'])
    .where('userId', '=', user.userId)
    .where('memberships.status', '=', 'active')
    .execute();
  const [chosen, other] = workspaceId
    ? memberships.filter(({ id }) => id === workspaceId.toLowerCase())
    : memberships;
  if (!chosen) throw forbidden('You are not a member of this workspace.');
  if (other) throw forbidden('Choose a workspace with the X-Workspace-Id header.');

  const { membershipId, role, ...workspace } = chosen;
  const member = { ...user, membershipId, role, workspace };
  demand(member, permission);
  if (isMfaDue(role, user.mfaVerifiedAtMs, ctx.clock.nowMs())) throw mfaRequired();
  return member;
}
