import type { BidChange, BidSettings, OwnBid } from '@ppc/core/contract/bids';
import { effectiveBufferSec } from '@ppc/core/rules/qualification';
import { summarizeRegions } from '@ppc/core/rules/regions';
import { countOf, formatCount } from '@/lib/format';

type Money = (cents: number) => string;

export function describeTerms(
  { amount, campaign, bufferSecOverride }: OwnBid,
  money: Money,
): string {
  return `${money(amount)} a call · ${effectiveBufferSec(campaign.bufferSec, bufferSecOverride)} s buffer`;
}

export function describeScope({
  geo,
  destinationIds,
}: Pick<BidSettings, 'geo' | 'destinationIds'>): string {
  const narrowed = [
    geo.length > 0 && summarizeRegions(geo),
    destinationIds.length > 0 && countOf(destinationIds.length, 'destination'),
  ];
  return narrowed.filter(Boolean).join(' · ') || 'All';
}

/** A line for each thing that differs, such as `Bid $35.00 to $42.00`. */
export function describeChange({ before, after }: BidChange, money: Money): string[] {
  if (!before)
    return [
      `Placed a bid of ${money(after.amount)}, up to ${countOf(after.dailyCap, 'call')} a day`,
    ];

  const shown: [keyof BidSettings, string, (bid: BidSettings) => string][] = [
    ['amount', 'Bid', (bid) => money(bid.amount)],
    [
      'bufferSecOverride',
      'Buffer',
      ({ bufferSecOverride: sec }) => (sec ? `${sec} s` : "the campaign's"),
    ],
    ['dailyCap', 'Daily cap', (bid) => formatCount(bid.dailyCap)],
    ['geo', 'Regions', ({ geo }) => (geo.length > 0 ? summarizeRegions(geo) : 'all')],
    [
      'destinationIds',
      'Destinations',
      ({ destinationIds: ids }) => (ids.length > 0 ? `${ids.length} chosen` : 'all'),
    ],
  ];
  const lines = shown
    .filter(([field]) => String(before[field]) !== String(after[field]))
    .map(([, label, show]) =>
      show(before) === show(after)
        ? `${label} changed`
        : `${label} from ${show(before)} to ${show(after)}`,
    );
  if (before.status !== after.status) lines.push(after.status === 'paused' ? 'Paused' : 'Resumed');
  return lines;
}
