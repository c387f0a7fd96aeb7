import { z } from 'zod';
import { WORKSPACE_KINDS } from '../access/workspaces';
import { applicationSchema } from './applications';
import { endpoint } from './define';
import { idParams, note, page, pageQuery } from './fields';

const reviewedApplicationSchema = applicationSchema.extend({
  kind: z.enum(WORKSPACE_KINDS),
  country: z.string(),
  /** Null while a partner's customer has not accepted its invitation. */
  ownerEmail: z.string().nullable(),
});
export type ReviewedApplication = z.output<typeof reviewedApplicationSchema>;

export const adminApplicationsEndpoints = {
  listAdminApplications: endpoint({
    method: 'GET',
    path: '/admin/applications',
    summary: "Buyers' and publishers' applications",
    access: 'admin',
    query: pageQuery.extend({ decision: applicationSchema.shape.decision.optional() }),
    output: page(reviewedApplicationSchema),
  }),
  decideApplication: endpoint({
    method: 'POST',
    path: '/admin/applications/:id/decision',
    summary: 'Approves or rejects an application, or asks for more information',
    access: 'admin',
    params: idParams,
    body: z
      .object({
        decision: z.enum(
          ['approved', 'rejected', 'info_requested'],
          'Choose "approved", "rejected" or "info_requested".',
        ),
        reason: note.nullish(),
      })
      .refine(({ decision, reason }) => decision !== 'rejected' || Boolean(reason), {
        path: ['reason'],
        message: 'Give the applicant a reason.',
      }),
    output: reviewedApplicationSchema,
  }),
};
