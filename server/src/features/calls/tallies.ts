import { UNKNOWN_REGION, type Grouping } from '@ppc/core/contract/calls';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/tables';
import { QUARTER_HOUR_MS } from '../../platform/localTime';
import type { CallQuery } from './read';
import { callsIn, type Scope } from './scope';

/** Part of a group. For an hour or a day, `key` is an instant within it. */
export interface Tally {
  key: string | number;
  calls: number;
  qualified: number;
  charge: number;
}

const QUARTER_HOUR = sql<number>`calls.started_at_ms - calls.started_at_ms % ${sql.lit(QUARTER_HOUR_MS)}`;

const KEYS: Record<Grouping, RawBuilder<Tally['key']>> = {
  hour: QUARTER_HOUR,
  day: QUARTER_HOUR,
  campaign: sql`calls.campaign_id`,
  destination: sql`calls.destination_id`,
  region: sql`coalesce(calls.caller_region, ${sql.lit(UNKNOWN_REGION)})`,
};

export function tallyCalls(calls: CallQuery, grouping: Grouping): Promise<Tally[]> {
  return calls
    .select([
      KEYS[grouping].as('key'),
      sql<number>`count(*)`.as('calls'),
      sql<number>`count(*) filter (where calls.qualified)`.as('qualified'),
      sql<number>`sum(calls.charge_cents)`.as('charge'),
    ])
    .groupBy(KEYS[grouping])
    .execute();
}

/** Ringing and live calls, which the rollups do not hold yet. */
export function tallyInFlight(db: Db, scope: Scope, grouping: Grouping): Promise<Tally[]> {
  const isHeld = sql<boolean>`calls.id = any (array(
    select call_id from holds where workspace_id = ${scope.buyer.id}))`;
  return tallyCalls(callsIn(db, scope).where(isHeld), grouping);
}

/** The columns of a tally over `callTotals`, under the scope's qualified filter. */
export function rollupSums({ qualified }: Scope) {
  const counted = qualified ? sql`qualified` : sql`calls - qualified`;
  const ofQualified = (column: string): RawBuilder<number> =>
    qualified === false ? sql`0` : sql`sum(${sql.ref(column)})`;
  return [
    sql<number>`sum(${qualified === undefined ? sql`calls` : counted})`.as('calls'),
    ofQualified('qualified').as('qualified'),
    ofQualified('spendCents').as('charge'),
  ] as const;
}
