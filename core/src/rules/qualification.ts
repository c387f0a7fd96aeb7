export const CALL_STATES = ['ringing', 'live', 'completed', 'missed'] as const;
export type CallState = (typeof CALL_STATES)[number];

export function effectiveBufferSec(campaignBufferSec: number, overrideSec: number | null): number {
  return overrideSec ?? campaignBufferSec;
}

/** Rounded down, so that rounding never carries a call over its buffer. */
export function talkSeconds(talkMs: number): number {
  return Math.floor(talkMs / 1000);
}

export function isQualified(durationSec: number, bufferSec: number): boolean {
  return durationSec >= bufferSec;
}
