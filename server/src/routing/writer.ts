import { sql } from 'kysely';
import type { Db } from '../db/tables';
import { lockBooks } from '../ledger/wallets';
import { writeNextRevision } from '../ledger/write';
import { groupBy } from '../platform/maps';
import { Batch, type Attempts } from './batch';
import { awaitsRealEnd, isInFlight } from './call';
import { earliestDay, refreshSnapshot, shareSnapshot, type Snapshot } from './snapshot';
import { readCharges } from './usage';

export interface Command<Result = unknown> {
  switchCallId: string;
  /** A first attempt. If its call is known after all, the calls' unique index says so. */
  isNewCall: boolean;
  nowMs: number;
  /** Touches nothing but the batch, so that it can be run again. */
  run(batch: Batch): Result;
}

export interface Written {
  batch: Batch;
  results: unknown[];
}

const NO_REVISION = -1;

/**
 * Turns commands into one committed transaction. It keeps the books in memory between batches, so
 * as a rule that takes one statement. If anyone else has written since, that statement does
 * nothing, and the batch is run again under the lock on what the database holds.
 */
export class Writer {
  private snapshot: Snapshot | undefined;
  private attempts: Attempts = new Map();
  /** While another process is routing too, a try without the lock would only be wasted. */
  private isContended = false;

  constructor(private readonly db: Db) {}

  async write(commands: Command[]): Promise<Written> {
    const nowMs = commands.reduce((first, command) => Math.min(first, command.nowMs), Infinity);
    try {
      return (
        (await this.writeFromMemory(commands, nowMs)) ?? (await this.writeLocked(commands, nowMs))
      );
    } catch (error) {
      this.forget();
      throw error;
    }
  }

  private async writeFromMemory(commands: Command[], nowMs: number): Promise<Written | undefined> {
    const { snapshot } = this;
    if (this.isContended || snapshot?.usage.firstDay !== earliestDay(nowMs)) return undefined;
    if (snapshot.revision === NO_REVISION) return undefined;
    try {
      const written = await this.apply(this.db, snapshot, commands, true);
      if (written) return written;
    } catch (error) {
      if ((error as { constraint?: string }).constraint !== 'one_call_per_attempt') throw error;
    }
    this.forget();
    return undefined;
  }

  private writeLocked(commands: Command[], nowMs: number): Promise<Written> {
    return this.db.transaction().execute(async (trx) => {
      const snapshot = await refreshSnapshot(trx, this.snapshot, await lockBooks(trx), nowMs);
      this.isContended = snapshot !== this.snapshot;
      if (this.isContended) this.attempts.clear();
      this.snapshot = snapshot;
      const written = await this.apply(trx, snapshot, commands, false);
      if (!written) throw new Error('The books changed while they were locked');
      return written;
    });
  }

  private async apply(
    db: Db,
    snapshot: Snapshot,
    commands: Command[],
    trustNewCalls: boolean,
  ): Promise<Written | undefined> {
    const unknown = commands.filter(
      (command) =>
        !(trustNewCalls && command.isNewCall) && !this.attempts.has(command.switchCallId),
    );
    if (unknown.length > 0) await this.recall(db, snapshot, unknown);

    const batch = new Batch(snapshot.market, snapshot.usage, this.attempts);
    const results = commands.map((command) => command.run(batch));
    if (!(await writeNextRevision(db, snapshot.revision, batch.changes()))) return undefined;
    snapshot.revision += 1;
    shareSnapshot(snapshot);
    for (const { switchCallId } of commands) {
      if (!this.attempts.get(switchCallId)?.some(isInFlight)) this.attempts.delete(switchCallId);
    }
    return { batch, results };
  }

  private async recall(db: Db, { usage }: Snapshot, commands: Command[]): Promise<void> {
    const calls = await db
      .selectFrom('calls')
      .selectAll()
      .where(
        sql<boolean>`switch_call_id = any (${commands.map((command) => command.switchCallId)})`,
      )
      .orderBy('ordinal')
      .execute();
    for (const [switchCallId, attempts] of groupBy(calls, (call) => call.switchCallId)) {
      this.attempts.set(switchCallId, attempts);
    }
    // A late end is charged against the cap of its own day, however long ago that was.
    const unsettled = calls.filter((call) => isInFlight(call) || awaitsRealEnd(call));
    for (const day of new Set(unsettled.map((call) => call.capDay))) {
      if (day && day < usage.firstDay) await readCharges(db, usage, '=', day);
    }
  }

  /** Memory may hold changes that were never committed. The market is never changed, so it stays. */
  private forget(): void {
    if (this.snapshot) this.snapshot.revision = NO_REVISION;
    this.attempts = new Map();
  }
}
