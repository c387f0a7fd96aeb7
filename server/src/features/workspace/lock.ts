import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import type { WorkspaceRow } from './create';

/** Changes to a team take turns under this lock. To update the row, lock the books first. */
export function lockWorkspace(trx: Db, id: string): Promise<WorkspaceRow> {
  return trx
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
