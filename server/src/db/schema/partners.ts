import type { CommissionStatus } from '@ppc/core/contract/affiliates';

export const partnersSql = `
create table partner_prices (
  id uuid primary key,
  partner_id uuid not null references workspaces,
  customer_workspace_id uuid not null references workspaces,
  campaign_id uuid not null references campaigns,
  price_cents bigint not null check (price_cents > 0),
  created_at_ms bigint not null,
  unique (customer_workspace_id, campaign_id)
);

create table referral_codes (
  affiliate_id uuid primary key references workspaces,
  affiliate_user_id uuid not null references users,
  code text not null unique
);

create table affiliate_rates (
  affiliate_id uuid primary key references workspaces,
  rate_bps integer not null check (rate_bps between 0 and 10000)
);

create table referrals (
  id uuid primary key,
  affiliate_id uuid not null references referral_codes,
  workspace_id uuid not null unique references workspaces,
  created_at_ms bigint not null
);
create index on referrals (affiliate_id, created_at_ms, id);

create table payouts (
  id uuid primary key,
  affiliate_id uuid not null references referral_codes,
  amount_cents bigint not null check (amount_cents > 0),
  paid_at_ms bigint not null
);
create index on payouts (affiliate_id, paid_at_ms, id);

create table commissions (
  id uuid primary key,
  referral_id uuid not null references referrals,
  period text not null,
  base_cents bigint not null check (base_cents >= 0),
  rate_bps integer not null,
  amount_cents bigint not null,
  status text not null,
  payout_id uuid references payouts,
  created_at_ms bigint not null,
  unique (referral_id, period),
  check ((status = 'paid') = (payout_id is not null))
);
create index on commissions (status, created_at_ms, id);
`;

export interface PartnerTables {
  partnerPrices: {
    id: string;
    partnerId: string;
    customerWorkspaceId: string;
    campaignId: string;
    priceCents: number;
    createdAtMs: number;
  };
  referralCodes: { affiliateId: string; affiliateUserId: string; code: string };
  affiliateRates: { affiliateId: string; rateBps: number };
  referrals: { id: string; affiliateId: string; workspaceId: string; createdAtMs: number };
  payouts: { id: string; affiliateId: string; amountCents: number; paidAtMs: number };
  commissions: {
    id: string;
    referralId: string;
    period: string;
    baseCents: number;
    rateBps: number;
    amountCents: number;
    status: CommissionStatus;
    payoutId: string | null;
    createdAtMs: number;
  };
}
