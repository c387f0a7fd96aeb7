import { isOpen, type WallTime, type WeeklyHours } from './hours';

/** In the order in which they are looked for. */
export const BLOCKERS = [
  'not_approved',
  'campaign_inactive',
  'paused',
  'receiving_off',
  'below_minimum',
  'buffer_too_long',
  'capped',
  'cap_held',
  'no_destination',
  'closed',
  'lines_busy',
  'insufficient_funds',
] as const;
export type Blocker = (typeof BLOCKERS)[number];

/** Why a bid did not get a call: its blocker, or one of these. */
export const SKIP_REASONS = [...BLOCKERS, 'outside_geo', 'last_in_line', 'outranked'] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

export type LineState = 'off' | 'closed' | 'lines_busy' | 'receiving';

export function lineState(
  destination: { enabled: boolean; hours: WeeklyHours | null },
  now: WallTime,
  freeLines: number,
): LineState {
  if (!destination.enabled) return 'off';
  if (!isOpen(destination.hours, now)) return 'closed';
  return freeLines > 0 ? 'receiving' : 'lines_busy';
}

/** What the buyer and the admins have set. */
export interface BidTerms {
  workspaceApproved: boolean;
  campaignActive: boolean;
  paused: boolean;
  receivingEnabled: boolean;
  amountCents: number;
  /** The campaign's minimum bid, or the partner's price where that is higher. */
  minimumCents: number;
  bufferSec: number;
  maxBufferSec: number;
  dailyCap: number;
}

/** What calls and the time of day have made of it. */
export interface BidUsage {
  callsToday: number;
  inFlightToday: number;
  /** One for each destination that the bid may ring. */
  lines: readonly LineState[];
  /** The balance less holds. */
  availableCents: number;
}

export function findBlocker(terms: BidTerms, usage: BidUsage): Blocker | null {
  if (!terms.workspaceApproved) return 'not_approved';
  if (!terms.campaignActive) return 'campaign_inactive';
  if (terms.paused) return 'paused';
  if (!terms.receivingEnabled) return 'receiving_off';
  if (terms.amountCents < terms.minimumCents) return 'below_minimum';
  if (terms.bufferSec > terms.maxBufferSec) return 'buffer_too_long';
  if (usage.callsToday >= terms.dailyCap) return 'capped';
  if (usage.callsToday + usage.inFlightToday >= terms.dailyCap) return 'cap_held';
  if (!usage.lines.includes('receiving')) {
    if (usage.lines.includes('lines_busy')) return 'lines_busy';
    return usage.lines.includes('closed') ? 'closed' : 'no_destination';
  }
  return usage.availableCents < terms.amountCents ? 'insufficient_funds' : null;
}

export function bidStatus(
  terms: Pick<BidTerms, 'paused' | 'dailyCap'>,
  callsToday: number,
): 'active' | 'paused' | 'capped' {
  if (terms.paused) return 'paused';
  return callsToday >= terms.dailyCap ? 'capped' : 'active';
}

export function effectiveMinimumCents(
  minBidCents: number,
  partnerPriceCents: number | null,
): number {
  return Math.max(minBidCents, partnerPriceCents ?? 0);
}
