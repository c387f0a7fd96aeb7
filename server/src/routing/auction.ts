import { isInside } from '@ppc/core/rules/geo';
import { compareRanks, drawByWeight } from '@ppc/core/rules/ranking';
import type { BidOutcome, CallRow, Decision } from '../db/schema/calls';
import { assess, skipReason, type Assessment } from './assess';
import { bestRank, type Bid, type Line } from './market';
import type { Usage } from './usage';

const ATTEMPTS_PER_BUYER = 2;
const LEADERS_RECORDED = 5;

export interface Entrant extends Assessment {
  outcome: BidOutcome;
}

export interface Auction {
  /** The bids from the first, as far as any could have won. */
  entrants: Entrant[];
  sale?: { entrant: Entrant; line: Line };
}

export interface Lot {
  region: string | null;
  /** The call's failed attempts. */
  earlier: CallRow[];
  nowMs: number;
}

function enter(bid: Bid, usage: Usage, { region, earlier, nowMs }: Lot): Entrant {
  const tried = earlier.filter((call) => call.bidId === bid.id).map((call) => call.destinationId);
  const isUntried = (line: Line): boolean =>
    tried.length < ATTEMPTS_PER_BUYER && !tried.includes(line.destination.id);
  const remaining = tried.length === 0 ? bid : { ...bid, lines: bid.lines.filter(isUntried) };

  const assessment = assess(remaining, usage, nowMs);
  const isSpent = tried.length > 0 && remaining.lines.length === 0;
  const outcome: BidOutcome = isSpent ? 'already_tried' : skipReason(assessment);
  return Object.assign(assessment, {
    outcome: isInside(bid.geo, region) ? outcome : 'outside_geo',
  });
}

const canWin = ({ outcome }: Entrant): boolean =>
  outcome === 'outranked' || outcome === 'last_in_line';

function bestLines({ bid, lineStates, priority }: Entrant): Line[] {
  return bid.lines.filter(
    (line, index) => lineStates[index] === 'receiving' && line.priority === priority,
  );
}

/** Picks the destination to ring. A tie draws the buyer first, so extra destinations win nothing. */
export function runAuction(bids: Bid[], usage: Usage, lot: Lot, random: () => number): Auction {
  const entrants: Entrant[] = [];
  let tied: Entrant[] = [];
  for (const bid of bids) {
    const [leader] = tied;
    const isDecided = leader && compareRanks(leader, bestRank(bid)) < 0;
    if (isDecided && entrants.length >= LEADERS_RECORDED) break;
    const entrant = enter(bid, usage, lot);
    entrants.push(entrant);
    if (!canWin(entrant)) continue;
    const order = leader ? compareRanks(entrant, leader) : -1;
    if (order < 0) tied = [entrant];
    else if (order === 0) tied.push(entrant);
  }

  const heaviest = (entrant: Entrant): number =>
    Math.max(...bestLines(entrant).map((line) => line.weight));
  const entrant = drawByWeight(tied, heaviest, random());
  const line = entrant && drawByWeight(bestLines(entrant), ({ weight }) => weight, random());
  if (!entrant || !line) return { entrants };
  entrant.outcome = 'won';
  return { entrants, sale: { entrant, line } };
}

/** The leading bids, and the winner even if it was not one of them. */
export function recordDecision({ entrants }: Auction): Decision {
  return entrants
    .filter(({ outcome }, place) => place < LEADERS_RECORDED || outcome === 'won')
    .map(({ bid, rankCents, outcome }) => [bid.id, rankCents, outcome]);
}
