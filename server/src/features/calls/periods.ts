import { TIME_KEY_LENGTH, type TimeGrouping } from '@ppc/core/contract/calls';
import type { Db } from '../../db/tables';
import { totalsByRange } from '../../ledger/totals';
import { DAY_MS, dayRange, HOUR_MS, localTime, QUARTER_HOUR_MS } from '../../platform/localTime';
import { localTimestamp } from './read';
import type { Scope } from './scope';
import { rollupSums, type Tally } from './tallies';

type Range = Pick<Scope, 'fromMs' | 'toMs'>;

export const periodKey = (atMs: number, grouping: TimeGrouping, zone: string): string =>
  localTimestamp(atMs, zone).slice(0, TIME_KEY_LENGTH[grouping]);

function hourAround(bucketMs: number, zone: string): Range {
  const { time } = localTime(bucketMs, zone);
  const startMs = bucketMs - Number(time.slice(3)) * 60_000;
  // The hour that a clock change repeats is one period, two hours long.
  const repeatedMs = (stepMs: number): number =>
    localTime(bucketMs + stepMs, zone).time === time ? stepMs : 0;
  return { fromMs: startMs + repeatedMs(-HOUR_MS), toMs: startMs + HOUR_MS + repeatedMs(HOUR_MS) };
}

/** The newest local hours or days that may hold calls: at least `count`, if there are so many. */
async function busyPeriods(
  db: Db,
  scope: Scope,
  grouping: TimeGrouping,
  count: number,
): Promise<Range[]> {
  const { buyer, campaignId } = scope;
  const spanMs = grouping === 'hour' ? QUARTER_HOUR_MS : DAY_MS;
  const buckets = await db
    .selectFrom('callTotals')
    .select('bucketMs')
    .distinct()
    .where('buyerWorkspaceId', '=', buyer.id)
    .where('spanMs', '=', spanMs)
    .where('bucketMs', '>', scope.fromMs - spanMs)
    .where('bucketMs', '<', scope.toMs)
    .$if(!!campaignId, (totals) => totals.where('campaignId', '=', campaignId ?? null))
    .orderBy('bucketMs', 'desc')
    .limit(grouping === 'hour' ? 4 * (count + 1) : count + 1)
    .execute();

  const dayAround = (atMs: number): Range => {
    const { day } = localTime(atMs, buyer.timeZone);
    return dayRange(day, day, buyer.timeZone);
  };
  const periods: Range[] = [];
  for (const { bucketMs } of buckets) {
    // A UTC day lies across two local ones.
    for (const atMs of grouping === 'hour' ? [bucketMs] : [bucketMs + DAY_MS - 1, bucketMs]) {
      if (atMs >= (periods.at(-1)?.fromMs ?? scope.toMs)) continue;
      periods.push(grouping === 'hour' ? hourAround(atMs, buyer.timeZone) : dayAround(atMs));
    }
  }
  return periods.filter((period) => period.toMs > scope.fromMs);
}

/** Ended calls in the newest `limit` periods, and where those begin if older ones remain. */
export async function tallyPeriods(
  db: Db,
  scope: Scope,
  grouping: TimeGrouping,
  limit: number,
): Promise<{ tallies: Tally[]; moreBeforeMs: number | undefined }> {
  const { buyer, campaignId } = scope;
  const found = await busyPeriods(db, scope, grouping, limit + 1);
  const periods = found.slice(0, limit);
  const rows = await totalsByRange(db, buyer.id, periods)
    .select(['rangeIndex', ...rollupSums(scope)])
    .$if(!!campaignId, (totals) => totals.where('campaignId', '=', campaignId ?? null))
    .groupBy('rangeIndex')
    .execute();
  return {
    tallies: rows.map((row) => ({ ...row, key: periods[row.rangeIndex]?.fromMs ?? 0 })),
    moreBeforeMs: found.length > limit ? periods.at(-1)?.fromMs : undefined,
  };
}
