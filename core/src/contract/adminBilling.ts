import { z } from 'zod';
import { endpoint } from './define';
import {
  amount,
  id,
  idParams,
  instant,
  money,
  page,
  pageQuery,
  requiredNote,
  searchText,
  text,
} from './fields';
import { fundingSchema, fundingsQuery, MAX_FUNDING_CENTS } from './wallet';

const TERMS_LIMIT = 100_000;
const MAX_ADJUSTMENT_CENTS = 100_000_000;

const adminFundingSchema = fundingSchema.extend({ workspaceName: z.string() });
export type AdminFunding = z.output<typeof adminFundingSchema>;

const adminWalletSchema = z.object({ id, name: z.string(), balance: money, held: money });
export type AdminWallet = z.output<typeof adminWalletSchema>;

const adjustmentType = z.enum(['refund', 'credit'], 'Choose a refund or a credit.');

const textsSchema = z.object({
  bankInstructions: z.string(),
  serviceTerms: z.string(),
  termsVersion: z.int(),
});
export type OperatorTexts = z.output<typeof textsSchema>;

export const adminBillingEndpoints = {
  listAdminFundings: endpoint({
    method: 'GET',
    path: '/admin/fundings',
    summary: 'Requests for funds from every workspace',
    access: 'admin',
    query: fundingsQuery,
    output: page(adminFundingSchema),
  }),
  decideFunding: endpoint({
    method: 'POST',
    path: '/admin/fundings/:id/decision',
    summary: 'Confirms a transfer, for the amount that really arrived, or declines it',
    access: 'admin',
    params: idParams,
    body: z.object({
      decision: z.enum(['confirmed', 'declined'], 'Choose confirmed or declined.'),
      amount: amount(1, MAX_FUNDING_CENTS).optional(),
    }),
    output: fundingSchema,
  }),
  listAdminWallets: endpoint({
    method: 'GET',
    path: '/admin/wallets',
    summary: 'The balance of each buying workspace',
    access: 'admin',
    query: pageQuery.extend({ search: searchText.optional() }),
    output: page(adminWalletSchema),
  }),
  adjustWallet: endpoint({
    method: 'POST',
    path: '/admin/wallets/:id/adjustments',
    summary: 'Records a refund or posts a correcting credit. Honours an Idempotency-Key header.',
    access: 'admin',
    params: idParams,
    body: z.object({
      type: adjustmentType,
      amount: amount(1, MAX_ADJUSTMENT_CENTS),
      reason: requiredNote,
    }),
    output: z.object({
      id,
      workspaceId: id,
      type: adjustmentType,
      amount: money,
      reason: z.string(),
      createdAt: instant,
    }),
  }),
  getOperatorTexts: endpoint({
    method: 'GET',
    path: '/admin/texts',
    summary: 'The bank instructions and the service terms',
    access: 'admin',
    output: textsSchema,
  }),
  updateOperatorTexts: endpoint({
    method: 'PATCH',
    path: '/admin/texts',
    summary: 'Changes the bank instructions or the service terms. Changed terms get a new version.',
    access: 'admin',
    body: z.object({
      bankInstructions: requiredNote.optional(),
      serviceTerms: text(TERMS_LIMIT).min(1, 'Fill this in.').optional(),
    }),
    output: textsSchema,
  }),
  getTerms: endpoint({
    method: 'GET',
    path: '/terms',
    summary: 'The service terms, as a web page',
    access: 'public',
    download: ['text/html'],
  }),
};
