import type { CallSummary } from '@ppc/core/contract/calls';
import type { Blocker } from '@ppc/core/rules/blockers';
import { sql } from 'kysely';
import type { Db } from '../../db/tables';
import { addDays, DAY_MS } from '../../platform/localTime';
import { readStandings } from '../../routing/standings';

const RUNWAY_DAYS = 3;
const PACE_DAYS = 7;

/** The fix that frees most comes first. Busy lines and held cap slots clear by themselves. */
const STOPPAGES: readonly (Blocker | null)[] = [
  'not_approved',
  'receiving_off',
  'no_destination',
  'insufficient_funds',
  'closed',
  'capped',
  'below_minimum',
  'buffer_too_long',
  'paused',
  'campaign_inactive',
];

/** The pace is today's spend or, if higher, the daily mean since the past week's first charge. */
export async function findLowFunds(
  db: Db,
  workspaceId: string,
  balanceCents: number,
  today: string,
): Promise<CallSummary['lowFunds']> {
  const week = Array.from({ length: PACE_DAYS + 1 }, (_, back) => addDays(today, -back));
  const { todayCents, earlierCents, firstDay } = await db
    .selectFrom('bids')
    .innerJoin('bidDays', 'bidDays.bidId', 'bids.id')
    .select([
      sql<number>`coalesce(sum(spend_cents) filter (where day = ${today}), 0)`.as('todayCents'),
      sql<number>`coalesce(sum(spend_cents) filter (where day < ${today}), 0)`.as('earlierCents'),
      sql<string | null>`min(day)`.as('firstDay'),
    ])
    .where('bids.workspaceId', '=', workspaceId)
    .where('bidDays.day', 'in', week)
    .executeTakeFirstOrThrow();
  const earlierDays = (Date.parse(today) - Date.parse(firstDay ?? today)) / DAY_MS;
  const dailySpend = Math.max(todayCents, earlierDays && Math.round(earlierCents / earlierDays));
  return balanceCents < RUNWAY_DAYS * dailySpend ? { dailySpend } : null;
}

export async function findStoppage(
  db: Db,
  workspaceId: string,
  nowMs: number,
): Promise<CallSummary['notReceiving']> {
  const bids = [...(await readStandings(db, { workspaceId }, nowMs))]
    .map(([id, { blocker }]) => ({ id, blocker, order: STOPPAGES.indexOf(blocker) }))
    .sort((a, b) => a.order - b.order);
  const [first] = bids;
  if (!first) return { reason: 'no_bids', campaignId: null };
  if (!first.blocker || first.order < 0) return null;

  const { campaignId } = await db
    .selectFrom('bids')
    .select('campaignId')
    .where('id', '=', first.id)
    .executeTakeFirstOrThrow();
  return { reason: first.blocker, campaignId };
}
