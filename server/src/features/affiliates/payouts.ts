import type { Payout } from '@ppc/core/contract/affiliates';
import { centsToDecimal } from '@ppc/core/rules/money';
import { newId } from '../../db/ids';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Trx } from '../../db/tables';
import { recordActivity, type Actor } from '../../platform/activity';
import { invalid } from '../../refusal';
import { readAffiliate } from './accounts';

const selectPayouts = (db: Db) =>
  db
    .selectFrom('payouts')
    .innerJoin('referralCodes', 'referralCodes.affiliateId', 'payouts.affiliateId')
    .innerJoin('workspaces', 'workspaces.id', 'payouts.affiliateId')
    .select([
      'payouts.id',
      'affiliateUserId',
      'workspaces.name as affiliateName',
      'amountCents as amount',
      'paidAtMs as paidAt',
    ]);

export function readPayouts(
  db: Db,
  query: PageQuery & { affiliateId?: string },
): Promise<Page<Payout>> {
  let payouts = selectPayouts(db);
  if (query.affiliateId) payouts = payouts.where('payouts.affiliateId', '=', query.affiliateId);
  return readPage(payouts, 'payouts.paidAtMs', query, (payout) => payout);
}

/** Marks every approved commission paid. The amount must match, so a retry records nothing. */
export async function recordPayout(
  trx: Trx,
  actor: Actor,
  affiliateId: string,
  amountCents: number,
): Promise<Payout> {
  await readAffiliate(trx, affiliateId);
  const approved = await trx
    .selectFrom('commissions')
    .innerJoin('referrals', 'referrals.id', 'commissions.referralId')
    .select(['commissions.id', 'amountCents'])
    .where((eb) => eb.and({ affiliateId, status: 'approved' }))
    .orderBy('commissions.id')
    .forUpdate('commissions')
    .execute();
  const owedCents = approved.reduce((sum, commission) => sum + commission.amountCents, 0);
  if (owedCents !== amountCents) {
    throw invalid({ amount: `The approved commissions come to ${centsToDecimal(owedCents)}.` });
  }

  const id = newId();
  const commissionIds = approved.map((commission) => commission.id);
  await trx
    .insertInto('payouts')
    .values({ id, affiliateId, amountCents, paidAtMs: actor.atMs })
    .execute();
  await trx
    .updateTable('commissions')
    .set({ status: 'paid', payoutId: id })
    .where('id', 'in', commissionIds)
    .execute();
  const summary = `Recorded a payout of ${centsToDecimal(amountCents)}`;
  await recordActivity(trx, { ...actor, workspaceId: affiliateId, summary });
  return selectPayouts(trx).where('payouts.id', '=', id).executeTakeFirstOrThrow();
}
