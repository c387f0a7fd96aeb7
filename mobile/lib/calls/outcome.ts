import type { Call } from '@ppc/core/contract/calls';
import type { IconName, Tone } from '@/constants/theme';
import { formatDuration, formatPhone } from '@/lib/format';

export interface Outcome {
  label: string;
  tone: Tone;
  icon: IconName;
}

export const isInFlight = ({ state }: Pick<Call, 'state'>): boolean =>
  state === 'ringing' || state === 'live';

export function outcomeOf({ state, qualified }: Pick<Call, 'state' | 'qualified'>): Outcome {
  if (state === 'ringing') return { label: 'Ringing', tone: 'violet', icon: 'call-outline' };
  if (state === 'live') return { label: 'Live', tone: 'blue', icon: 'call' };
  if (state === 'missed') return { label: 'Missed', tone: 'red', icon: 'close-circle-outline' };
  return qualified
    ? { label: 'Qualified', tone: 'green', icon: 'checkmark-circle-outline' }
    : { label: 'Not qualified', tone: 'grey', icon: 'timer-outline' };
}

export const areaOf = ({ callerArea }: Pick<Call, 'callerArea'>): string =>
  callerArea ?? 'Unknown area';

/** Talk time so far, for a live call; else as it was billed. */
export function talkSecOf(call: Call, nowMs: number): number {
  if (call.state !== 'live') return call.durationSec;
  return Math.max(0, Math.floor((nowMs - (call.answeredAt ?? call.startedAt)) / 1000));
}

export function progressText(talkSec: number, bufferSec: number): string {
  return talkSec < bufferSec ? `Qualifies in ${bufferSec - talkSec} s` : 'Past the buffer';
}

/** Why the call was or was not charged, from the terms frozen on it. */
export function explainCharge(call: Call, money: (cents: number) => string): string {
  const buffer = `your ${call.bufferSec} s buffer`;
  const bid = `your ${money(call.bidAmount)} bid`;
  const talked = `Talked ${formatDuration(call.durationSec)}`;
  if (isInFlight(call)) return `You pay ${bid} only if the talk reaches ${buffer}.`;
  if (call.state === 'missed') return 'Nobody answered, so the call was free.';
  if (call.qualified && call.charge === 0) {
    return `${talked}, but its end came late, when your cap or balance had no room, so it was free.`;
  }
  if (call.qualified) {
    const reach = call.durationSec === call.bufferSec ? 'exactly' : 'past';
    return `${talked}, ${reach} ${buffer}, so you paid ${bid}.`;
  }
  if (call.endReason === 'timed_out' || call.endReason === 'closed_by_admin') {
    return 'The end of this call was never reported, so it was free.';
  }
  return `${talked}, ${call.bufferSec - call.durationSec} s short of ${buffer}, so it was free.`;
}

export function callerOf({ state, callerNumber }: Call): string {
  if (state === 'ringing') return 'Shown once answered';
  return state === 'missed' ? 'Hidden: not answered' : formatPhone(callerNumber);
}

export function lengthText({ state }: Call, talkSec: number): string {
  if (state === 'ringing') return 'ringing';
  return state === 'missed' ? 'no answer' : formatDuration(talkSec);
}
