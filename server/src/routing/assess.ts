import {
  findBlocker,
  lineState,
  type Blocker,
  type LineState,
  type SkipReason,
} from '@ppc/core/rules/blockers';
import type { Rank } from '@ppc/core/rules/ranking';
import { availableCents } from '../ledger/wallets';
import { localTime } from '../platform/localTime';
import type { Bid, Line } from './market';
import type { Usage } from './usage';

/** Where a bid stands at one moment. The router and the screens both start from this. */
export interface Assessment extends Rank {
  bid: Bid;
  /** The workspace's local day. */
  day: string;
  blocker: Blocker | null;
  /** One for each of `bid.lines`. */
  lineStates: LineState[];
}

function freeLines({ destination, campaignCap }: Line, campaignId: string, usage: Usage): number {
  const inUse = usage.linesInUse(destination.id);
  const free = destination.concurrencyCap - inUse.total;
  if (campaignCap === null) return free;
  return Math.min(free, campaignCap - (inUse.byCampaign.get(campaignId) ?? 0));
}

function priorityNow({ lines, bestPriority }: Bid, states: LineState[]): number {
  if (!states.includes('receiving')) return bestPriority;
  const free = lines.filter((_, index) => states[index] === 'receiving');
  return Math.min(...free.map((line) => line.priority));
}

export function assess(bid: Bid, usage: Usage, nowMs: number): Assessment {
  const local = localTime(nowMs, bid.timeZone);
  const today = usage.bidDay(bid.id, local.day);
  const lineStates = bid.lines.map((line) =>
    lineState(line.destination, local, freeLines(line, bid.campaignId, usage)),
  );
  return {
    bid,
    day: local.day,
    lineStates,
    blocker: findBlocker(bid, {
      callsToday: today.chargedCalls,
      inFlightToday: today.inFlight,
      lines: lineStates,
      availableCents: availableCents(usage.wallet(bid.workspaceId)),
    }),
    lastInLine: usage.streak(bid.id).penaltyUntilMs > nowMs,
    priority: priorityNow(bid, lineStates),
    rankCents: bid.rankCents,
  };
}

/** What to tell a bid that does not get a call from one of its regions. */
export function skipReason({ blocker, lastInLine }: Assessment): SkipReason {
  return blocker ?? (lastInLine ? 'last_in_line' : 'outranked');
}
