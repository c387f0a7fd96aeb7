import type { OwnMembership } from '@ppc/core/contract/identity';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Tables } from '../../db/tables';
import type { SignedIn } from '../../handler';
import { isCurrent, presentMembership, type MembershipRow } from '../team/members';
import { presentWorkspace, selectWorkspaces } from '../workspace/present';

/** The caller's active memberships, and the live invitations to their address. */
export function selectOwnMemberships(
  { db, clock }: Context,
  { userId, email }: SignedIn,
): SelectQueryBuilder<Tables, 'memberships', MembershipRow> {
  return db
    .selectFrom('memberships')
    .selectAll()
    .where(isCurrent(clock.nowMs()))
    .where((is) =>
      is.or([
        is.and({ userId, status: 'active' }),
        is.and({ inviteEmail: email, status: 'invited' }),
      ]),
    );
}

export async function withWorkspaces(
  ctx: Context,
  rows: MembershipRow[],
): Promise<OwnMembership[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.workspaceId);
  const found = await selectWorkspaces(ctx.db).where('workspaces.id', 'in', ids).execute();
  const workspaces = new Map(found.map((row) => [row.id, presentWorkspace(ctx, row)]));
  return rows.flatMap((row) => {
    const workspace = workspaces.get(row.workspaceId);
    return workspace ? { ...presentMembership(row), workspace } : [];
  });
}
