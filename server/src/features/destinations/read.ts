import type { Destination } from '@ppc/core/contract/destinations';
import { lineState } from '@ppc/core/rules/blockers';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Context } from '../../context';
import type { Db, Tables } from '../../db/tables';
import type { Member } from '../../handler';
import { localTime } from '../../platform/localTime';
import { readBusyLines } from '../../routing/standings';

export type DestinationRow = Selectable<Tables['destinations']>;

export function destinationsOf(
  db: Db,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'destinations', object> {
  return db
    .selectFrom('destinations')
    .where('workspaceId', '=', workspaceId)
    .where('deletedAtMs', 'is', null);
}

/** Gives a workspace's destinations their state as of now. */
export async function destinationPresenter(
  { db, clock }: Context,
  workspace: Member['workspace'],
): Promise<(row: DestinationRow) => Destination> {
  const busyLines = await readBusyLines(db, workspace.id);
  const now = localTime(clock.nowMs(), workspace.timeZone);
  return (row) => {
    const linesInUse = busyLines.get(row.id) ?? 0;
    const state = workspace.receivingEnabled
      ? lineState(row, now, row.concurrencyCap - linesInUse)
      : 'paused_by_workspace';
    return { ...row, linesInUse, state, createdAt: row.createdAtMs };
  };
}
