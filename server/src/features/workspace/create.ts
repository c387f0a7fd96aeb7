import { SERVICES_OF_KIND, type Role } from '@ppc/core/access/workspaces';
import type { Insertable, Selectable } from 'kysely';
import { newId } from '../../db/ids';
import type { Db, Tables } from '../../db/tables';
import { demandCountry } from './places';

export type WorkspaceRow = Selectable<Tables['workspaces']>;

export function createWorkspace(
  trx: Db,
  workspace: Omit<Insertable<Tables['workspaces']>, 'id' | 'enabledServices'>,
): Promise<WorkspaceRow> {
  demandCountry(workspace.country);
  return trx
    .insertInto('workspaces')
    .values({ id: newId(), enabledServices: [...SERVICES_OF_KIND[workspace.kind]], ...workspace })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function addMember(
  trx: Db,
  member: { workspaceId: string; userId: string; role: Role; createdAtMs: number },
): Promise<void> {
  await trx
    .insertInto('memberships')
    .values({ id: newId(), status: 'active', ...member })
    .execute();
}
