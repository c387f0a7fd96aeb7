import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import type { WorkspaceRow } from './create';

/** Changes to a workspace's team or status take turns under this lock. Take a wallet's first. */
export function lockWorkspace(trx: Db, id: string): Promise<WorkspaceRow> {
  return trx
    .selectFrom('workspaces')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}
