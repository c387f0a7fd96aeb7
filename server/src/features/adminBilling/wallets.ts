import { BUYER_KINDS } from '@ppc/core/access/workspaces';
import type { AdminWallet } from '@ppc/core/contract/adminBilling';
import { centsToDecimal } from '@ppc/core/rules/money';
import { containing, readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables, Trx } from '../../db/tables';
import { postEntry } from '../../ledger/entries';
import { lockBooks } from '../../ledger/wallets';
import { recordActivity, type Actor } from '../../platform/activity';
import { replayOf } from '../../platform/idempotency';
import { notFound } from '../../refusal';

type Adjustment = Tables['adjustments'];

const selectBuyers = (db: Db) => db.selectFrom('workspaces').where('kind', 'in', BUYER_KINDS);

export function readWallets(
  db: Db,
  query: PageQuery & { search?: string },
): Promise<Page<AdminWallet>> {
  let wallets = selectBuyers(db)
    .leftJoin('wallets', 'wallets.workspaceId', 'workspaces.id')
    .select(['id', 'name', 'balanceCents', 'heldCents']);
  if (query.search) wallets = wallets.where('name', 'ilike', containing(query.search));
  return readPage(wallets, 'workspaces.createdAtMs', query, (row) => ({
    ...row,
    balance: row.balanceCents ?? 0,
    held: row.heldCents ?? 0,
  }));
}

export async function adjustWallet(
  trx: Trx,
  actor: Actor,
  request: Omit<Adjustment, 'createdAtMs'>,
): Promise<Adjustment> {
  const { id, workspaceId, type, amountCents, reason } = request;
  await lockBooks(trx);
  await selectBuyers(trx)
    .select('id')
    .where('id', '=', workspaceId)
    .executeTakeFirstOrThrow(notFound);
  const earlier = await trx
    .selectFrom('adjustments')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier) return replayOf(earlier, request);

  const nowMs = actor.atMs;
  const adjustment = { ...request, createdAtMs: nowMs };
  await postEntry(trx, { workspaceId, type, amountCents, externalRef: id, note: reason, nowMs });
  await trx.insertInto('adjustments').values(adjustment).execute();
  const verb = type === 'refund' ? 'Refunded' : 'Credited';
  const summary = `${verb} ${centsToDecimal(amountCents)}: ${reason}`;
  await recordActivity(trx, { ...actor, workspaceId, summary });
  return adjustment;
}
