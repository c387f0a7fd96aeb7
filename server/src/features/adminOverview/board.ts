import type { MarketDay, Overview } from '@ppc/core/contract/adminOverview';
import type { Db } from '../../db/tables';
import { totalsBetween, totalsByRange } from '../../ledger/totals';
import { addDays, dayRange, localTime } from '../../platform/localTime';

const MINUTE_MS = 60_000;
const CHART_DAYS = 7;

export async function readBoard(db: Db, nowMs: number, timeZone: string): Promise<Overview> {
  const today = localTime(nowMs, timeZone).day;
  const { fromMs, toMs } = dayRange(today, today, timeZone);
  const count = db.fn.countAll<number>().as('count');
  const active = db.selectFrom('holds').select(count);
  const recent = db
    .selectFrom('calls')
    .select(count)
    .where('startedAtMs', '>', nowMs - MINUTE_MS);
  const figures = await totalsBetween(db, fromMs, toMs)
    .select(({ fn, lit }) => [
      active.$asScalar().as('activeCalls'),
      recent.$asScalar().as('callsPerMinute'),
      fn.coalesce(fn.sum<number>('revenueCents'), lit(0)).as('revenueToday'),
      fn.coalesce(fn.sum<number>('calls'), lit(0)).as('callsToday'),
      fn.coalesce(fn.sum<number>('qualified'), lit(0)).as('qualifiedToday'),
      fn.coalesce(fn.sum<number>('unsold'), lit(0)).as('unsoldToday'),
    ])
    .executeTakeFirstOrThrow();
  return { ...figures, timeZone };
}

export async function readDays(db: Db, nowMs: number, timeZone: string): Promise<MarketDay[]> {
  const firstDay = addDays(localTime(nowMs, timeZone).day, 1 - CHART_DAYS);
  const dates = Array.from({ length: CHART_DAYS }, (_, index) => addDays(firstDay, index));
  const ranges = dates.map((date) => dayRange(date, date, timeZone));
  const sums = await totalsByRange(db, ranges)
    .select(({ fn }) => [
      'rangeIndex',
      fn.sum<number>('calls').as('calls'),
      fn.sum<number>('revenueCents').as('revenue'),
    ])
    .groupBy('rangeIndex')
    .execute();
  return dates.map((date, index) => {
    const { calls = 0, revenue = 0 } = sums.find((day) => day.rangeIndex === index) ?? {};
    return { date, calls, revenue };
  });
}
