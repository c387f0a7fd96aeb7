import type { Blocker } from './blockers';

/** A few words on each blocker, true whether the buyer or an admin reads them. */
export const BLOCKER_LABELS: Record<Blocker, string> = {
  not_approved: 'Workspace not approved',
  campaign_inactive: 'Campaign not running',
  paused: 'Bid paused',
  receiving_off: 'Receiving switched off',
  below_minimum: 'Bid below the minimum',
  buffer_too_long: 'Buffer too long',
  capped: 'Daily cap reached',
  cap_held: 'Cap filled by live calls',
  no_destination: 'No destination switched on',
  closed: 'Outside opening hours',
  lines_busy: 'All lines busy',
  insufficient_funds: 'Not enough funds',
};
