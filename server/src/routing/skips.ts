import type { SkipReason } from '@ppc/core/rules/blockers';
import { isInside } from '@ppc/core/rules/geo';
import type { Db } from '../db/tables';
import { writeAside } from '../ledger/write';
import { getOrAdd } from '../platform/maps';
import { assess, skipReason, type Assessment } from './assess';
import type { Entrant, Lot } from './auction';
import type { Bid } from './market';
import type { Usage } from './usage';

type CallsByReason = Map<SkipReason, number>;

/** Counts the calls that each bid did not get. They are advice, so a crash may lose the last few. */
export class SkipTally {
  private byDayAndBid = new Map<string, Map<string, CallsByReason>>();

  add({ bid, day }: Assessment, reason: SkipReason, calls: number): void {
    const bids = getOrAdd(this.byDayAndBid, day, () => new Map<string, CallsByReason>());
    const reasons = getOrAdd(bids, bid.id, (): CallsByReason => new Map());
    reasons.set(reason, (reasons.get(reason) ?? 0) + calls);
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

/** A bid too far down the line to enter an auction, and the calls that passed it by. */
interface Bystander {
  assessment: Assessment;
  inside: number;
  outside: number;
}

/** One batch's share, kept apart until it commits. A bystander is assessed once, not per call. */
export class BatchSkips {
  private readonly entrants: Entrant[][] = [];
  private readonly bystanders = new Map<string, (Bystander | undefined)[]>();

  count(bids: Bid[], entrants: Entrant[], usage: Usage, { region, nowMs }: Lot): void {
    this.entrants.push(entrants);
    // Hours and days turn on the minute.
    const key = `${bids[0]?.campaignId} ${Math.floor(nowMs / 60_000)}`;
    const line = getOrAdd(this.bystanders, key, () => bids.map(() => undefined));
    for (let place = entrants.length; place < bids.length; place++) {
      const bid = bids[place] as Bid;
      const bystander = (line[place] ??= {
        assessment: assess(bid, usage, nowMs),
        inside: 0,
        outside: 0,
      });
      if (isInside(bid.geo, region)) bystander.inside += 1;
      else bystander.outside += 1;
    }
  }

  addTo(tally: SkipTally): void {
    for (const entrants of this.entrants) {
      for (const entrant of entrants) {
        const { outcome } = entrant;
        if (outcome !== 'won' && outcome !== 'already_tried') tally.add(entrant, outcome, 1);
      }
    }
    for (const line of this.bystanders.values()) {
      for (const { assessment, inside, outside } of line.filter((place) => place !== undefined)) {
        if (inside > 0) tally.add(assessment, skipReason(assessment), inside);
        if (outside > 0) tally.add(assessment, 'outside_geo', outside);
      }
    }
  }
}
