import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/tables';
import { DAY_MS, floorTo, QUARTER_HOUR_MS } from '../platform/localTime';

/** Coarsest first. Each is a multiple of the next, and the finest suits every time zone. */
export const SPANS_MS = [32 * DAY_MS, DAY_MS, QUARTER_HOUR_MS];

interface Range {
  fromMs: number;
  toMs: number;
}
type Stretch = Range & { spanMs: number };

const ceilTo = (ms: number, stepMs: number): number => Math.ceil(ms / stepMs) * stepMs;

/** The fewest buckets that make up a range: coarse ones in the middle, finer ones at its ends. */
function cover({ fromMs, toMs }: Range, [spanMs, ...finer] = SPANS_MS): Stretch[] {
  if (!spanMs || fromMs >= toMs) return [];
  if (finer.length === 0) return [{ spanMs, fromMs, toMs }];
  const middle = { spanMs, fromMs: ceilTo(fromMs, spanMs), toMs: floorTo(toMs, spanMs) };
  if (middle.fromMs >= middle.toMs) return cover({ fromMs, toMs }, finer);
  return [
    ...cover({ fromMs, toMs: middle.fromMs }, finer),
    middle,
    ...cover({ fromMs: middle.toMs, toMs }, finer),
  ];
}

/** The rows of `callTotals` that count each call and entry of the range once. */
export function totalsBetween(
  db: Db,
  fromMs: number,
  toMs: number,
): SelectQueryBuilder<Tables, 'callTotals', object> {
  return db
    .selectFrom('callTotals')
    .where((eb) =>
      eb.or(
        cover({ fromMs, toMs }).map((stretch) =>
          eb('spanMs', '=', stretch.spanMs)
            .and('bucketMs', '>=', stretch.fromMs)
            .and('bucketMs', '<', stretch.toMs),
        ),
      ),
    );
}

type RangedTables = Omit<Tables, 'callTotals'> & {
  callTotals: Tables['callTotals'] & { rangeIndex: number };
};

/** One buyer's `totalsBetween`, for many ranges at once. `rangeIndex` says which one a row counts in. */
export function totalsByRange(
  db: Db,
  buyerId: string,
  ranges: Range[],
): SelectQueryBuilder<RangedTables, 'callTotals', object> {
  const stretches = ranges.flatMap((range, index) =>
    cover(range).map((stretch) => ({ ...stretch, index })),
  );
  const column = (name: keyof (typeof stretches)[number]): number[] =>
    stretches.map((stretch) => stretch[name]);
  // The offset keeps this one index probe a stretch. Free to choose, the planner reads far more.
  const rows = sql<RangedTables['callTotals']>`(
    select t.*, s.range_index
    from unnest(${column('index')}::integer[], ${column('spanMs')}::bigint[],
                ${column('fromMs')}::bigint[], ${column('toMs')}::bigint[])
      as s(range_index, span_ms, from_ms, to_ms)
    cross join lateral (
      select * from call_totals
      where buyer_workspace_id = ${buyerId} and span_ms = s.span_ms
        and bucket_ms >= s.from_ms and bucket_ms < s.to_ms
      offset 0) t)`;
  return db.selectFrom(rows.as('callTotals')) as SelectQueryBuilder<
    RangedTables,
    'callTotals',
    object
  >;
}
