import type { Role, WorkspaceKind, WorkspaceStatus } from '@ppc/core/access/workspaces';
import type { Tone } from './theme';

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  member: 'Member',
  admin: 'Admin',
  partner: 'Partner',
  affiliate: 'Affiliate',
};

export const KIND_LABELS: Record<WorkspaceKind, string> = {
  buyer: 'Buyer',
  agency: 'Agency',
  partner_customer: "Partner's customer",
  publisher: 'Publisher',
  platform: 'Platform',
  partner: 'Partner',
  affiliate: 'Affiliate',
};

export const WORKSPACE_STATUS_PILLS: Record<WorkspaceStatus, { label: string; tone: Tone }> = {
  draft: { label: 'Draft', tone: 'grey' },
  pending_review: { label: 'Pending review', tone: 'amber' },
  info_requested: { label: 'Info requested', tone: 'blue' },
  approved: { label: 'Approved', tone: 'green' },
  rejected: { label: 'Rejected', tone: 'red' },
  suspended: { label: 'Suspended', tone: 'red' },
};
