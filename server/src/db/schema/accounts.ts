import type { Role, Service, WorkspaceKind, WorkspaceStatus } from '@ppc/core/access/workspaces';
import type { Generated } from 'kysely';

export const accountsSql = `
create table installation (key text primary key, value text not null);

create table users (
  id uuid primary key,
  email text not null unique,
  name text not null,
  password_hash text,
  email_proven boolean not null default false,
  mfa_secret text,
  mfa_pending_secret text,
  mfa_last_step bigint,
  created_at_ms bigint not null
);
create index on users (created_at_ms, id);

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_hash text not null unique,
  mfa_verified_at_ms bigint,
  link_redeemed_at_ms bigint,
  created_at_ms bigint not null,
  expires_at_ms bigint not null
);
create index on sessions (user_id);

create table sign_in_links (
  code_hash text primary key,
  email text not null,
  is_mailed boolean not null,
  expires_at_ms bigint not null
);
create index on sign_in_links (email);

create table attempts (key text primary key, count integer not null, expires_at_ms bigint not null);

create table outbox (
  id uuid primary key,
  sealed_mail text not null,
  failures integer not null default 0,
  due_at_ms bigint not null,
  expires_at_ms bigint not null
);
create index on outbox (due_at_ms);

create table workspaces (
  id uuid primary key,
  kind text not null,
  name text not null,
  country text not null,
  status text not null,
  partner_id uuid references workspaces,
  receiving_enabled boolean not null default true,
  enabled_services text[] not null,
  time_zone text not null,
  brand_name text,
  brand_color text,
  created_at_ms bigint not null
);
create unique index one_platform on workspaces (kind) where kind = 'platform';
create index on workspaces (partner_id);
create index on workspaces (created_at_ms, id);

create table memberships (
  id uuid primary key,
  user_id uuid references users,
  workspace_id uuid not null references workspaces,
  role text not null,
  status text not null,
  invite_email text,
  invite_code_hash text,
  inviter_membership_id uuid references memberships,
  expires_at_ms bigint,
  created_at_ms bigint not null
);
create unique index on memberships (user_id, workspace_id) where status = 'active';
create index on memberships (workspace_id);
create index on memberships (invite_email) where status = 'invited';

create table applications (
  id uuid primary key,
  workspace_id uuid not null unique references workspaces,
  legal_name text not null,
  website text not null,
  expected_daily_calls integer not null,
  verticals text[] not null,
  terms_version integer not null default 1,
  submitted_at_ms bigint not null,
  decision text not null,
  reason text
);
create index on applications (decision, submitted_at_ms, id);

create table activities (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  actor_user_id uuid not null references users,
  summary text not null,
  at_ms bigint not null
);
create index on activities (workspace_id, at_ms, id);
`;

export interface AccountTables {
  installation: { key: string; value: string };
  users: {
    id: string;
    email: string;
    name: string;
    passwordHash: string | null;
    emailProven: Generated<boolean>;
    mfaSecret: string | null;
    /** Becomes `mfaSecret` with its first right code. Both are sealed. */
    mfaPendingSecret: string | null;
    mfaLastStep: number | null;
    createdAtMs: number;
  };
  sessions: {
    id: string;
    userId: string;
    tokenHash: string;
    mfaVerifiedAtMs: number | null;
    linkRedeemedAtMs: number | null;
    createdAtMs: number;
    expiresAtMs: number;
  };
  signInLinks: { codeHash: string; email: string; isMailed: boolean; expiresAtMs: number };
  attempts: { key: string; count: number; expiresAtMs: number };
  outbox: {
    id: string;
    sealedMail: string;
    failures: Generated<number>;
    dueAtMs: number;
    expiresAtMs: number;
  };
  workspaces: {
    id: string;
    kind: WorkspaceKind;
    name: string;
    country: string;
    status: WorkspaceStatus;
    partnerId: string | null;
    receivingEnabled: Generated<boolean>;
    enabledServices: Service[];
    timeZone: string;
    brandName: string | null;
    brandColor: string | null;
    createdAtMs: number;
  };
  memberships: {
    id: string;
    userId: string | null;
    workspaceId: string;
    role: Role;
    status: 'invited' | 'active' | 'removed';
    inviteEmail: string | null;
    inviteCodeHash: string | null;
    inviterMembershipId: string | null;
    expiresAtMs: number | null;
    createdAtMs: number;
  };
  applications: {
    id: string;
    workspaceId: string;
    legalName: string;
    website: string;
    expectedDailyCalls: number;
    verticals: string[];
    termsVersion: Generated<number>;
    submittedAtMs: number;
    decision: 'pending' | 'approved' | 'rejected' | 'info_requested';
    reason: string | null;
  };
  activities: {
    id: string;
    workspaceId: string;
    actorUserId: string;
    summary: string;
    atMs: number;
  };
}
