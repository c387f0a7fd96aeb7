import type {
  Report,
  ReportFigures,
  ReportQuery,
  ReportRow,
} from '@ppc/core/contract/adminReports';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { totalsBetween } from '../../ledger/totals';
import { dayRange } from '../../platform/localTime';

const GROUPS = {
  campaign: { key: 'campaignId', names: 'campaigns', unnamed: 'Corrections' },
  buyer: { key: 'buyerWorkspaceId', names: 'workspaces', unnamed: 'No buyer' },
  publisher: { key: 'publisherWorkspaceId', names: 'workspaces', unnamed: 'No publisher' },
} as const;

function totalOf(rows: ReportRow[]): ReportFigures {
  const sum = (figure: keyof ReportFigures): number =>
    rows.reduce((total, row) => total + row[figure], 0);
  return {
    calls: sum('calls'),
    qualified: sum('qualified'),
    unsold: sum('unsold'),
    revenue: sum('revenue'),
    credits: sum('credits'),
    payouts: sum('payouts'),
    margin: sum('margin'),
  };
}

export async function readReport(db: Db, query: ReportQuery, timeZone: string): Promise<Report> {
  const { fromMs, toMs } = dayRange(query.from, query.to, timeZone);
  const { key, names, unnamed } = GROUPS[query.groupBy];
  const sums = totalsBetween(db, fromMs, toMs)
    .select(({ fn, ref }) => [
      ref(key).as('id'),
      fn.sum<number>('calls').as('calls'),
      fn.sum<number>('qualified').as('qualified'),
      fn.sum<number>('unsold').as('unsold'),
      fn.sum<number>('revenueCents').as('revenue'),
      fn.sum<number>('creditCents').as('credits'),
      fn.sum<number>('payoutCents').as('payouts'),
    ])
    .groupBy(key);
  const rows = await db
    .selectFrom(sums.as('sums'))
    .leftJoin(db.selectFrom(names).select(['id', 'name']).as('named'), 'named.id', 'sums.id')
    .selectAll('sums')
    .select(sql<string>`coalesce(named.name, ${unnamed})`.as('name'))
    .select(sql<number>`revenue - credits - payouts`.as('margin'))
    .orderBy('revenue', 'desc')
    .orderBy('name')
    .execute();
  return { rows, total: totalOf(rows), timeZone };
}
