import type { TeamMember } from '@ppc/core/contract/team';
import {
  sql,
  type Expression,
  type Selectable,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import type { Context } from '../../context';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';

export type MembershipRow = Selectable<Tables['memberships']>;
export type MemberRow = MembershipRow & Pick<TeamMember, 'name' | 'email'>;

/** An active membership, or an invitation that can still be accepted. */
export function isCurrent(nowMs: number): Expression<SqlBool> {
  return sql<SqlBool>`(memberships.status = 'active'
    or (memberships.status = 'invited' and memberships.expires_at_ms > ${nowMs}))`;
}

export function selectTeam(
  db: Db,
  workspaceId: string,
  nowMs: number,
): SelectQueryBuilder<Tables, 'memberships', MemberRow> {
  const ofUser = (column: 'name' | 'email'): Expression<string> =>
    sql`(select ${sql.ref(column)} from users where users.id = memberships.user_id)`;
  return db
    .selectFrom('memberships')
    .selectAll()
    .select(sql<string | null>`${ofUser('name')}`.as('name'))
    .select(sql<string>`coalesce(${ofUser('email')}, invite_email)`.as('email'))
    .where('workspaceId', '=', workspaceId)
    .where(isCurrent(nowMs));
}

export function presentMembership<Row extends MembershipRow>(
  row: Row,
): Row & Pick<TeamMember, 'expiresAt'> {
  return { ...row, expiresAt: row.expiresAtMs };
}

export function readTeam(
  ctx: Context,
  workspaceId: string,
  query: PageQuery,
): Promise<Page<TeamMember>> {
  const team = selectTeam(ctx.db, workspaceId, ctx.clock.nowMs());
  return readPage(team, 'memberships.createdAtMs', query, presentMembership);
}
