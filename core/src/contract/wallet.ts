import { z } from 'zod';
import { endpoint } from './define';
import { amount, id, instant, money, page, pageQuery, text } from './fields';

export const MIN_FUNDING_CENTS = 5_000;
export const MAX_FUNDING_CENTS = 5_000_000;

export const entryType = z.enum(['funding', 'charge', 'credit', 'refund']);
export type EntryType = z.output<typeof entryType>;

export const fundingStatus = z.enum(['pending', 'confirmed', 'declined']);
export type FundingStatus = z.output<typeof fundingStatus>;

const entrySchema = z.object({
  id,
  workspaceId: id,
  type: entryType,
  amount: money,
  balanceAfter: money,
  externalRef: z.string().nullable(),
  /** The campaign of a call, the reference of a funding, or an admin's reason. */
  description: z.string(),
  createdAt: instant,
});
export type WalletEntry = z.output<typeof entrySchema>;

export const fundingSchema = z.object({
  id,
  workspaceId: id,
  amount: money,
  /** What really arrived, once confirmed. */
  received: money.nullable(),
  status: fundingStatus,
  reference: z.string(),
  createdAt: instant,
});

const ownFundingSchema = fundingSchema.extend({
  /** How to make the transfer, while it is pending. */
  instructions: z.string().nullable(),
});
export type Funding = z.output<typeof ownFundingSchema>;

export const fundingsQuery = pageQuery.extend({ status: fundingStatus.optional() });

export const walletEndpoints = {
  getWallet: endpoint({
    method: 'GET',
    path: '/wallet',
    summary: 'The balance, and the part of it held for calls in flight',
    access: 'wallet.read',
    output: z.object({ balance: money, held: money, currency: z.string() }),
  }),
  listWalletEntries: endpoint({
    method: 'GET',
    path: '/wallet/entries',
    summary: 'Every movement of money',
    access: 'wallet.read',
    query: pageQuery.extend({ type: entryType.optional() }),
    output: page(entrySchema),
  }),
  fundWallet: endpoint({
    method: 'POST',
    path: '/wallet/fund',
    summary: 'Adds funds. With the same Idempotency-Key header, a retry never pays twice.',
    access: 'wallet.fund',
    body: z.object({
      amount: amount(MIN_FUNDING_CENTS, MAX_FUNDING_CENTS),
      card: text(40).optional(),
    }),
    output: ownFundingSchema,
  }),
  listFundings: endpoint({
    method: 'GET',
    path: '/wallet/fundings',
    summary: 'Requests for funds, pending transfers included',
    access: 'wallet.read',
    query: fundingsQuery,
    output: page(ownFundingSchema),
  }),
};
