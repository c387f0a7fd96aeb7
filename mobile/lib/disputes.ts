import type { DisputeReason, DisputeStatus } from '@ppc/core/rules/disputes';
import type { Tone } from '@/constants/theme';

export const REASON_LABELS: Record<DisputeReason, string> = {
  short_duration: 'Too short to be a real lead',
  wrong_geo: 'Caller outside my regions',
  duplicate: 'Duplicate caller',
  spam: 'Spam or robocall',
  other: 'Something else',
};

export const STATUS_PILLS: Record<DisputeStatus, { label: string; tone: Tone }> = {
  open: { label: 'Dispute open', tone: 'amber' },
  accepted: { label: 'Dispute accepted', tone: 'green' },
  rejected: { label: 'Dispute rejected', tone: 'red' },
};
