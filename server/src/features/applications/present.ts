import type { Application } from '@ppc/core/contract/applications';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables';

export type ApplicationRow = Selectable<Tables['applications']>;

export function presentApplication(row: ApplicationRow): Application {
  return { ...row, submittedAt: row.submittedAtMs };
}
