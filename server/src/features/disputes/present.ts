import type { Dispute } from '@ppc/core/contract/disputes';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables';

export type DisputeRow = Selectable<Tables['disputes']>;

export function presentDispute(row: DisputeRow): Dispute {
  return { ...row, decidedAt: row.decidedAtMs, createdAt: row.createdAtMs };
}
