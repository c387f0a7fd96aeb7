import type { Affiliate, CommissionStatus } from '@ppc/core/contract/affiliates';
import { centsToDecimal } from '@ppc/core/rules/money';
import { sql, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables, Trx } from '../../db/tables';
import { recordActivity, type Actor } from '../../platform/activity';
import { notFound } from '../../refusal';

const DEFAULT_RATE_BPS = 500;

function earned(status: CommissionStatus): RawBuilder<number> {
  return sql<number>`(
    select coalesce(sum(amount_cents), 0)::bigint
    from commissions join referrals on referrals.id = referral_id
    where referrals.affiliate_id = workspaces.id and commissions.status = ${status}
  )`;
}

/** Each affiliate's workspace with its rate and earnings. */
export function selectAffiliates(db: Db): SelectQueryBuilder<Tables, 'workspaces', Affiliate> {
  const rate = sql<number>`coalesce(
    (select rate_bps from affiliate_rates where affiliate_id = workspaces.id), ${DEFAULT_RATE_BPS}
  )`;
  return db
    .selectFrom('workspaces')
    .select(['id', 'name', rate.as('rate')])
    .select([
      earned('pending').as('pending'),
      earned('approved').as('approved'),
      earned('paid').as('paid'),
    ])
    .where('kind', '=', 'affiliate');
}

export function readAffiliate(db: Db, affiliateId: string): Promise<Affiliate> {
  return selectAffiliates(db).where('id', '=', affiliateId).executeTakeFirstOrThrow(notFound);
}

export async function setRate(
  trx: Trx,
  actor: Actor,
  affiliateId: string,
  rateBps: number,
): Promise<Affiliate> {
  const affiliate = await readAffiliate(trx, affiliateId);
  await trx
    .insertInto('affiliateRates')
    .values({ affiliateId, rateBps })
    .onConflict((set) => set.column('affiliateId').doUpdateSet({ rateBps }))
    .execute();
  const summary = `Set the commission rate to ${centsToDecimal(rateBps)}%`;
  await recordActivity(trx, { ...actor, workspaceId: affiliateId, summary });
  return { ...affiliate, rate: rateBps };
}
