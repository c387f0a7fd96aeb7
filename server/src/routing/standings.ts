import { bidStatus, type Blocker } from '@ppc/core/rules/blockers';
import { compareRanks } from '@ppc/core/rules/ranking';
import type { PenaltyReason } from '@ppc/core/rules/streaks';
import type { Db } from '../db/tables';
import { nextMidnightMs } from '../platform/localTime';
import { getOrAdd } from '../platform/maps';
import { assess, type Assessment } from './assess';
import { readSharedSnapshot } from './snapshot';
import type { Usage } from './usage';

export interface Standing {
  status: ReturnType<typeof bidStatus>;
  blocker: Blocker | null;
  callsToday: number;
  inFlight: number;
  spendTodayCents: number;
  /** From 1; bids that tie share a place. Null for a bid with a blocker. */
  placeInLine: number | null;
  rankCents: number;
  minimumCents: number;
  bufferSec: number;
  missedRun: number;
  penalty: { reason: PenaltyReason; untilMs: number } | null;
  /** The workspace's local day, and its end. */
  day: string;
  capResetsAtMs: number;
}

function toStanding(own: Assessment, field: Assessment[], usage: Usage, nowMs: number): Standing {
  const { bid, blocker, day } = own;
  const today = usage.bidDay(bid.id, day);
  const { missedRun, penaltyReason, penaltyUntilMs } = usage.streak(bid.id);
  const ahead = field.filter((rival) => !rival.blocker && compareRanks(rival, own) < 0);
  return {
    status: bidStatus(bid, today.chargedCalls),
    blocker,
    callsToday: today.chargedCalls,
    inFlight: usage.inFlight(bid.id),
    spendTodayCents: today.spendCents,
    placeInLine: blocker ? null : ahead.length + 1,
    rankCents: bid.rankCents,
    minimumCents: bid.minimumCents,
    bufferSec: bid.bufferSec,
    missedRun,
    penalty:
      own.lastInLine && penaltyReason ? { reason: penaltyReason, untilMs: penaltyUntilMs } : null,
    day,
    capResetsAtMs: nextMidnightMs(nowMs, bid.timeZone),
  };
}

/** Each bid of a workspace or of a campaign, by id, as the router would see it now. */
export async function readStandings(
  db: Db,
  scope: { workspaceId: string } | { campaignId: string },
  nowMs: number,
): Promise<Map<string, Standing>> {
  const { market, usage } = await readSharedSnapshot(db, nowMs);

  const fields = new Map<string, Assessment[]>();
  const assessField = (campaignId: string): Assessment[] =>
    (market.bidsByCampaign.get(campaignId) ?? []).map((bid) => assess(bid, usage, nowMs));
  const bids = [...market.bids.values()].filter((bid) =>
    'workspaceId' in scope
      ? bid.workspaceId === scope.workspaceId
      : bid.campaignId === scope.campaignId,
  );
  return new Map(
    bids.map((bid) => {
      const field = getOrAdd(fields, bid.campaignId, assessField);
      return [bid.id, toStanding(assess(bid, usage, nowMs), field, usage, nowMs)];
    }),
  );
}

/** Calls in flight at each of a workspace's destinations. An idle one is left out. */
export async function readBusyLines(db: Db, workspaceId: string): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('holds')
    .select((eb) => ['destinationId', eb.fn.countAll<number>().as('calls')])
    .where('workspaceId', '=', workspaceId)
    .groupBy('destinationId')
    .execute();
  return new Map(rows.map(({ destinationId, calls }) => [destinationId, calls]));
}
