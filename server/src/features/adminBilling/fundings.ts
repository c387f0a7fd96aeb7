import type { AdminFunding } from '@ppc/core/contract/adminBilling';
import type { FundingStatus } from '@ppc/core/contract/wallet';
import { centsToDecimal } from '@ppc/core/rules/money';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Trx } from '../../db/tables';
import { lockBooks } from '../../ledger/wallets';
import { recordActivity, type Actor } from '../../platform/activity';
import { notFound, refused } from '../../refusal';
import { findFunding, presentFunding, settleFunding, type FundingRow } from '../wallet/fundings';

export function readAllFundings(
  db: Db,
  query: PageQuery & { status?: FundingStatus },
): Promise<Page<AdminFunding>> {
  let fundings = db
    .selectFrom('fundings')
    .innerJoin('workspaces', 'workspaces.id', 'fundings.workspaceId')
    .selectAll('fundings')
    .select('workspaces.name as workspaceName');
  if (query.status) fundings = fundings.where('fundings.status', '=', query.status);
  return readPage(fundings, 'fundings.createdAtMs', query, (row) => ({
    ...presentFunding(row),
    workspaceName: row.workspaceName,
  }));
}

/** Repeating a decision gives its result again; contradicting it is refused. */
export async function decideFunding(
  trx: Trx,
  actor: Actor,
  id: string,
  { decision, amount }: { decision: 'confirmed' | 'declined'; amount?: number },
): Promise<FundingRow> {
  await lockBooks(trx);
  const funding = await findFunding(trx, id);
  if (!funding) throw notFound();
  if (funding.status === decision) return funding;
  if (funding.status !== 'pending') {
    throw refused('already_decided', `This funding was already ${funding.status}.`);
  }

  const amountCents = amount ?? funding.amountCents;
  const asked = `${centsToDecimal(funding.amountCents)} (reference ${funding.reference})`;
  const summary =
    decision === 'confirmed'
      ? `Confirmed ${centsToDecimal(amountCents)} for a funding of ${asked}`
      : `Declined a funding of ${asked}`;
  await recordActivity(trx, { ...actor, workspaceId: funding.workspaceId, summary });
  return settleFunding(trx, funding, { status: decision, amountCents, nowMs: actor.atMs });
}
