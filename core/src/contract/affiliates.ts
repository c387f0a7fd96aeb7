import { z } from 'zod';
import { WORKSPACE_STATUSES } from '../access/workspaces';
import { readAmount } from '../rules/money';
import { endpoint } from './define';
import { amount, id, idParams, instant, money, page, pageQuery } from './fields';

const MAX_PAYOUT_CENTS = 100_000_000_000;
const RATE_HINT = 'Enter a percentage from 0 to 100, with at most two decimals.';

/** A percentage as typed (`7.5`, `7,5 %`), read as basis points. */
const typedRate = z
  .union([z.string().max(40, RATE_HINT), z.number()], RATE_HINT)
  .transform((typed, check) => {
    const reading = readAmount(String(typed).replace(/%\s*$/, ''));
    if ('cents' in reading && reading.cents <= 10_000) return reading.cents;
    check.addIssue(RATE_HINT);
    return z.NEVER;
  });

/** `"5.00"` percent on the wire, basis points in code. */
const rate = money;

const commissionStatus = z.enum(['pending', 'approved', 'paid']);
export type CommissionStatus = z.output<typeof commissionStatus>;

const referralSchema = z.object({
  id,
  affiliateUserId: id,
  workspaceId: id,
  workspaceName: z.string(),
  workspaceStatus: z.enum(WORKSPACE_STATUSES),
  createdAt: instant,
});
export type Referral = z.output<typeof referralSchema>;

const commissionSchema = z.object({
  id,
  referralId: id,
  affiliateName: z.string(),
  workspaceName: z.string(),
  period: z.string(),
  /** The month's charges less the credits on those calls. */
  base: money,
  rate,
  amount: money,
  status: commissionStatus,
  createdAt: instant,
});
export type Commission = z.output<typeof commissionSchema>;

const payoutSchema = z.object({
  id,
  affiliateUserId: id,
  affiliateName: z.string(),
  amount: money,
  paidAt: instant,
});
export type Payout = z.output<typeof payoutSchema>;

const earnings = z.object({ pending: money, approved: money, paid: money });

const affiliateSchema = earnings.extend({ id, name: z.string(), rate });
export type Affiliate = z.output<typeof affiliateSchema>;

const commissionsQuery = pageQuery.extend({ status: commissionStatus.optional() });

export const affiliatesEndpoints = {
  getReferralCode: endpoint({
    method: 'GET',
    path: '/affiliate/code',
    summary: 'The code that applicants enter, and the rate that it earns',
    access: 'referrals.read',
    output: z.object({ code: z.string(), rate }),
  }),
  listReferrals: endpoint({
    method: 'GET',
    path: '/affiliate/referrals',
    summary: 'The workspaces that applied with the code',
    access: 'referrals.read',
    query: pageQuery,
    output: page(referralSchema),
  }),
  getEarnings: endpoint({
    method: 'GET',
    path: '/affiliate/earnings',
    summary: 'Commissions added up by status',
    access: 'commissions.read',
    output: earnings,
  }),
  listCommissions: endpoint({
    method: 'GET',
    path: '/affiliate/commissions',
    summary: 'One commission for each month of a referred workspace',
    access: 'commissions.read',
    query: commissionsQuery,
    output: page(commissionSchema),
  }),
  listPayouts: endpoint({
    method: 'GET',
    path: '/affiliate/payouts',
    summary: 'Payouts received',
    access: 'payouts.read',
    query: pageQuery,
    output: page(payoutSchema),
  }),
  listAffiliates: endpoint({
    method: 'GET',
    path: '/admin/affiliates',
    summary: 'Each affiliate with its rate and earnings',
    access: 'admin',
    query: pageQuery,
    output: page(affiliateSchema),
  }),
  setAffiliateRate: endpoint({
    method: 'PATCH',
    path: '/admin/affiliates/:id',
    summary: 'Sets the percentage for commissions not yet worked out',
    access: 'admin',
    params: idParams,
    body: z.object({ rate: typedRate }),
    output: affiliateSchema,
  }),
  listAdminCommissions: endpoint({
    method: 'GET',
    path: '/admin/commissions',
    summary: 'The commissions of every affiliate',
    access: 'admin',
    query: commissionsQuery,
    output: page(commissionSchema),
  }),
  approveCommission: endpoint({
    method: 'POST',
    path: '/admin/commissions/:id/approve',
    summary: 'Approves a pending commission',
    access: 'admin',
    params: idParams,
    output: commissionSchema,
  }),
  listAdminPayouts: endpoint({
    method: 'GET',
    path: '/admin/payouts',
    summary: 'The payouts to every affiliate',
    access: 'admin',
    query: pageQuery,
    output: page(payoutSchema),
  }),
  recordPayout: endpoint({
    method: 'POST',
    path: '/admin/affiliates/:id/payouts',
    summary: 'Records a payout made outside, which must equal the approved commissions',
    access: 'admin',
    params: idParams,
    body: z.object({ amount: amount(1, MAX_PAYOUT_CENTS) }),
    output: payoutSchema,
  }),
};
