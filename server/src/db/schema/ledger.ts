import { ledgerRoutinesSql } from './ledgerRoutines';

export const ledgerSql = `
create table books (
  only_row boolean primary key default true check (only_row),
  revision bigint not null default 0,
  market_revision uuid not null default gen_random_uuid()
);
insert into books default values;

create table wallets (
  workspace_id uuid primary key,
  balance_cents bigint not null check (balance_cents >= 0),
  held_cents bigint not null check (held_cents between 0 and balance_cents),
  entry_count bigint not null,
  change_seq bigint not null
) with (fillfactor = 30);

create table wallet_entries (
  id uuid not null,
  workspace_id uuid not null,
  seq bigint not null,
  type text not null,
  amount_cents bigint not null check (amount_cents <> 0 and (amount_cents > 0) = (type in ('funding', 'credit'))),
  balance_after_cents bigint not null check (balance_after_cents >= 0),
  call_id uuid,
  external_ref text,
  note text,
  period text not null,
  created_at_ms bigint not null,
  primary key (workspace_id, seq)
);
create unique index one_entry_per_call on wallet_entries (call_id, type) where call_id is not null;
create index on wallet_entries (workspace_id, type, seq) where type <> 'charge';

create table holds (
  call_id uuid primary key,
  workspace_id uuid not null,
  campaign_id uuid not null,
  bid_id uuid not null,
  destination_id uuid not null,
  cap_day date not null,
  amount_cents bigint not null
);
create index on holds (workspace_id);

create table bid_days (
  bid_id uuid not null,
  day date not null,
  charged_calls integer not null,
  spend_cents bigint not null,
  primary key (day, bid_id)
) with (fillfactor = 50);

create table call_totals (
  buyer_workspace_id uuid,
  span_ms bigint not null,
  bucket_ms bigint not null,
  campaign_id uuid,
  publisher_workspace_id uuid,
  calls integer not null,
  answered integer not null,
  qualified integer not null,
  unsold integer not null,
  retried integer not null,
  talk_sec bigint not null,
  qualified_talk_sec bigint not null,
  spend_cents bigint not null,
  revenue_cents bigint not null,
  credit_cents bigint not null,
  payout_cents bigint not null,
  partner_margin_cents bigint not null,
  constraint call_totals_key unique nulls not distinct
    (buyer_workspace_id, span_ms, bucket_ms, campaign_id, publisher_workspace_id)
) with (fillfactor = 70);
create index on call_totals (span_ms, bucket_ms);
create index on call_totals (campaign_id, span_ms, bucket_ms);

create table market_totals (
  bucket_ms bigint primary key,
  calls integer not null,
  qualified integer not null,
  unsold integer not null,
  revenue_cents bigint not null
) with (fillfactor = 50);

create table statement_lines (
  workspace_id uuid not null,
  period text not null,
  campaign_id uuid,
  charged_calls integer not null,
  charge_cents bigint not null,
  credit_cents bigint not null,
  partner_margin_cents bigint not null,
  constraint statement_lines_key unique nulls not distinct (workspace_id, period, campaign_id)
) with (fillfactor = 50);

create table talk_times (
  campaign_id uuid not null,
  day_ms bigint not null,
  from_sec integer not null,
  calls integer not null,
  primary key (campaign_id, day_ms, from_sec)
) with (fillfactor = 70);
${ledgerRoutinesSql}`;

export type EntryType = 'funding' | 'charge' | 'credit' | 'refund';

export interface WalletEntryRow {
  id: string;
  workspaceId: string;
  /** 1, 2, 3… in each wallet, in balance order. */
  seq: number;
  type: EntryType;
  /** Signed. */
  amountCents: number;
  balanceAfterCents: number;
  callId: string | null;
  externalRef: string | null;
  note: string | null;
  /** `YYYY-MM` in the workspace's zone at the time of posting. */
  period: string;
  createdAtMs: number;
}

export interface CallMeasures {
  // Ended attempts, in the bucket in which they started.
  calls: number;
  answered: number;
  qualified: number;
  unsold: number;
  /** Attempts that follow a failed one, so `calls - retried` counts each caller once. */
  retried: number;
  talkSec: number;
  qualifiedTalkSec: number;
  spendCents: number;
  // Money, in the bucket in which it was posted. Payouts and margins are net of accepted disputes.
  revenueCents: number;
  creditCents: number;
  payoutCents: number;
  partnerMarginCents: number;
}

export interface LedgerTables {
  /** One row: the lock of all money and routing, and how a process knows its cache is current. */
  books: { revision: number; marketRevision: string };
  /** A workspace with no row has an empty wallet. */
  wallets: {
    workspaceId: string;
    balanceCents: number;
    heldCents: number;
    entryCount: number;
    changeSeq: number;
  };
  walletEntries: WalletEntryRow;
  /** One for each ringing or live call: its cap slot, its line and its price. */
  holds: {
    callId: string;
    workspaceId: string;
    campaignId: string;
    bidId: string;
    destinationId: string;
    capDay: string;
    amountCents: number;
  };
  bidDays: { bidId: string; day: string; chargedCalls: number; spendCents: number };
  /** Everything is here once for each span, so read it through `ledger/totals`. */
  callTotals: CallMeasures & {
    buyerWorkspaceId: string | null;
    spanMs: number;
    bucketMs: number;
    /** Null for an admin's correcting credit. */
    campaignId: string | null;
    publisherWorkspaceId: string | null;
  };
  /** The whole marketplace by the quarter of an hour, however many buyers it has. */
  marketTotals: { bucketMs: number } & Pick<
    CallMeasures,
    'calls' | 'qualified' | 'unsold' | 'revenueCents'
  >;
  statementLines: {
    workspaceId: string;
    period: string;
    campaignId: string | null;
    chargedCalls: number;
    chargeCents: number;
    creditCents: number;
    partnerMarginCents: number;
  };
  /** Answered calls by the UTC day of their start and their talk time, in steps of 5 s. */
  talkTimes: { campaignId: string; dayMs: number; fromSec: number; calls: number };
}
