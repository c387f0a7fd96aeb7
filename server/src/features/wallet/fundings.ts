import type { Funding, FundingStatus } from '@ppc/core/contract/wallet';
import type { Context } from '../../context';
import type { Db, Tables, Trx } from '../../db/tables';
import { postEntry } from '../../ledger/entries';
import { lockBooks } from '../../ledger/wallets';
import { replayOf, type Attempt } from '../../platform/idempotency';
import { newSpokenCode } from '../../platform/spokenCodes';
import { currentText } from '../adminBilling/texts';

export type FundingRow = Tables['fundings'];

const REFERENCE_LENGTH = 10;

export function presentFunding(row: FundingRow): Omit<Funding, 'instructions'> {
  return {
    ...row,
    amount: row.amountCents,
    received: row.receivedCents,
    createdAt: row.createdAtMs,
  };
}

/** Presents fundings to their buyer, who also needs to know how to pay a pending one. */
export async function buyerPresenter(db: Db): Promise<(row: FundingRow) => Funding> {
  const { body } = await currentText(db, 'bankInstructions');
  return (row) => ({
    ...presentFunding(row),
    instructions: row.status === 'pending' ? body : null,
  });
}

export function findFunding(db: Db, id: string): Promise<FundingRow | undefined> {
  return db.selectFrom('fundings').selectAll().where('id', '=', id).executeTakeFirst();
}

/** The only way out of `pending`. The caller holds the books' lock. */
export async function settleFunding(
  trx: Trx,
  funding: FundingRow,
  outcome: { status: Exclude<FundingStatus, 'pending'>; amountCents: number; nowMs: number },
): Promise<FundingRow> {
  const { status, amountCents, nowMs } = outcome;
  const receivedCents = status === 'confirmed' ? amountCents : null;
  if (receivedCents) {
    const { workspaceId, reference: externalRef } = funding;
    await postEntry(trx, { workspaceId, type: 'funding', amountCents, externalRef, nowMs });
  }
  return trx
    .updateTable('fundings')
    .set({ status, receivedCents })
    .where('id', '=', funding.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function fundWallet(
  { db, payments, clock }: Context,
  workspaceId: string,
  attempt: Attempt,
  { amount: amountCents, card }: { amount: number; card?: string },
): Promise<FundingRow> {
  const earlier = await findFunding(db, attempt.id);
  if (earlier) return replayOf(earlier, attempt);

  // Outside the lock, which would stop routing for as long as the gateway takes.
  const status = await payments.collect({ fundingId: attempt.id, amountCents, card });
  return db.transaction().execute(async (trx) => {
    await lockBooks(trx);
    const simultaneous = await findFunding(trx, attempt.id);
    if (simultaneous) return replayOf(simultaneous, attempt);

    const nowMs = clock.nowMs();
    const funding: FundingRow = {
      ...attempt,
      workspaceId,
      amountCents,
      receivedCents: null,
      status: 'pending',
      reference: newSpokenCode(REFERENCE_LENGTH),
      createdAtMs: nowMs,
    };
    await trx.insertInto('fundings').values(funding).execute();
    if (status === 'pending') return funding;
    return settleFunding(trx, funding, { status, amountCents, nowMs });
  });
}
