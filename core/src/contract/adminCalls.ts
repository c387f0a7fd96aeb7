import { z } from 'zod';
import { SKIP_REASONS } from '../rules/blockers';
import { CALL_STATES } from '../rules/qualification';
import { endpoint } from './define';
import { id, idParams, instant, localDate, money, page, pageQuery, searchText } from './fields';
import { END_REASONS, FLAG_REASONS, REJECT_REASONS } from './switch';

/** Without a buyer the call was not sold, and `rejectReason` says why. */
const marketCallSchema = z.object({
  id,
  switchCallId: z.string(),
  attempt: z.int(),
  campaignId: id.nullable(),
  campaignName: z.string().nullable(),
  buyerWorkspaceId: id.nullable(),
  buyerName: z.string().nullable(),
  publisherName: z.string().nullable(),
  destinationName: z.string().nullable(),
  callerNumber: z.string().nullable(),
  callerArea: z.string().nullable(),
  state: z.enum(CALL_STATES),
  startedAt: instant,
  durationSec: z.int(),
  bufferSec: z.int(),
  qualified: z.boolean(),
  charge: money,
  rejectReason: z.enum(REJECT_REASONS).nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  recordingKey: z.string().nullable(),
  qualityFlag: z.boolean(),
  flagReason: z.enum(FLAG_REASONS).nullable(),
});
export type MarketCall = z.output<typeof marketCallSchema>;

const attemptSchema = marketCallSchema.extend({
  /** The leading bids at the moment of routing, best first. */
  bids: z.array(
    z.object({
      bidId: id,
      workspaceName: z.string(),
      rankValue: money,
      outcome: z.enum(['won', 'already_tried', ...SKIP_REASONS]),
    }),
  ),
});
export type Attempt = z.output<typeof attemptSchema>;

const tracedCallSchema = marketCallSchema.extend({ attempts: z.array(attemptSchema) });
export type TracedCall = z.output<typeof tracedCallSchema>;

const marketCallQuery = pageQuery.extend({
  only: z.enum(['flagged', 'unsold', 'active'], 'Choose flagged, unsold or active.').optional(),
  /** A caller's whole number in any spelling, a call's id, or the switch's id for it. */
  search: searchText.optional(),
  from: localDate.optional(),
  to: localDate.optional(),
});
export type MarketCallQuery = z.output<typeof marketCallQuery>;

export const adminCallsEndpoints = {
  listAdminCalls: endpoint({
    method: 'GET',
    path: '/admin/calls',
    summary: "Every buyer's calls, and those that nobody took",
    access: 'admin',
    query: marketCallQuery,
    output: page(marketCallSchema),
  }),
  getAdminCall: endpoint({
    method: 'GET',
    path: '/admin/calls/:id',
    summary: 'A call with its attempts, and why each leading bid won or was skipped',
    access: 'admin',
    params: idParams,
    output: tracedCallSchema,
  }),
  flagCall: endpoint({
    method: 'PATCH',
    path: '/admin/calls/:id',
    summary: 'Flags a call for review, or clears its flag',
    access: 'admin',
    params: idParams,
    body: z.object({ qualityFlag: z.boolean('Choose true or false.').optional() }),
    output: tracedCallSchema,
  }),
  closeCall: endpoint({
    method: 'POST',
    path: '/admin/calls/:id/close',
    summary: 'Closes a stuck call and releases what it holds. Only its real end can charge it.',
    access: 'admin',
    params: idParams,
    output: tracedCallSchema,
  }),
};
