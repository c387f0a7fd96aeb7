import type { ReviewedApplication } from '@ppc/core/contract/adminApplications';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { presentApplication } from '../applications/present';

function selectApplications(db: Db) {
  return db
    .selectFrom('applications')
    .innerJoin('workspaces', 'workspaces.id', 'applications.workspaceId')
    .selectAll('applications')
    .select(['workspaces.kind', 'workspaces.country'])
    .select((eb) =>
      eb
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select('users.email')
        .whereRef('memberships.workspaceId', '=', 'workspaces.id')
        .where('memberships.role', '=', 'owner')
        .where('memberships.status', '=', 'active')
        .orderBy('memberships.createdAtMs')
        .limit(1)
        .as('ownerEmail'),
    );
}

export function listApplications(
  db: Db,
  query: PageQuery & { decision?: ReviewedApplication['decision'] },
): Promise<Page<ReviewedApplication>> {
  let applications = selectApplications(db);
  if (query.decision) applications = applications.where('decision', '=', query.decision);
  return readPage(applications, 'applications.submittedAtMs', query, (row) => ({
    ...row,
    ...presentApplication(row),
  }));
}

export async function readApplication(db: Db, id: string): Promise<ReviewedApplication> {
  const row = await selectApplications(db)
    .where('applications.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { ...row, ...presentApplication(row) };
}
