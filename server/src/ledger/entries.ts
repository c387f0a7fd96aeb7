import assert from 'node:assert';
import { centsToDecimal } from '@ppc/core/rules/money';
import { sql } from 'kysely';
import type { CallRow } from '../db/schema/calls';
import type { WalletEntryRow } from '../db/schema/ledger';
import type { Trx } from '../db/tables';
import { notFound, refused } from '../refusal';
import { Journal } from './journal';
import { availableCents, lockBooks, readWallet, type Wallet } from './wallets';
import { writeNextRevision } from './write';

export interface Posting {
  workspaceId: string;
  type: 'funding' | 'credit' | 'refund';
  /** Above zero; the type gives the sign. */
  amountCents: number;
  nowMs: number;
  externalRef?: string | null;
  note?: string | null;
  /** The call whose charge a credit returns. */
  call?: CallRow;
}

async function readAccount(trx: Trx, id: string): Promise<{ wallet: Wallet; timeZone: string }> {
  const { timeZone } = await trx
    .selectFrom('workspaces')
    .select('timeZone')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { wallet: await readWallet(trx, id), timeZone };
}

export async function postEntry(trx: Trx, posting: Posting): Promise<WalletEntryRow> {
  const { revision } = await lockBooks(trx);
  const { wallet, timeZone } = await readAccount(trx, posting.workspaceId);
  if (posting.type === 'refund' && posting.amountCents > availableCents(wallet)) {
    const most = centsToDecimal(availableCents(wallet));
    throw refused('insufficient_funds', `At most ${most} is unspent and not held for calls.`);
  }
  const journal = new Journal();
  const entry = journal.post(wallet, { ...posting, timeZone });
  assert(await writeNextRevision(trx, revision, journal.changes()));
  return entry;
}

/** Returns a call's charge, and takes back its payout and margin. The cap slot stays used. */
export async function creditCall(
  trx: Trx,
  { callId, ...details }: { callId: string } & Pick<Posting, 'nowMs' | 'externalRef' | 'note'>,
): Promise<WalletEntryRow> {
  await lockBooks(trx);
  const call = await trx
    .updateTable('calls')
    .set({ version: sql`version + 1` })
    .where('id', '=', callId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  assert(call.buyerWorkspaceId && call.chargeCents > 0, 'Only a charged call can be credited');
  return postEntry(trx, {
    ...details,
    workspaceId: call.buyerWorkspaceId,
    type: 'credit',
    amountCents: call.chargeCents,
    call,
  });
}
