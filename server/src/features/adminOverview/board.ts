import type { MarketDay, Overview } from '@ppc/core/contract/adminOverview';
import type { Db } from '../../db/tables';
import { addDays, dayRange, localTime, MINUTE_MS } from '../../platform/localTime';

const CHART_DAYS = 7;

function selectDay(db: Db, date: string, timeZone: string) {
  const { fromMs, toMs } = dayRange(date, date, timeZone);
  return db
    .selectFrom('marketTotals')
    .where('bucketMs', '>=', fromMs)
    .where('bucketMs', '<', toMs)
    .select(({ fn, lit }) => [
      fn.coalesce(fn.sum<number>('revenueCents'), lit(0)).as('revenue'),
      fn.coalesce(fn.sum<number>('calls'), lit(0)).as('calls'),
      fn.coalesce(fn.sum<number>('qualified'), lit(0)).as('qualified'),
      fn.coalesce(fn.sum<number>('unsold'), lit(0)).as('unsold'),
    ]);
}

export async function readBoard(db: Db, nowMs: number, timeZone: string): Promise<Overview> {
  const count = db.fn.countAll<number>().as('count');
  const active = db.selectFrom('holds').select(count);
  const recent = db
    .selectFrom('calls')
    .select(count)
    .where('startedAtMs', '>', nowMs - MINUTE_MS);
  const today = await selectDay(db, localTime(nowMs, timeZone).day, timeZone)
    .select([active.$asScalar().as('active'), recent.$asScalar().as('recent')])
    .executeTakeFirstOrThrow();
  return {
    activeCalls: today.active,
    callsPerMinute: today.recent,
    revenueToday: today.revenue,
    callsToday: today.calls,
    qualifiedToday: today.qualified,
    unsoldToday: today.unsold,
    timeZone,
  };
}

export function readDays(db: Db, nowMs: number, timeZone: string): Promise<MarketDay[]> {
  const firstDay = addDays(localTime(nowMs, timeZone).day, 1 - CHART_DAYS);
  return Promise.all(
    Array.from({ length: CHART_DAYS }, async (_, index) => {
      const date = addDays(firstDay, index);
      return { date, ...(await selectDay(db, date, timeZone).executeTakeFirstOrThrow()) };
    }),
  );
}
