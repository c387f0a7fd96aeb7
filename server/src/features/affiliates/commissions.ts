import type { Commission, CommissionStatus } from '@ppc/core/contract/affiliates';
import { centsToDecimal } from '@ppc/core/rules/money';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Trx } from '../../db/tables';
import { recordActivity, type Actor } from '../../platform/activity';
import { notFound } from '../../refusal';

const selectCommissions = (db: Db) =>
  db
    .selectFrom('commissions')
    .innerJoin('referrals', 'referrals.id', 'commissions.referralId')
    .innerJoin('workspaces as referred', 'referred.id', 'referrals.workspaceId')
    .innerJoin('workspaces as affiliate', 'affiliate.id', 'referrals.affiliateId')
    .select([
      'commissions.id',
      'referralId',
      'affiliateId',
      'affiliate.name as affiliateName',
      'referred.name as workspaceName',
      'period',
      'baseCents as base',
      'rateBps as rate',
      'amountCents as amount',
      'commissions.status',
      'commissions.createdAtMs as createdAt',
    ]);

export function readCommissions(
  db: Db,
  query: PageQuery & { affiliateId?: string; status?: CommissionStatus },
): Promise<Page<Commission>> {
  let commissions = selectCommissions(db);
  if (query.affiliateId) commissions = commissions.where('affiliateId', '=', query.affiliateId);
  if (query.status) commissions = commissions.where('commissions.status', '=', query.status);
  return readPage(commissions, 'commissions.createdAtMs', query, (commission) => commission);
}

/** Approving again changes nothing. */
export async function approveCommission(trx: Trx, actor: Actor, id: string): Promise<Commission> {
  const approved = await trx
    .updateTable('commissions')
    .set({ status: 'approved' })
    .where((eb) => eb.and({ id, status: 'pending' }))
    .returning('id')
    .executeTakeFirst();
  const commission = await selectCommissions(trx)
    .where('commissions.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  if (approved) {
    const { affiliateId, amount, workspaceName, period } = commission;
    const summary = `Approved a commission of ${centsToDecimal(amount)} for ${workspaceName}, ${period}`;
    await recordActivity(trx, { ...actor, workspaceId: affiliateId, summary });
  }
  return commission;
}
