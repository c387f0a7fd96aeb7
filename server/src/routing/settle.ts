import type { EndReason } from '@ppc/core/contract/switch';
import { isQualified, talkSeconds } from '@ppc/core/rules/qualification';
import { availableCents } from '../ledger/wallets';
import type { Batch } from './batch';
import { awaitsRealEnd, holdOf, type SoldCall } from './call';

interface End {
  talkMs: number;
  reason?: EndReason | null;
  /** The switch's time, for the timeline only. */
  at?: number | null;
}

function recordEnd(batch: Batch, call: SoldCall, { talkMs, reason, at }: End, nowMs: number): void {
  const wasAnswered = talkMs > 0 || call.answeredAtMs !== null;
  call.state = wasAnswered ? 'completed' : 'missed';
  call.deadlineMs = null;
  call.endedAtMs = at ?? nowMs;
  if (wasAnswered) call.answeredAtMs ??= call.endedAtMs - Math.round(talkMs);
  call.endReason = reason ?? null;
  call.durationSec = talkSeconds(talkMs);
  call.qualified = isQualified(call.durationSec, call.bufferSec);
  if (reason === 'lost' || reason === 'timed_out' || reason === 'closed_by_admin') {
    batch.flag(call, reason);
  }
  batch.change(call);
}

function charge(batch: Batch, call: SoldCall, nowMs: number): void {
  call.chargeCents = call.priceCents;
  const capDay = batch.usage.bidDay(call.bidId, call.capDay);
  capDay.chargedCalls += 1;
  capDay.spendCents += call.chargeCents;
  batch.journal.post(batch.usage.wallet(call.buyerWorkspaceId), {
    type: 'charge',
    amountCents: call.chargeCents,
    nowMs,
    timeZone: batch.market.bids.get(call.bidId)?.timeZone ?? 'UTC',
    call,
  });
}

/** Ends a call in flight: releases its holds and, if it qualified, charges it. */
export function endCall(batch: Batch, call: SoldCall, end: End, nowMs: number): void {
  const wasRinging = call.state === 'ringing';
  const hold = holdOf(call);
  batch.usage.occupy(hold, -1);
  batch.journal.release(batch.usage.wallet(call.buyerWorkspaceId), hold);
  recordEnd(batch, call, end, nowMs);
  if (call.qualified) charge(batch, call, nowMs);
  batch.journal.rollups.countCall(call);

  // A missing end is the switch's fault, and a caller's cancel is nobody's.
  if (awaitsRealEnd(call)) return;
  if (call.state === 'completed') {
    if (wasRinging) batch.judge(call, 'answered', nowMs);
    batch.judge(call, call.qualified ? 'qualified' : 'short', nowMs);
  } else if (end.reason === 'failed') batch.judge(call, 'missed', nowMs);
}

/** Settles a call that was given up on. Its holds are gone, so its cap and funds may be too. */
export function endCallLate(batch: Batch, call: SoldCall, end: End, nowMs: number): void {
  const { rollups } = batch.journal;
  rollups.countCall(call, -1);
  recordEnd(batch, call, end, nowMs);
  const { chargedCalls, inFlight } = batch.usage.bidDay(call.bidId, call.capDay);
  const hasSlot = chargedCalls + inFlight < call.dailyCap;
  const hasFunds = availableCents(batch.usage.wallet(call.buyerWorkspaceId)) >= call.priceCents;
  if (call.qualified && hasSlot && hasFunds) charge(batch, call, nowMs);
  rollups.countCall(call);
}
