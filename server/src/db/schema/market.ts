import type { BidSettings } from '@ppc/core/contract/bids';
import type { WeeklyHours } from '@ppc/core/rules/hours';
import type { ColumnType, Generated } from 'kysely';

export const marketSql = `
create table campaigns (
  id uuid primary key,
  name text not null,
  vertical text not null,
  status text not null,
  min_bid_cents bigint not null check (min_bid_cents > 0),
  buffer_sec integer not null check (buffer_sec > 0),
  max_buffer_sec integer not null check (max_buffer_sec >= buffer_sec),
  geo text[] not null default '{}',
  record boolean not null default false,
  created_at_ms bigint not null
);

create table offers (
  id uuid primary key,
  campaign_id uuid not null references campaigns,
  publisher_workspace_id uuid references workspaces,
  payout_cents bigint not null check (payout_cents >= 0),
  tracking_number text not null,
  status text not null,
  created_at_ms bigint not null
);
create unique index offers_tracking_number on offers (tracking_number) where status <> 'archived';
create index on offers (campaign_id);

create table bids (
  id uuid primary key,
  campaign_id uuid not null references campaigns,
  workspace_id uuid not null references workspaces,
  amount_cents bigint not null check (amount_cents between 1 and 100000),
  buffer_sec_override integer check (buffer_sec_override > 0),
  daily_cap integer not null check (daily_cap between 1 and 10000),
  status text not null default 'active',
  paused_at_ms bigint,
  geo text[] not null default '{}',
  destination_ids uuid[] not null default '{}',
  version integer not null default 1,
  created_at_ms bigint not null,
  unique (workspace_id, campaign_id)
);
create index on bids (campaign_id);

create table bid_changes (
  id uuid primary key,
  bid_id uuid not null references bids,
  user_id uuid not null references users,
  before jsonb,
  after jsonb not null,
  created_at_ms bigint not null
);
create index on bid_changes (bid_id, created_at_ms, id);

create table destinations (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  name text not null,
  target text not null,
  hours jsonb,
  enabled boolean not null default true,
  concurrency_cap integer not null default 10 check (concurrency_cap between 1 and 1000),
  deleted_at_ms bigint,
  created_at_ms bigint not null
);
create index on destinations (workspace_id);

create table routing_rules (
  id uuid primary key,
  campaign_id uuid not null references campaigns,
  destination_id uuid not null references destinations,
  priority integer not null,
  weight integer not null,
  concurrency_cap integer,
  created_at_ms bigint not null,
  unique (campaign_id, destination_id)
);

create table switch_keys (
  id uuid primary key,
  name text not null,
  key_hash text not null unique,
  revoked_at_ms bigint,
  created_at_ms bigint not null
);
`;

export interface MarketTables {
  campaigns: {
    id: string;
    name: string;
    vertical: string;
    status: 'draft' | 'active' | 'paused' | 'archived';
    minBidCents: number;
    bufferSec: number;
    maxBufferSec: number;
    geo: Generated<string[]>;
    record: Generated<boolean>;
    createdAtMs: number;
  };
  offers: {
    id: string;
    campaignId: string;
    publisherWorkspaceId: string | null;
    payoutCents: number;
    trackingNumber: string;
    status: 'active' | 'paused' | 'archived';
    createdAtMs: number;
  };
  bids: {
    id: string;
    campaignId: string;
    workspaceId: string;
    amountCents: number;
    bufferSecOverride: number | null;
    dailyCap: number;
    status: Generated<'active' | 'paused'>;
    pausedAtMs: number | null;
    geo: Generated<string[]>;
    destinationIds: Generated<string[]>;
    version: Generated<number>;
    createdAtMs: number;
  };
  bidChanges: {
    id: string;
    bidId: string;
    userId: string;
    before: ColumnType<BidSettings | null>;
    after: ColumnType<BidSettings>;
    createdAtMs: number;
  };
  destinations: {
    id: string;
    workspaceId: string;
    name: string;
    target: string;
    hours: ColumnType<WeeklyHours | null>;
    enabled: Generated<boolean>;
    concurrencyCap: Generated<number>;
    deletedAtMs: number | null;
    createdAtMs: number;
  };
  routingRules: {
    id: string;
    campaignId: string;
    destinationId: string;
    priority: number;
    weight: number;
    concurrencyCap: number | null;
    createdAtMs: number;
  };
  switchKeys: {
    id: string;
    name: string;
    keyHash: string;
    revokedAtMs: number | null;
    createdAtMs: number;
  };
}
