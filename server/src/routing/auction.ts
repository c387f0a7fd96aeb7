import { isInside } from '@ppc/core/rules/geo';
import { compareRanks, drawByWeight } from '@ppc/core/rules/ranking';
import type { BidOutcome, CallRow, Decision } from '../db/schema/calls';
import { assess, type Assessment } from './assess';
import type { Bid, Line } from './market';
import type { Usage } from './usage';

const ATTEMPTS_PER_BUYER = 2;
const LEADERS_RECORDED = 5;

export interface Entrant extends Assessment {
  outcome: BidOutcome;
}

export interface Auction {
  entrants: Entrant[];
  sale?: { entrant: Entrant; line: Line };
}

interface Lot {
  region: string | null;
  /** The call's failed attempts. */
  earlier: CallRow[];
  nowMs: number;
}

function enter(bid: Bid, usage: Usage, { region, earlier, nowMs }: Lot): Entrant {
  const tried = earlier.filter((call) => call.bidId === bid.id).map((call) => call.destinationId);
  const lines = tried.length && bid.lines.filter((line) => !tried.includes(line.destination.id));
  const entrant = assess(lines ? { ...bid, lines } : bid, usage, nowMs) as Entrant;
  if (!isInside(bid.geo, region)) entrant.outcome = 'outside_geo';
  else if (tried.length >= ATTEMPTS_PER_BUYER || (lines && lines.length === 0)) {
    entrant.outcome = 'already_tried';
  } else entrant.outcome = entrant.blocker ?? (entrant.lastInLine ? 'last_in_line' : 'outranked');
  return entrant;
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
  const entrants = bids.map((bid) => enter(bid, usage, lot));
  let tied: Entrant[] = [];
  for (const entrant of entrants) {
    if (!canWin(entrant)) continue;
    const order = tied[0] ? compareRanks(entrant, tied[0]) : -1;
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

/** The leading bids and the winner. A penalty is left out of the order, so that it shows. */
export function recordDecision({ entrants, sale }: Auction): Decision {
  const leaders: Entrant[] = [];
  for (const entrant of entrants) {
    const isAhead = (other: Entrant): boolean =>
      (entrant.priority - other.priority || other.rankCents - entrant.rankCents) < 0;
    const last = leaders[LEADERS_RECORDED - 1];
    if (last && !isAhead(last)) continue;
    const place = leaders.findIndex(isAhead);
    leaders.splice(place < 0 ? leaders.length : place, 0, entrant);
    if (last) leaders.pop();
  }
  if (sale && !leaders.includes(sale.entrant)) leaders.splice(-1, 1, sale.entrant);
  return leaders.map(({ bid, rankCents, outcome }) => [bid.id, rankCents, outcome]);
}
