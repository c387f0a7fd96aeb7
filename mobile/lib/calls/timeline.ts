import type { Call } from '@ppc/core/contract/calls';
import type { EndReason } from '@ppc/core/contract/switch';
import type { Tone } from '@/constants/theme';

export interface Moment {
  label: string;
  tone: Tone;
  atMs: number;
}

const ENDINGS: Record<EndReason, string> = {
  caller: 'Caller hung up',
  buyer: 'You hung up',
  max_length: 'Ended at the length limit',
  cancelled: 'Caller gave up',
  failed: 'Rang out or was refused',
  lost: 'Connection lost',
  timed_out: 'Closed: no end was reported',
  closed_by_admin: 'Closed by an admin',
};

export function timelineOf(call: Call): Moment[] {
  const { dispute } = call;
  // The switch times these on its own clock, which must not put them out of order.
  const during = (ms: number): number => Math.max(call.startedAt, Math.min(ms, call.endedAt ?? ms));
  const answeredAt = call.answeredAt && during(call.answeredAt);
  const qualifiedAt = call.qualified && answeredAt ? during(answeredAt + call.bufferSec * 1000) : 0;
  const accepted = dispute?.status === 'accepted';
  const moments: [string, Tone, number | null | undefined][] = [
    [`Rang ${call.destinationName}`, 'violet', call.startedAt],
    ['Answered', 'blue', answeredAt],
    [`Reached the ${call.bufferSec} s buffer`, 'green', qualifiedAt],
    [
      call.endReason ? ENDINGS[call.endReason] : 'Ended',
      'grey',
      call.endedAt && during(call.endedAt),
    ],
    ['You disputed it', 'amber', dispute?.createdAt],
    [
      accepted ? 'Charge credited' : 'Charge upheld',
      accepted ? 'green' : 'red',
      dispute?.decidedAt,
    ],
  ];
  return moments.flatMap(([label, tone, atMs]) => (atMs ? [{ label, tone, atMs }] : []));
}
