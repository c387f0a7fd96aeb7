export const DEFAULT_PRIORITY = 50;
export const DEFAULT_WEIGHT = 10;

/** A longer buffer lowers the rank, or a high bid could win every call and pay for none. */
export function rankValueCents(
  amountCents: number,
  campaignBufferSec: number,
  bufferSec: number,
): number {
  return Math.floor((amountCents * Math.min(campaignBufferSec, bufferSec)) / bufferSec);
}

export interface Rank {
  lastInLine: boolean;
  priority: number;
  rankCents: number;
}

/** Below zero when `a` stands ahead of `b`; zero is a tie. */
export function compareRanks(a: Rank, b: Rank): number {
  return (
    Number(a.lastInLine) - Number(b.lastInLine) ||
    a.priority - b.priority ||
    b.rankCents - a.rankCents
  );
}

/** `roll` is from 0 up to, but not including, 1. */
export function drawByWeight<Item>(
  items: readonly Item[],
  weightOf: (item: Item) => number,
  roll: number,
): Item | undefined {
  let remaining = roll * items.reduce((sum, item) => sum + weightOf(item), 0);
  return items.find((item) => (remaining -= weightOf(item)) < 0);
}
