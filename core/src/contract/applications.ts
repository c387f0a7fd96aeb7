import { z } from 'zod';
import { endpoint } from './define';
import { id, idParams, instant, name, page, text, wholeNumber } from './fields';
import { country, timeZone, website } from './identityFields';

export const APPLICANT_KINDS = ['buyer', 'agency', 'publisher'] as const;
const VERTICALS_HINT = 'Name from 1 to 20 verticals, such as Insurance.';

export const applicationSchema = z.object({
  id,
  workspaceId: id,
  legalName: z.string(),
  website: z.string(),
  expectedDailyCalls: z.int(),
  verticals: z.array(z.string()),
  termsVersion: z.int(),
  submittedAt: instant,
  decision: z.enum(['pending', 'approved', 'rejected', 'info_requested']),
  reason: z.string().nullable(),
});
export type Application = z.output<typeof applicationSchema>;

export const applicationFields = z.object({
  legalName: name,
  country,
  website,
  expectedDailyCalls: wholeNumber(1, 1_000_000),
  verticals: z.array(name, VERTICALS_HINT).min(1, VERTICALS_HINT).max(20, VERTICALS_HINT),
  timeZone: timeZone.optional(),
});

export const applicationsEndpoints = {
  submitApplication: endpoint({
    method: 'POST',
    path: '/applications',
    summary: 'Apply for a workspace, as its owner',
    access: 'signedIn',
    body: applicationFields.extend({
      kind: z.enum(APPLICANT_KINDS, 'Choose buyer, agency or publisher.').default('buyer'),
      referralCode: text(200).nullish(),
    }),
    output: applicationSchema,
  }),
  listApplications: endpoint({
    method: 'GET',
    path: '/applications',
    summary: "The current workspace's application, if it made one",
    access: 'application.read',
    output: page(applicationSchema),
  }),
  resubmitApplication: endpoint({
    method: 'PATCH',
    path: '/applications/:id',
    summary: 'Answer a request for information, and send the application back to review',
    access: 'application.write',
    params: idParams,
    body: applicationFields.partial(),
    output: applicationSchema,
  }),
};
