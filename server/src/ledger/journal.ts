import assert from 'node:assert';
import { newId } from '../db/ids';
import type { CallRow } from '../db/schema/calls';
import type { EntryType, WalletEntryRow } from '../db/schema/ledger';
import type { Tables } from '../db/tables';
import { localTime } from '../platform/localTime';
import { getOrAdd } from '../platform/maps';
import { Rollups } from './rollups';
import { availableCents, type Wallet } from './wallets';
import type { BookChanges } from './write';

export type Hold = Tables['holds'];

interface Movement {
  type: EntryType;
  /** Above zero; the type gives the sign. */
  amountCents: number;
  nowMs: number;
  timeZone: string;
  call?: CallRow;
  externalRef?: string | null;
  note?: string | null;
}

/**
 * The one door for money: it changes the wallets that it is handed, and collects the rows that
 * make those changes durable. The wallets must be the current ones, read under the books' lock.
 */
export class Journal {
  readonly rollups = new Rollups();
  private readonly entries: WalletEntryRow[] = [];
  private readonly holds = new Map<string, Hold>();
  private readonly released: string[] = [];
  private readonly changedCallIds = new Map<Wallet, Set<string>>();

  post(wallet: Wallet, movement: Movement): WalletEntryRow {
    const { type, nowMs, call } = movement;
    const sign = type === 'funding' || type === 'credit' ? 1 : -1;
    wallet.balanceCents += sign * movement.amountCents;
    wallet.entryCount += 1;
    assert(availableCents(wallet) >= 0, 'An entry would spend money that is not there');

    const entry = {
      id: newId(),
      workspaceId: wallet.workspaceId,
      seq: wallet.entryCount,
      type,
      amountCents: sign * movement.amountCents,
      balanceAfterCents: wallet.balanceCents,
      callId: call?.id ?? null,
      externalRef: movement.externalRef ?? null,
      note: movement.note ?? null,
      period: localTime(nowMs, movement.timeZone).period,
      createdAtMs: nowMs,
    };
    this.entries.push(entry);
    if (type === 'charge' || type === 'credit') this.rollups.countEntry(entry, call);
    this.touch(wallet, call?.id);
    return entry;
  }

  hold(wallet: Wallet, hold: Hold): void {
    wallet.heldCents += hold.amountCents;
    this.holds.set(hold.callId, hold);
    this.touch(wallet, hold.callId);
  }

  release(wallet: Wallet, { callId, amountCents }: Hold): void {
    wallet.heldCents -= amountCents;
    if (!this.holds.delete(callId)) this.released.push(callId);
    this.touch(wallet, callId);
  }

  /** Marks a wallet to be written, and one of its calls as changed for the workspace's feed. */
  touch(wallet: Wallet, callId?: string): void {
    const callIds = getOrAdd(this.changedCallIds, wallet, () => new Set<string>());
    if (callId) callIds.add(callId);
  }

  changes(): BookChanges {
    const { callTotals, marketTotals, statementLines, talkTimes, bidDays } = this.rollups;
    return {
      wallets: [...this.changedCallIds].map(([wallet, ids]) => ({ ...wallet, callIds: [...ids] })),
      walletEntries: this.entries,
      holds: [...this.holds.values()],
      released: this.released,
      callTotals,
      marketTotals,
      statementLines: [...statementLines.values()],
      talkTimes: [...talkTimes.values()],
      bidDays: [...bidDays.values()],
    };
  }
}
