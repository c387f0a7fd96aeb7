export const MAX_BID_CENTS = 100_000;
export const MAX_DAILY_CAP = 10_000;

/** A campaign's terms as they apply to one buyer, whose partner may have raised the minimum. */
export interface BidLimits {
  minBid: number;
  bufferSec: number;
  maxBufferSec: number;
}

export interface BidTerms {
  amount: number;
  dailyCap: number;
  bufferSecOverride: number | null;
}

export type BidProblems = Partial<Record<keyof BidTerms, string>>;

function isWholeUpTo(value: number, max: number): boolean {
  return Number.isInteger(value) && value >= 1 && value <= max;
}

/** What the server refuses, by field. The editor asks the same before it sends. */
export function bidProblems(
  { amount, dailyCap, bufferSecOverride }: BidTerms,
  { minBid, maxBufferSec }: BidLimits,
  formatCents: (cents: number) => string,
): BidProblems {
  const problems: BidProblems = {};
  if (amount < minBid) problems.amount = `The minimum bid is ${formatCents(minBid)}.`;
  if (amount > MAX_BID_CENTS) problems.amount = `The maximum bid is ${formatCents(MAX_BID_CENTS)}.`;
  if (bufferSecOverride !== null && !isWholeUpTo(bufferSecOverride, maxBufferSec)) {
    problems.bufferSecOverride = `Enter a whole number of seconds from 1 to ${maxBufferSec}.`;
  }
  if (!isWholeUpTo(dailyCap, MAX_DAILY_CAP)) {
    problems.dailyCap = 'Enter a whole number of calls from 1 to 10,000.';
  }
  return problems;
}

export function dayCostCents({ amount, dailyCap }: BidTerms): number {
  return amount * dailyCap;
}

export type BidRisk = 'cost_doubles' | 'buffer_drops';

/** Typos cost money: these changes are allowed, but worth a second look. */
export function bidRisks(saved: BidTerms | null, next: BidTerms, limits: BidLimits): BidRisk[] {
  const savedBufferSec = saved?.bufferSecOverride ?? limits.bufferSec;
  const nextBufferSec = next.bufferSecOverride ?? limits.bufferSec;
  const risks: BidRisk[] = [];
  if (saved && dayCostCents(next) > 2 * dayCostCents(saved)) risks.push('cost_doubles');
  if (nextBufferSec < Math.min(savedBufferSec, limits.bufferSec)) risks.push('buffer_drops');
  return risks;
}
