import type { FlagReason } from '@ppc/core/contract/switch';
import { extendStreak, type Conduct } from '@ppc/core/rules/streaks';
import type { CallRow } from '../db/schema/calls';
import { Journal } from '../ledger/journal';
import type { BookChanges } from '../ledger/write';
import type { Market } from './market';
import { BatchSkips } from './skips';
import type { Usage } from './usage';

/** The attempts of each call, oldest first, by the switch's id for it. */
export type Attempts = Map<string, CallRow[]>;

/** The work of one transaction, done in memory and then written at once. */
export class Batch {
  readonly journal = new Journal();
  /** Every call that was added or changed. */
  readonly calls = new Set<CallRow>();
  readonly skips = new BatchSkips();
  private readonly added = new Set<CallRow>();
  private readonly flagged = new Set<CallRow>();
  private readonly streakBidIds = new Set<string>();

  constructor(
    readonly market: Market,
    readonly usage: Usage,
    readonly attempts: Attempts,
  ) {}

  add(call: CallRow): void {
    this.attempts.set(call.switchCallId, [...(this.attempts.get(call.switchCallId) ?? []), call]);
    this.added.add(call);
    this.calls.add(call);
  }

  change(call: CallRow): void {
    this.calls.add(call);
    if (call.buyerWorkspaceId)
      this.journal.touch(this.usage.wallet(call.buyerWorkspaceId), call.id);
  }

  flag(call: CallRow, reason: FlagReason): void {
    call.qualityFlag = true;
    call.flagReason = reason;
    this.flagged.add(call);
  }

  /** Adds a call to its bid's streak. The call that brings a penalty is flagged. */
  judge(call: CallRow & { bidId: string }, conduct: Conduct, nowMs: number): void {
    const before = this.usage.streak(call.bidId);
    const { streak, penalty } = extendStreak(before, conduct, nowMs);
    if (penalty) this.flag(call, penalty);
    else if (streak.missedRun === before.missedRun && streak.shortRun === before.shortRun) return;
    this.usage.streaks.set(call.bidId, streak);
    this.streakBidIds.add(call.bidId);
  }

  changes(): BookChanges {
    const progressed = [...this.calls].filter((call) => !this.added.has(call));
    return {
      ...this.journal.changes(),
      calls: [...this.added],
      progress: progressed.map((call) => ({
        id: call.id,
        state: call.state,
        deadlineMs: call.deadlineMs,
        answeredAtMs: call.answeredAtMs,
        endedAtMs: call.endedAtMs,
        endReason: call.endReason,
        durationSec: call.durationSec,
        qualified: call.qualified,
        chargeCents: call.chargeCents,
        // Only a new flag, since an admin may have cleared an old one.
        flagReason: this.flagged.has(call) ? call.flagReason : null,
      })),
      bidStreaks: [...this.streakBidIds].map((bidId) => ({ bidId, ...this.usage.streak(bidId) })),
    };
  }
}
