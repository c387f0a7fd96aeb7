import { z } from 'zod';
import { DISPUTE_REASONS, DISPUTE_STATUSES } from '../rules/disputes';
import { endpoint } from './define';
import { id, idParams, instant, money, note, page, pageQuery } from './fields';

export const disputeSchema = z.object({
  id,
  callId: id,
  workspaceId: id,
  reason: z.enum(DISPUTE_REASONS),
  note: z.string(),
  status: z.enum(DISPUTE_STATUSES),
  decidedBy: id.nullable(),
  decidedAt: instant.nullable(),
  decisionNote: z.string().nullable(),
  createdAt: instant,
});
export type Dispute = z.output<typeof disputeSchema>;

const queuedDisputeSchema = disputeSchema.extend({
  workspaceName: z.string(),
  call: z.object({
    campaignName: z.string(),
    callerArea: z.string().nullable(),
    startedAt: instant,
    durationSec: z.int(),
    bufferSec: z.int(),
    charge: money,
    hasRecording: z.boolean(),
  }),
});
export type QueuedDispute = z.output<typeof queuedDisputeSchema>;

const disputeQuery = pageQuery.extend({ status: z.enum(DISPUTE_STATUSES).optional() });

export const disputesEndpoints = {
  submitDispute: endpoint({
    method: 'POST',
    path: '/calls/:id/dispute',
    summary: 'Dispute a charged call, once, within 7 days',
    access: 'disputes.use',
    params: idParams,
    body: z.object({ reason: z.enum(DISPUTE_REASONS, 'Choose a reason.'), note: note.default('') }),
    output: disputeSchema,
  }),
  listDisputes: endpoint({
    method: 'GET',
    path: '/disputes',
    summary: "The workspace's disputes",
    access: 'disputes.use',
    query: disputeQuery,
    output: page(disputeSchema),
  }),
  listAdminDisputes: endpoint({
    method: 'GET',
    path: '/admin/disputes',
    summary: 'Disputes of every workspace, each with its call',
    access: 'admin',
    query: disputeQuery,
    output: page(queuedDisputeSchema),
  }),
  decideDispute: endpoint({
    method: 'POST',
    path: '/admin/disputes/:id/decision',
    summary: 'Accept a dispute, which credits the charge, or reject it. The first decision stands',
    access: 'admin',
    params: idParams,
    body: z
      .object({
        decision: z.enum(['accepted', 'rejected'], 'Choose accepted or rejected.'),
        note: note.nullish(),
      })
      .refine((body) => body.decision === 'accepted' || body.note, {
        path: ['note'],
        error: 'Tell the buyer why.',
      }),
    output: disputeSchema,
  }),
};
