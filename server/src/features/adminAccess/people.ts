import type { Person } from '@ppc/core/contract/adminAccess';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Context } from '../../context';
import { containing, readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import type { Member } from '../../handler';
import { refused } from '../../refusal';
import { lockUser, presentUser, type UserRow } from '../auth/users';
import { acting } from './acting';

export function findPeople(db: Db, query: PageQuery & { search?: string }): Promise<Page<Person>> {
  const pattern = containing(query.search ?? '');
  const people = db
    .selectFrom('users')
    .selectAll()
    .select((user) =>
      jsonArrayFrom(
        user
          .selectFrom('memberships')
          .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
          .select(['workspaces.id', 'workspaces.name', 'role'])
          .whereRef('userId', '=', 'users.id')
          .where('memberships.status', '=', 'active')
          .orderBy('workspaces.name'),
      ).as('workspaces'),
    )
    .where((is) => is.or([is('name', 'ilike', pattern), is('email', 'ilike', pattern)]));
  return readPage(people, 'users.createdAtMs', query, (row) => ({
    ...presentUser(row),
    workspaces: row.workspaces,
  }));
}

/** Resets one of another person's credentials, and records it on each of their workspaces. */
export function resetCredential<Result>(
  ctx: Context,
  admin: Member,
  { userId, credential }: { userId: string; credential: 'authenticator' | 'password' },
  reset: (trx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  if (userId === admin.userId) {
    throw refused(
      'own_account',
      `Change your own ${credential} in Settings, or ask another admin.`,
    );
  }
  return acting(ctx, admin, async (trx, record) => {
    const user = await lockUser(trx, 'id', userId);
    const theirs = await trx
      .selectFrom('memberships')
      .select('workspaceId')
      .where((is) => is.and({ userId, status: 'active' }))
      .execute();
    for (const id of new Set([admin.workspace.id, ...theirs.map((row) => row.workspaceId)])) {
      await record(id, `Reset the ${credential} of ${user.email}`);
    }
    return reset(trx, user);
  });
}
