import { z } from 'zod';
import { BLOCKERS } from '../rules/blockers';
import { CALL_STATES } from '../rules/qualification';
import { endpoint } from './define';
import { disputeSchema } from './disputes';
import {
  id,
  idParams,
  instant,
  localDate,
  money,
  page,
  pageQuery,
  searchText,
  signedUrl,
  text,
  wholeNumber,
} from './fields';
import { END_REASONS } from './switch';

export const callSchema = z.object({
  id,
  switchCallId: z.string().nullable(),
  campaignId: id,
  campaignName: z.string(),
  buyerWorkspaceId: id,
  destinationId: id,
  destinationName: z.string(),
  state: z.enum(CALL_STATES),
  startedAt: instant,
  /** `startedAt` as `YYYY-MM-DD HH:mm:ss` in the workspace's time zone. */
  localTime: z.string(),
  answeredAt: instant.nullable(),
  endedAt: instant.nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  durationSec: z.int(),
  qualified: z.boolean(),
  charge: money,
  /** The terms frozen on the call when it was routed. */
  bidAmount: money,
  bufferSec: z.int(),
  /** Null when it was withheld, and for a call that this buyer did not answer. */
  callerNumber: z.string().nullable(),
  callerArea: z.string().nullable(),
  region: z.string().nullable(),
  /** This caller's last charged call in the 30 days before. */
  repeatOfCallId: id.nullable(),
  recordingKey: z.string().nullable(),
  qualityFlag: z.boolean(),
  dispute: disputeSchema.nullable(),
  version: z.int(),
});
export type Call = z.output<typeof callSchema>;

/** What a socket hears. Each event passes the access check and output schema of `getCall`. */
export interface CallEvents {
  'call:update': (call: z.input<typeof callSchema>) => void;
}

export const socketAuth = z.object({ token: z.string(), workspaceId: z.string().nullish() });

/** The `region` of calls from nowhere known. */
export const UNKNOWN_REGION = 'unknown';

const callFilter = z.object({
  from: localDate.optional(),
  to: localDate.optional(),
  campaignId: id.optional(),
  qualified: z.stringbool('Use true or false.').optional(),
  /** A caller's number in any spelling. Part of one, like the next two, looks back 31 days. */
  search: searchText.regex(/^$|\d/, 'Search by the digits of a phone number.').optional(),
  destinationId: id.optional(),
  region: text(10).optional(),
});
export type CallFilter = z.output<typeof callFilter>;

export const GROUPINGS = ['hour', 'day', 'campaign', 'destination', 'region'] as const;
export type Grouping = (typeof GROUPINGS)[number];

/** How much of a call's `localTime` is the key of its hour or day. */
export const TIME_KEY_LENGTH = { hour: 13, day: 10 } as const;
export type TimeGrouping = keyof typeof TIME_KEY_LENGTH;

const callGroupSchema = z.object({
  /** The start of a `localTime` for an hour or a day; else an id or a region. */
  key: z.string(),
  name: z.string(),
  calls: z.int(),
  qualified: z.int(),
  charge: money,
});
export type CallGroup = z.output<typeof callGroupSchema>;

const callSummarySchema = z.object({
  spend: money,
  calls: z.int(),
  qualified: z.int(),
  liveNow: z.int(),
  averageTalkSec: z.int(),
  /** Null where the workspace has no wallet service. */
  balance: money.nullable(),
  /** Set when the balance will not cover three days at the recent pace. */
  lowFunds: z.object({ dailySpend: money }).nullable(),
  /** Set when no bid can get a call. */
  notReceiving: z
    .object({ reason: z.enum([...BLOCKERS, 'no_bids']), campaignId: id.nullable() })
    .nullable(),
});
export type CallSummary = z.output<typeof callSummarySchema>;

export const callsEndpoints = {
  listCalls: endpoint({
    method: 'GET',
    path: '/calls',
    summary: "The workspace's calls. newerThan and olderThan give the page beside one call",
    access: 'calls.read',
    query: pageQuery.extend({
      ...callFilter.shape,
      newerThan: id.optional(),
      olderThan: id.optional(),
    }),
    output: page(callSchema),
  }),
  listCallChanges: endpoint({
    method: 'GET',
    path: '/calls/changes',
    summary: 'The calls that changed since an earlier seq, which is read before the list itself',
    access: 'calls.read',
    query: z.object({
      since: z.coerce.number<number>().pipe(wholeNumber(0, Number.MAX_SAFE_INTEGER)).optional(),
    }),
    output: z.object({
      /** Null without `since`, or when too much has changed: read the list afresh. */
      items: z.array(callSchema).nullable(),
      seq: z.int(),
      serverTime: instant,
    }),
  }),
  listCallGroups: endpoint({
    method: 'GET',
    path: '/calls/groups',
    summary: 'Totals of whole groups of calls. Hours and days come in pages',
    access: 'calls.read',
    query: pageQuery.extend({ ...callFilter.shape, groupBy: z.enum(GROUPINGS) }),
    output: page(callGroupSchema).extend({
      /** Set when the totals were cut to 31 days: the first day that they cover. */
      cutFrom: localDate.nullable(),
    }),
  }),
  getCallSummary: endpoint({
    method: 'GET',
    path: '/calls/summary',
    summary: "Today's figures, and what stands in the way of more calls",
    access: 'calls.read',
    output: callSummarySchema,
  }),
  exportCalls: endpoint({
    method: 'GET',
    path: '/calls/export',
    summary: 'A short-lived link to a CSV of the filtered calls',
    access: 'calls.read',
    query: callFilter,
    output: signedUrl,
  }),
  downloadCalls: endpoint({
    method: 'GET',
    path: '/files/calls.csv',
    summary: 'The CSV behind an export link',
    access: 'signedUrl',
    query: callFilter.extend({ workspaceId: id }),
    download: ['text/csv'],
  }),
  getCall: endpoint({
    method: 'GET',
    path: '/calls/:id',
    summary: 'One call',
    access: 'calls.read',
    params: idParams,
    output: callSchema,
  }),
};
