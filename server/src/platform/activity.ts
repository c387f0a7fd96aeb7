import { newId } from '../db/ids';
import type { Db } from '../db/tables';

export interface Activity {
  /** The workspace that was acted on. */
  workspaceId: string;
  actorUserId: string;
  /** A finished sentence, such as "Confirmed a funding of 200.00". */
  summary: string;
  atMs: number;
}

/** Records an admin's or partner's action on money or access, in the transaction that takes it. */
export async function recordActivity(trx: Db, activity: Activity): Promise<void> {
  await trx
    .insertInto('activities')
    .values({ id: newId(), ...activity })
    .execute();
}
