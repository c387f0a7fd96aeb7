import { DISPUTE_WINDOW_MS } from '@ppc/core/rules/disputes';
import { sql } from 'kysely';
import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import { localTime } from '../../platform/localTime';
import { readAffiliate } from './accounts';

const BPS_IN_WHOLE = 10_000;

interface ReferredMonth {
  referralId: string;
  affiliateId: string;
  workspaceId: string;
  timeZone: string;
  period: string;
}

/** Gives each finished month of a referred workspace its one commission, however late it runs. */
export async function accrueCommissions(db: Db, nowMs: number): Promise<void> {
  for (const month of await monthsWithoutCommission(db)) {
    const { referralId, period, timeZone } = month;
    if (period >= localTime(nowMs - DISPUTE_WINDOW_MS - 1, timeZone).period) continue;
    const baseCents = await settledBaseCents(db, month);
    if (baseCents === undefined) continue;

    const { rate: rateBps } = await readAffiliate(db, month.affiliateId);
    const amountCents = Math.floor((baseCents * rateBps) / BPS_IN_WHOLE);
    const figures = { baseCents, rateBps, amountCents };
    await db
      .insertInto('commissions')
      .values({
        id: newId(),
        referralId,
        period,
        ...figures,
        status: 'pending',
        createdAtMs: nowMs,
      })
      .onConflict((accrued) => accrued.columns(['referralId', 'period']).doNothing())
      .execute();
  }
}

async function monthsWithoutCommission(db: Db): Promise<ReferredMonth[]> {
  const { rows } = await sql<ReferredMonth>`
    select distinct referrals.id as referral_id, affiliate_id, workspace_id, time_zone, period
    from referrals
    join workspaces on workspaces.id = workspace_id
    join statement_lines as line using (workspace_id)
    where charged_calls > 0 and not exists (
      select from commissions where (referral_id, period) = (referrals.id, line.period))
    order by period`.execute(db);
  return rows;
}

/**
 * The month's charges less the credits on those calls, whenever they were posted. Nothing while
 * one of the calls has an open dispute. One statement, so a decision cannot fall in between.
 */
async function settledBaseCents(
  db: Db,
  { workspaceId, period }: ReferredMonth,
): Promise<number | undefined> {
  const chargePeriod = (table: string) => sql`(
    select period from wallet_entries as charge
    where charge.call_id = ${sql.table(table)}.call_id and charge.type = 'charge')`;
  const { rows } = await sql<{ baseCents: number }>`
    select (
      (select sum(charge_cents) from statement_lines
       where workspace_id = ${workspaceId} and period = ${period})
      - (select coalesce(sum(amount_cents), 0) from wallet_entries as credit
         where workspace_id = ${workspaceId} and type = 'credit'
           and ${chargePeriod('credit')} = ${period})
    )::bigint as base_cents
    where not exists (
      select from disputes
      where workspace_id = ${workspaceId} and status = 'open'
        and ${chargePeriod('disputes')} = ${period})`.execute(db);
  return rows[0]?.baseCents;
}
