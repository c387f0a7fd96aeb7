import type { SkipReason } from '@ppc/core/rules/blockers';
import type { Db } from '../db/tables';
import { writeAside } from '../ledger/write';
import { getOrAdd } from '../platform/maps';
import type { Entrant } from './auction';

type CallsByReason = Map<SkipReason, number>;

/** Counts the calls that each bid did not get. They are advice, so a crash may lose the last few. */
export class SkipTally {
  private byDayAndBid = new Map<string, Map<string, CallsByReason>>();

  count(entrants: Entrant[]): void {
    for (const { bid, day, outcome } of entrants) {
      if (outcome === 'won' || outcome === 'already_tried') continue;
      const bids = getOrAdd(this.byDayAndBid, day, () => new Map<string, CallsByReason>());
      const calls = getOrAdd(bids, bid.id, (): CallsByReason => new Map());
      calls.set(outcome, (calls.get(outcome) ?? 0) + 1);
    }
  }

  async flush(db: Db): Promise<void> {
    const bidSkips = [...this.byDayAndBid].flatMap(([day, bids]) =>
      [...bids].flatMap(([bidId, reasons]) =>
        [...reasons].map(([reason, calls]) => ({ bidId, day, reason, calls })),
      ),
    );
    this.byDayAndBid = new Map();
    if (bidSkips.length > 0) await writeAside(db, { bidSkips });
  }
}
