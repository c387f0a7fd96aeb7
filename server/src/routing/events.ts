import type { CallEvent, EventResult } from '@ppc/core/contract/switch';
import type { CallRow } from '../db/schema/calls';
import type { Batch } from './batch';
import { awaitsRealEnd, isInFlight, isSold, MAX_TALK_SEC, PATIENCE_MS } from './call';
import { endCall, endCallLate } from './settle';

const APPLIED: EventResult = { status: 'applied' };
const IGNORED: EventResult = { status: 'ignored' };

export function applyEvent(batch: Batch, event: CallEvent, nowMs: number): EventResult {
  const attempts = batch.attempts.get(event.callId) ?? [];
  if (attempts.length > 1 && !event.attempt) {
    return {
      status: 'invalid',
      message: 'This call has several attempts: say which in "attempt".',
    };
  }
  const call = attempts.at(-1);
  if (!call || !isSold(call) || (event.attempt ?? call.attempt) !== call.attempt) return IGNORED;

  if (event.type === 'answered') {
    if (call.state !== 'ringing') return IGNORED;
    call.state = 'live';
    call.answeredAtMs = event.at ?? nowMs;
    call.deadlineMs = nowMs + MAX_TALK_SEC * 1000 + PATIENCE_MS;
    batch.change(call);
    batch.judge(call, 'answered', nowMs);
  } else if (isInFlight(call)) endCall(batch, call, event, nowMs);
  else if (awaitsRealEnd(call)) endCallLate(batch, call, event, nowMs);
  else return IGNORED;
  return APPLIED;
}

/** Closes an attempt whose end has not come, flagged and free, if it is still in flight. */
export function giveUp(
  batch: Batch,
  { id, switchCallId }: Pick<CallRow, 'id' | 'switchCallId'>,
  reason: 'timed_out' | 'closed_by_admin',
  nowMs: number,
): boolean {
  const call = batch.attempts.get(switchCallId)?.at(-1);
  if (call?.id !== id || !isSold(call) || !isInFlight(call)) return false;
  // It may have been answered since the sweep picked it.
  if (reason === 'timed_out' && (call.deadlineMs ?? 0) > nowMs) return false;
  endCall(batch, call, { talkMs: 0, reason }, nowMs);
  return true;
}
