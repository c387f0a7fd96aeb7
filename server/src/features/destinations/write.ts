import { MAX_DESTINATIONS, type DestinationInput } from '@ppc/core/contract/destinations';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Member } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { notFound, refused } from '../../refusal';
import { destinationsOf, type DestinationRow } from './read';
import { checkTarget } from './target';

export function createDestination(
  { db, clock, settings }: Context,
  { id: workspaceId, country }: Member['workspace'],
  input: DestinationInput,
): Promise<DestinationRow> {
  return db.transaction().execute(async (trx) => {
    await lockBooks(trx);
    const { count } = await destinationsOf(trx, workspaceId)
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    if (count >= MAX_DESTINATIONS) {
      const message = `A workspace may have ${MAX_DESTINATIONS} destinations. Delete one first.`;
      throw refused('too_many_destinations', message);
    }
    const target = await checkTarget(trx, input.target, { ...settings, country });
    const hours = input.hours ?? null;
    return trx
      .insertInto('destinations')
      .values({ ...input, id: newId(), workspaceId, target, hours, createdAtMs: clock.nowMs() })
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function changeDestination(
  { db, settings }: Context,
  { id: workspaceId, country }: Member['workspace'],
  id: string,
  change: Partial<DestinationInput> & { deletedAtMs?: number },
): Promise<DestinationRow> {
  return db.transaction().execute(async (trx) => {
    await lockBooks(trx);
    let { target } = await destinationsOf(trx, workspaceId)
      .select('target')
      .where('id', '=', id)
      .executeTakeFirstOrThrow(notFound);
    if (change.target) target = await checkTarget(trx, change.target, { ...settings, country });
    return trx
      .updateTable('destinations')
      .set({ ...change, target })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}
