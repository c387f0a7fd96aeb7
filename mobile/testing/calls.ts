import type { Call, CallSummary } from '@ppc/core/contract/calls';
import { testId } from './people';

const FIRST_START_MS = Date.parse('2027-03-16T15:00:00Z');

/** A charged call. A higher number starts later. */
export function callOf(number: number, changes: Partial<Call> = {}): Call {
  const startedAt = changes.startedAt ?? FIRST_START_MS + number * 1000;
  return {
    id: testId(number),
    switchCallId: `switch-${number}`,
    campaignId: testId(8001),
    campaignName: 'Auto Insurance',
    buyerWorkspaceId: testId(9002),
    destinationId: testId(8002),
    destinationName: 'Main line',
    state: 'completed',
    startedAt,
    localTime: new Date(startedAt).toISOString().slice(0, 19).replace('T', ' '),
    answeredAt: startedAt + 5000,
    endedAt: startedAt + 125_000,
    endReason: 'caller',
    durationSec: 120,
    qualified: true,
    charge: 3500,
    bidAmount: 3500,
    bufferSec: 90,
    callerNumber: '+15125550142',
    callerArea: `Area ${number}`,
    region: 'US-TX',
    repeatOfCallId: null,
    recordingKey: null,
    qualityFlag: false,
    dispute: null,
    version: 3,
    ...changes,
  };
}

export const SUMMARY: CallSummary = {
  spend: 124_700,
  balance: 375_300,
  calls: 52,
  qualified: 33,
  liveNow: 2,
  averageTalkSec: 221,
  lowFunds: null,
  notReceiving: null,
};
