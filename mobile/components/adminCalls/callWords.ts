import type { Attempt, MarketCall } from '@ppc/core/contract/adminCalls';
import type { EndReason, FlagReason, RejectReason } from '@ppc/core/contract/switch';
import { BLOCKER_LABELS } from '@ppc/core/rules/blockerText';
import { MISSED_RUN_LIMIT, SHORT_RUN_LIMIT } from '@ppc/core/rules/streaks';
import { formatPhone } from '@/lib/format';

export const REJECTIONS: Record<RejectReason, string> = {
  unknown_number: 'No active offer has the dialled number',
  campaign_inactive: 'The campaign was not active',
  outside_geo: "The caller was outside the campaign's regions",
  no_buyer: 'No bid could take it',
  too_many_attempts: 'Too many attempts had failed',
  call_ended: 'The call had already ended',
};

export const ENDINGS: Record<EndReason, string> = {
  caller: 'The caller hung up',
  buyer: 'The buyer hung up',
  max_length: 'It reached the longest length',
  cancelled: 'The caller gave up',
  failed: 'Refused or rung out',
  lost: 'A party vanished',
  timed_out: 'Its end never came',
  closed_by_admin: 'Closed by an admin',
};

export const FLAGS: Record<FlagReason, string> = {
  lost: ENDINGS.lost,
  timed_out: ENDINGS.timed_out,
  closed_by_admin: ENDINGS.closed_by_admin,
  missed_run: `The buyer missed ${MISSED_RUN_LIMIT} calls in a row`,
  short_run: `The buyer had ${SHORT_RUN_LIMIT} short calls in a row`,
  manual: 'Flagged by an admin',
};

export const BID_OUTCOMES: Record<Attempt['bids'][number]['outcome'], string> = {
  ...BLOCKER_LABELS,
  won: 'Won',
  already_tried: 'Already tried',
  outranked: 'Behind on priority or rank',
  outside_geo: 'Caller outside its regions',
  last_in_line: 'Last in line after missed or short calls',
};

export function describeCaller({ callerNumber, callerArea }: MarketCall): string {
  return [formatPhone(callerNumber), callerArea].filter(Boolean).join(' · ');
}
