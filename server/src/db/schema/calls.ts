import type { EndReason, FlagReason, RejectReason } from '@ppc/core/contract/switch';
import type { SkipReason } from '@ppc/core/rules/blockers';
import type { CallState } from '@ppc/core/rules/qualification';
import type { Streak } from '@ppc/core/rules/streaks';

// No index names a column that answering or ending a call changes, and pages keep spare room, so
// those updates touch no index. Foreign keys are left out for speed; the audit checks them.
export const callsSql = `
create table calls (
  id uuid primary key,
  switch_call_id text collate "C" not null,
  attempt integer not null,
  ordinal integer not null,
  campaign_id uuid,
  offer_id uuid,
  publisher_workspace_id uuid,
  caller_number text collate "C",
  caller_area text,
  caller_region text,
  started_at_ms bigint not null,
  reject_reason text,
  decision json not null,
  buyer_workspace_id uuid,
  bid_id uuid,
  destination_id uuid,
  destination_name text,
  target text,
  record boolean not null,
  price_cents bigint not null,
  buffer_sec integer not null,
  daily_cap integer not null,
  cap_day date,
  payout_cents bigint not null,
  partner_id uuid,
  partner_margin_cents bigint not null,
  state text not null,
  deadline_ms bigint,
  answered_at_ms bigint,
  ended_at_ms bigint,
  end_reason text,
  duration_sec integer not null,
  qualified boolean not null,
  charge_cents bigint not null check (charge_cents = 0 or (qualified and charge_cents = price_cents)),
  quality_flag boolean not null,
  flag_reason text,
  recording_key text,
  version integer not null,
  constraint one_call_per_attempt unique (switch_call_id, ordinal)
) with (fillfactor = 60);
create index on calls (started_at_ms, id);
create index on calls (buyer_workspace_id, started_at_ms, id);
create index on calls (buyer_workspace_id, campaign_id, started_at_ms, id);
create index on calls (caller_number, buyer_workspace_id, started_at_ms) where caller_number is not null;
create index on calls (offer_id) where offer_id is not null;
create index flagged_calls on calls (started_at_ms, id) where quality_flag;
create index unsold_calls on calls (started_at_ms, id) where buyer_workspace_id is null;

create table call_changes (
  workspace_id uuid not null,
  slot integer not null,
  seq bigint not null,
  call_ids uuid[] not null,
  primary key (workspace_id, slot)
) with (fillfactor = 70);

create table bid_streaks (
  bid_id uuid primary key,
  missed_run integer not null,
  short_run integer not null,
  penalty_until_ms bigint not null,
  penalty_reason text
) with (fillfactor = 50);

create table bid_skips (
  bid_id uuid not null,
  day date not null,
  reason text not null,
  calls integer not null,
  primary key (bid_id, day, reason)
) with (fillfactor = 70);
`;

/** `already_tried`: its destinations, or its two attempts, were used up on this call. */
export type BidOutcome = 'won' | 'already_tried' | SkipReason;

/** The leading bids at the moment of routing, best first. */
export type Decision = [bidId: string, rankCents: number, outcome: BidOutcome][];

/** One attempt to sell a call. Without a buyer it was not sold, and `rejectReason` says why. */
export interface CallRow {
  id: string;
  switchCallId: string;
  /** As the switch numbered it. */
  attempt: number;
  /** 1 for the first attempt seen, whatever its number. */
  ordinal: number;
  /** Null when the dialled number is unknown. */
  campaignId: string | null;
  offerId: string | null;
  publisherWorkspaceId: string | null;
  /** E.164, or null when withheld. */
  callerNumber: string | null;
  callerArea: string | null;
  callerRegion: string | null;
  startedAtMs: number;
  rejectReason: RejectReason | null;
  decision: Decision;

  // Terms, frozen at routing. The payout and the margin are earned only if the call is charged.
  buyerWorkspaceId: string | null;
  bidId: string | null;
  destinationId: string | null;
  destinationName: string | null;
  target: string | null;
  record: boolean;
  priceCents: number;
  bufferSec: number;
  dailyCap: number;
  capDay: string | null;
  payoutCents: number;
  partnerId: string | null;
  partnerMarginCents: number;

  state: CallState;
  /** When a call still in flight is given up on. */
  deadlineMs: number | null;
  answeredAtMs: number | null;
  endedAtMs: number | null;
  endReason: EndReason | null;
  durationSec: number;
  qualified: boolean;
  chargeCents: number;
  qualityFlag: boolean;
  flagReason: FlagReason | null;
  recordingKey: string | null;
  version: number;
}

export interface CallTables {
  calls: CallRow;
  /** A ring of each workspace's latest commits, with the calls that each changed. */
  callChanges: { workspaceId: string; slot: number; seq: number; callIds: string[] };
  bidStreaks: Streak & { bidId: string };
  /** Calls that a bid did not get, by the workspace's local day. A few seconds behind. */
  bidSkips: { bidId: string; day: string; reason: SkipReason; calls: number };
}
