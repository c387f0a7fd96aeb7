import type { CampaignInsights } from '@ppc/core/contract/campaigns';
import type { Context } from '../../context';
import type { Member } from '../../handler';
import { totalsByRange } from '../../ledger/totals';
import { addDays, dayRange, localTime } from '../../platform/localTime';

const DAYS_SHOWN = 7;

export function readCallsNotReceived(
  { db, clock }: Context,
  workspace: Member['workspace'],
  campaignId: string,
): Promise<CampaignInsights['notReceivedToday']> {
  return db
    .selectFrom('bidSkips')
    .innerJoin('bids', 'bids.id', 'bidSkips.bidId')
    .select(['reason', 'calls'])
    .where('workspaceId', '=', workspace.id)
    .where('campaignId', '=', campaignId)
    .where('day', '=', localTime(clock.nowMs(), workspace.timeZone).day)
    .orderBy('calls', 'desc')
    .orderBy('reason')
    .execute();
}

export async function readLastDays(
  { db, clock }: Context,
  { id, timeZone }: Member['workspace'],
  campaignId: string,
): Promise<CampaignInsights['days']> {
  const today = localTime(clock.nowMs(), timeZone).day;
  const dates = Array.from({ length: DAYS_SHOWN }, (_, n) => addDays(today, n + 1 - DAYS_SHOWN));
  const ranges = dates.map((date) => dayRange(date, date, timeZone));
  const rows = await totalsByRange(db, id, ranges)
    .select(({ fn }) => [
      'rangeIndex',
      fn.sum<number>('calls').as('calls'),
      fn.sum<number>('qualified').as('qualified'),
      fn.sum<number>('spendCents').as('spent'),
    ])
    .where('campaignId', '=', campaignId)
    .groupBy('rangeIndex')
    .execute();
  return dates.map((date, index) => {
    const totals = rows.find(({ rangeIndex }) => rangeIndex === index);
    return { date, calls: 0, qualified: 0, spent: 0, ...totals };
  });
}
