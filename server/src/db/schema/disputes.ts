import type { DisputeReason, DisputeStatus } from '@ppc/core/rules/disputes';
import type { Generated } from 'kysely';

export const disputesSql = `
create table disputes (
  id uuid primary key,
  call_id uuid not null unique references calls,
  workspace_id uuid not null references workspaces,
  reason text not null,
  note text not null,
  status text not null default 'open',
  decided_by uuid references users,
  decided_at_ms bigint,
  decision_note text,
  created_at_ms bigint not null
);
create index on disputes (created_at_ms, id);
create index on disputes (status, created_at_ms, id);
create index on disputes (workspace_id, created_at_ms, id);
create index on disputes (workspace_id, status, created_at_ms, id);
`;

export interface DisputeTables {
  disputes: {
    id: string;
    callId: string;
    workspaceId: string;
    reason: DisputeReason;
    note: string;
    status: Generated<DisputeStatus>;
    decidedBy: string | null;
    decidedAtMs: number | null;
    decisionNote: string | null;
    createdAtMs: number;
  };
}
