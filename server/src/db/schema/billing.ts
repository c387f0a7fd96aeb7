import type { FundingStatus } from '@ppc/core/contract/wallet';

export const billingSql = `
create table fundings (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  amount_cents bigint not null check (amount_cents > 0),
  received_cents bigint check (received_cents > 0),
  status text not null,
  reference text not null unique,
  request_digest text not null,
  created_at_ms bigint not null,
  check ((status = 'confirmed') = (received_cents is not null))
);
create index on fundings (workspace_id, created_at_ms, id);
create index on fundings (status, created_at_ms, id);

create table adjustments (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  type text not null,
  amount_cents bigint not null check (amount_cents > 0),
  reason text not null,
  request_digest text not null,
  created_at_ms bigint not null
);

create table invoices (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  period text not null,
  period_start_ms bigint not null,
  status text not null,
  unique (workspace_id, period)
);
create index on invoices (period_start_ms, id);
create index on invoices (workspace_id) where status = 'open';

create table operator_texts (
  kind text not null,
  version integer not null,
  body text not null,
  created_at_ms bigint not null,
  primary key (kind, version)
);
`;

export interface BillingTables {
  fundings: {
    id: string;
    workspaceId: string;
    amountCents: number;
    receivedCents: number | null;
    status: FundingStatus;
    reference: string;
    requestDigest: string;
    createdAtMs: number;
  };
  adjustments: {
    id: string;
    workspaceId: string;
    type: 'refund' | 'credit';
    amountCents: number;
    reason: string;
    requestDigest: string;
    createdAtMs: number;
  };
  /** Its figures are the month's `statementLines`, so they cannot differ from the ledger's. */
  invoices: {
    id: string;
    workspaceId: string;
    period: string;
    /** The month's start in UTC, for ordering only. */
    periodStartMs: number;
    status: 'open' | 'paid';
  };
  operatorTexts: {
    kind: 'bankInstructions' | 'serviceTerms';
    version: number;
    body: string;
    createdAtMs: number;
  };
}
