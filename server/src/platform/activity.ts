import { newId } from '../db/ids';
import type { Db } from '../db/tables';
import type { Clock } from './clock';

/** Who is acting, and when. */
export interface Actor {
  actorUserId: string;
  atMs: number;
}

export function actorOf({ userId }: { userId: string }, clock: Clock): Actor {
  return { actorUserId: userId, atMs: clock.nowMs() };
}

export interface Activity extends Actor {
  /** The workspace that was acted on. */
  workspaceId: string;
  /** A finished sentence, such as "Confirmed a funding of 200.00". */
  summary: string;
}

/** Records an admin's or partner's action on money or access, in the transaction that takes it. */
export async function recordActivity(trx: Db, activity: Activity): Promise<void> {
  await trx
    .insertInto('activities')
    .values({ id: newId(), ...activity })
    .execute();
}
