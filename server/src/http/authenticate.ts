import { isMfaDue } from '@ppc/core/access/mfa';
import type { Permission } from '@ppc/core/access/permissions';
import { sql } from 'kysely';
import type { Context } from '../context';
import { demand, type Member, type SignedIn } from '../handler';
import { getOrAdd } from '../platform/maps';
import { hashToken } from '../platform/tokens';
import { forbidden, mfaRequired, unauthorized } from '../refusal';

export interface SignIn {
  user: SignedIn;
  memberships: Member[];
}

/** Reads many tokens with one query. The function that it gives refuses a dead one. */
export async function readSignIns(
  { db, clock }: Context,
  tokens: string[],
): Promise<(token: string) => SignIn> {
  const rows = await db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', (join) =>
      join
        .onRef('memberships.userId', '=', 'users.id')
        .on('memberships.status', '=', sql.lit('active')),
    )
    .leftJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .selectAll('workspaces')
    .select(['sessions.id as sessionId', 'sessions.userId', 'email', 'mfaVerifiedAtMs'])
    .select(['tokenHash', 'memberships.id as membershipId', 'role'])
    .where(sql<boolean>`token_hash = any (${tokens.map(hashToken)})`)
    .where('sessions.expiresAtMs', '>', clock.nowMs())
    .execute();

  const byHash = new Map<string, SignIn>();
  for (const { tokenHash, sessionId, userId, email, mfaVerifiedAtMs, ...place } of rows) {
    const user = { sessionId, userId, email, mfaVerifiedAtMs };
    const { memberships } = getOrAdd(byHash, tokenHash, () => ({ user, memberships: [] }));
    const { membershipId, role, ...workspace } = place;
    if (membershipId) memberships.push({ ...user, membershipId, role, workspace } as Member);
  }
  return (token) => {
    const signIn = byHash.get(hashToken(token));
    if (!signIn) throw unauthorized();
    return signIn;
  };
}

export async function authenticate(ctx: Context, token: string | undefined): Promise<SignIn> {
  if (!token) throw unauthorized();
  return (await readSignIns(ctx, [token]))(token);
}

/** The one access check of requests and sockets alike. */
export function authorize(
  { clock }: Context,
  { memberships }: SignIn,
  workspaceId: string | undefined,
  permission: Permission,
): Member {
  const [member, other] = workspaceId
    ? memberships.filter(({ workspace }) => workspace.id === workspaceId.toLowerCase())
    : memberships;
  if (!member) throw forbidden('You are not a member of this workspace.');
  if (other) throw forbidden('Choose a workspace with the X-Workspace-Id header.');
  demand(member, permission);
  if (isMfaDue(member.role, member.mfaVerifiedAtMs, clock.nowMs())) throw mfaRequired();
  return member;
}
