import type { Bid } from '@ppc/core/contract/bids';
import { bidProblems, bidRisks, dayCostCents } from '@ppc/core/rules/bids';
import type { BidLimits, BidTerms } from '@ppc/core/rules/bids';
import { centsToDecimal, readAmount } from '@ppc/core/rules/money';
import type { Question } from './feedback';

const FIRST_DAILY_CAP = 10;

/** As the editor's fields hold them: a number that could not be read stays text. */
export interface BidValues {
  amount: string;
  bufferSecOverride: number | string;
  dailyCap: number | string;
  geo: string[];
  destinationIds: string[];
}

export function valuesOf(bid: Bid | null, campaign: BidLimits): BidValues {
  return {
    amount: centsToDecimal(bid?.amount ?? campaign.minBid),
    bufferSecOverride: bid?.bufferSecOverride ?? '',
    dailyCap: bid?.dailyCap ?? FIRST_DAILY_CAP,
    geo: bid?.geo ?? [],
    destinationIds: bid?.destinationIds ?? [],
  };
}

/** Those of the typed terms that the server would take. Previews are made of nothing else. */
export function validTerms(values: BidValues, campaign: BidLimits): Partial<BidTerms> {
  const whole = (value: number | string): number => (typeof value === 'number' ? value : NaN);
  const reading = readAmount(values.amount);
  const terms = {
    amount: 'cents' in reading ? reading.cents : 0,
    dailyCap: whole(values.dailyCap),
    bufferSecOverride: values.bufferSecOverride === '' ? null : whole(values.bufferSecOverride),
  };
  const problems = bidProblems(terms, campaign, String);
  return Object.fromEntries(Object.entries(terms).filter(([field]) => !(field in problems)));
}

/** Keeps what this user changed, and takes the rest from the newer save. */
export function mergeEdits(before: BidValues, mine: BidValues, theirs: BidValues): BidValues {
  const changed = Object.entries(mine).filter(
    ([field, value]) => String(value) !== String(before[field as keyof BidValues]),
  );
  return { ...theirs, ...Object.fromEntries(changed) };
}

export function riskQuestion(
  saved: BidTerms | null,
  next: BidTerms,
  campaign: BidLimits,
  money: (cents: number) => string,
): Question | null {
  const risks = bidRisks(saved, next, campaign);
  if (risks.length === 0) return null;
  const warnings = {
    cost_doubles: `A day could cost ${money(dayCostCents(next))}, up from ${money(saved ? dayCostCents(saved) : 0)}.`,
    buffer_drops: `You would pay for calls from ${next.bufferSecOverride} s, where the campaign asks for ${campaign.bufferSec} s. A shorter buffer does not move you up the line.`,
  };
  return {
    title: risks.includes('cost_doubles')
      ? 'More than double the spend?'
      : 'Pay for shorter calls?',
    message: risks.map((risk) => warnings[risk]).join(' '),
    confirmLabel: 'Save anyway',
    cancelLabel: 'Keep editing',
  };
}
