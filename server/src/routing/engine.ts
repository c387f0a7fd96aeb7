import type { CallEvent, EventResult, RouteAnswer, RouteRequest } from '@ppc/core/contract/switch';
import type { FastifyBaseLogger } from 'fastify';
import { sql } from 'kysely';
import type { Database } from '../db/open';
import type { CallRow } from '../db/schema/calls';
import type { Clock } from '../platform/clock';
import type { CallChange } from '../platform/live';
import type { Settings } from '../settings';
import { applyEvent, giveUp } from './events';
import { BatchQueue } from './queue';
import { route } from './route';
import { SkipTally } from './skips';
import { Writer, type Command } from './writer';

/** After a start, switches first deliver the ends that they could not. */
const SWEEP_GRACE_MS = 30_000;
const MOST_PER_SWEEP = 5000;

/** Each promise resolves once its effects are committed. Never await one inside a transaction. */
export interface Engine {
  route(request: RouteRequest): Promise<RouteAnswer>;
  report(events: CallEvent[]): Promise<EventResult[]>;
  /** False if the call is not in flight. */
  closeCall(id: string): Promise<boolean>;
  /** Closes the calls whose end is overdue. */
  sweep(): Promise<void>;
  flushSkips(): Promise<void>;
  close(): Promise<void>;
}

interface EngineOptions {
  database: Database;
  clock: Clock;
  settings: Pick<Settings, 'defaultCountry'>;
  log: Pick<FastifyBaseLogger, 'error'>;
  onCallsChanged(changes: CallChange[]): void;
  random?: () => number;
}

export function createEngine(options: EngineOptions): Engine {
  const { database, clock, log, onCallsChanged, random = Math.random } = options;
  const { db } = database;
  const routeOptions = { defaultCountry: options.settings.defaultCountry, random };
  const startedAtMs = clock.nowMs();
  const writer = new Writer(database.routingDb);
  const skips = new SkipTally();
  const logFailure = (error: unknown): void =>
    log.error({ stack: (error as Error).stack }, 'Routing could not finish a follow-up');

  const queue = new BatchQueue<Command>(async (commands) => {
    const { batch, results } = await writer.write(commands);
    // The batch is committed, so nothing after this may fail it.
    try {
      batch.skips.addTo(skips);
      onCallsChanged(
        [...batch.calls].map(({ id, buyerWorkspaceId }) => ({ id, buyerWorkspaceId })),
      );
    } catch (error) {
      logFailure(error);
    }
    return results;
  });
  const submit = <Result>(commands: Command<Result>[]): Promise<Result[]> =>
    queue.submit(commands) as Promise<Result[]>;

  function giveUpOn(
    calls: Pick<CallRow, 'id' | 'switchCallId'>[],
    reason: 'timed_out' | 'closed_by_admin',
  ): Promise<boolean[]> {
    const nowMs = clock.nowMs();
    return submit(
      calls.map((call) => ({
        switchCallId: call.switchCallId,
        isNewCall: false,
        nowMs,
        run: (batch) => giveUp(batch, call, reason, nowMs),
      })),
    );
  }
  const calls = db.selectFrom('calls').select(['id', 'switchCallId']);

  return {
    async route(request) {
      const nowMs = clock.nowMs();
      const [answer] = await submit([
        {
          switchCallId: request.callId,
          isNewCall: (request.attempt ?? 1) === 1,
          nowMs,
          run: (batch) => route(batch, request, nowMs, routeOptions),
        },
      ]);
      return answer as RouteAnswer;
    },
    report(events) {
      const nowMs = clock.nowMs();
      return submit(
        events.map((event) => ({
          switchCallId: event.callId,
          isNewCall: false,
          nowMs,
          run: (batch) => applyEvent(batch, event, nowMs),
        })),
      );
    },
    async closeCall(id) {
      const found = await calls.where('id', '=', id).execute();
      return (await giveUpOn(found, 'closed_by_admin')).includes(true);
    },
    async sweep() {
      if (clock.nowMs() - startedAtMs < SWEEP_GRACE_MS) return;
      const overdue = await calls
        .where(sql<boolean>`id = any (array(select call_id from holds))`)
        .where('deadlineMs', '<=', clock.nowMs())
        .limit(MOST_PER_SWEEP)
        .execute();
      await giveUpOn(overdue, 'timed_out');
    },
    flushSkips: () => skips.flush(db),
    async close() {
      await queue.close();
      await skips.flush(db).catch(logFailure);
    },
  };
}
