import { z } from 'zod';
import { endpoint } from './define';
import { instant, text, wholeNumber } from './fields';

export const REJECT_REASONS = [
  'unknown_number',
  'campaign_inactive',
  'outside_geo',
  'no_buyer',
  'too_many_attempts',
  'call_ended',
] as const;
export type RejectReason = (typeof REJECT_REASONS)[number];

const SWITCH_END_REASONS = [
  'caller',
  'buyer',
  'max_length',
  'cancelled',
  'failed',
  'lost',
] as const;

/** The last two are the server's own, for a call whose end has not come. */
export const END_REASONS = [...SWITCH_END_REASONS, 'timed_out', 'closed_by_admin'] as const;
export type EndReason = (typeof END_REASONS)[number];

export const FLAG_REASONS = [
  'lost',
  'timed_out',
  'closed_by_admin',
  'missed_run',
  'short_run',
  'manual',
] as const;
export type FlagReason = (typeof FLAG_REASONS)[number];

const EVENTS_PER_BATCH = 500;
const LONGEST_TALK_MS = 2 ** 31 - 1;
const YEAR_3000_MS = Date.UTC(3000, 0);

const shortText = text(200);
const callId = shortText.min(1, 'Give the call an id.');
const attempt = wholeNumber(1, 1_000_000).nullish();

const routeRequest = z
  .object({
    callId,
    attempt,
    from: shortText.nullish(),
    to: shortText.nullish(),
    campaignId: shortText.nullish(),
    region: shortText.nullish(),
  })
  .refine(({ to, campaignId }) => to || campaignId, {
    path: ['to'],
    error: 'Send the dialled number as "to", or a "campaignId".',
  });
export type RouteRequest = z.output<typeof routeRequest>;

const routeAnswer = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('dial'),
    target: z.string(),
    ringSec: z.int(),
    maxSec: z.int(),
    record: z.boolean(),
  }),
  z.object({ action: z.literal('reject'), reason: z.enum(REJECT_REASONS) }),
]);
export type RouteAnswer = z.output<typeof routeAnswer>;

/** A clock that was never set must not cost the call its end, so the server's time stands in. */
const switchTime = instant.transform((atMs) => (atMs > 0 && atMs < YEAR_3000_MS ? atMs : null));

const eventFields = { callId, attempt, at: switchTime.nullish() };

export const callEvent = z.discriminatedUnion('type', [
  z.object({ type: z.literal('answered'), ...eventFields }),
  z.object({
    type: z.literal('ended'),
    ...eventFields,
    talkMs: z.number().min(0).max(LONGEST_TALK_MS),
    reason: z.enum(SWITCH_END_REASONS).nullish(),
  }),
]);
export type CallEvent = z.output<typeof callEvent>;

const eventResult = z.object({
  status: z.enum(['applied', 'ignored', 'invalid']),
  message: z.string().optional(),
});
export type EventResult = z.output<typeof eventResult>;

export const switchEndpoints = {
  routeCall: endpoint({
    method: 'POST',
    path: '/switch/route',
    summary: 'Ask where to send a call',
    access: 'switch',
    body: routeRequest,
    output: routeAnswer,
  }),
  reportCallEvents: endpoint({
    method: 'POST',
    path: '/switch/events',
    summary: 'Report that calls were answered or ended',
    access: 'switch',
    body: z.object({
      // Checked one by one, since a bad event that failed its batch would block the switch's queue.
      events: z
        .array(z.unknown(), 'Send a list of events.')
        .max(EVENTS_PER_BATCH, `Send at most ${EVENTS_PER_BATCH} events a batch.`)
        .describe(
          'Each is {type: "answered", callId, attempt?, at?} or ' +
            '{type: "ended", callId, attempt?, at?, talkMs, reason?}.',
        ),
    }),
    output: z.object({ results: z.array(eventResult) }),
  }),
};
