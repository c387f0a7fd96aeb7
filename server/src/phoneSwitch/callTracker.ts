import type { Hop } from './nextHop';
import type { CallEvent, SwitchApi } from './switchApi';

/**
 * How long a vanished party can go unnoticed: the keep-alive's interval (30 s) and timer (5 s),
 * the wait for its reply (30 s) and the dialog module's grace (10 s).
 */
const UNCONFIRMED_MS = 75_000;
const TIMER_SLACK_MS = 2000;

export type Signal = 'answered' | 'caller' | 'buyer' | 'cancelled' | 'timeout';

export interface Dial extends Hop {
  ringSec: number;
  maxSec: number;
  record: boolean;
}

interface TrackedCall {
  /** The attempts that may be holding money: the last one asked for, and the last one answered. */
  asked: number;
  granted: number;
  maxSec: number;
  answeredAtMs?: number;
  routing?: Promise<unknown>;
}

interface Dependencies {
  api: Pick<SwitchApi, 'route'>;
  findHop(target: string): Promise<Hop>;
  emit(event: CallEvent): void;
}

/** Turns what Kamailio sees of each call into the switch API's requests and events. */
export class CallTracker {
  private readonly calls = new Map<string, TrackedCall>();
  private isStopping = false;

  constructor(private readonly deps: Dependencies) {}

  get liveCount(): number {
    return [...this.calls.values()].filter((call) => call.answeredAtMs).length;
  }

  /** Where to ring next, or null if nobody takes the call. */
  async nextDial(callId: string, from: string, to: string): Promise<Dial | null> {
    if (this.isStopping) throw new Error('the switch is stopping');
    const call = this.calls.get(callId) ?? { asked: 0, granted: 0, maxSec: 0 };
    this.calls.set(callId, call);
    const routing = this.route(call, { callId, from, to });
    call.routing = routing.catch(() => null);
    return routing;
  }

  private async route(
    call: TrackedCall,
    request: { callId: string; from: string; to: string },
  ): Promise<Dial | null> {
    for (;;) {
      call.asked += 1;
      const answer = await this.deps.api.route({ ...request, attempt: call.asked });
      call.granted = call.asked;
      if (answer.action === 'reject') {
        this.calls.delete(request.callId);
        return null;
      }
      call.maxSec = answer.maxSec;
      try {
        return { ...answer, ...(await this.deps.findHop(answer.target)) };
      } catch (error) {
        console.error(`Skipped a destination: ${(error as Error).message}`);
      }
    }
  }

  async signal(callId: string, signal: Signal, atMs: number): Promise<void> {
    const call = this.calls.get(callId);
    if (!call) return;
    const at = new Date(atMs).toISOString();
    if (signal === 'answered') {
      call.answeredAtMs = atMs;
      this.deps.emit({ type: 'answered', callId, attempt: call.granted, at });
      return;
    }
    this.calls.delete(callId);
    // An end that overtook its own route request would be ignored, and leave the hold behind.
    await call.routing;
    for (const attempt of new Set([call.asked, call.granted || call.asked])) {
      this.deps.emit({ type: 'ended', callId, attempt, at, ...this.outcome(call, signal, atMs) });
    }
  }

  private outcome(
    call: TrackedCall,
    signal: Exclude<Signal, 'answered'>,
    atMs: number,
  ): Pick<CallEvent, 'talkMs' | 'reason'> {
    if (!call.answeredAtMs) return { talkMs: 0, reason: 'cancelled' };
    const talkMs = Math.max(1, Math.floor(atMs - call.answeredAtMs));
    if (signal !== 'timeout') return { talkMs, reason: signal };
    if (this.isStopping) return { talkMs, reason: 'lost' };
    if (talkMs >= call.maxSec * 1000 - TIMER_SLACK_MS) return { talkMs, reason: 'max_length' };
    return { talkMs: Math.max(1, talkMs - UNCONFIRMED_MS), reason: 'lost' };
  }

  refuseNewCalls(): void {
    this.isStopping = true;
  }

  async endAll(atMs: number): Promise<void> {
    await Promise.all([...this.calls.keys()].map((id) => this.signal(id, 'timeout', atMs)));
  }
}
