import type { Context } from '../../context';
import type { Trx } from '../../db/tables';
import type { Member } from '../../handler';
import { actorOf, recordActivity } from '../../platform/activity';

type Recorder = (workspaceId: string, summary: string) => Promise<void>;

/** Runs an admin's change in one transaction with its record. */
export function acting<Result>(
  { db, clock }: Context,
  admin: Member,
  change: (trx: Trx, record: Recorder) => Promise<Result>,
): Promise<Result> {
  return db
    .transaction()
    .execute((trx) =>
      change(trx, (workspaceId, summary) =>
        recordActivity(trx, { workspaceId, summary, ...actorOf(admin, clock) }),
      ),
    );
}
