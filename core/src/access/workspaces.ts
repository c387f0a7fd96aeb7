export const ROLES = ['owner', 'member', 'admin', 'partner', 'affiliate'] as const;
export type Role = (typeof ROLES)[number];

export const BUYER_KINDS = ['buyer', 'agency', 'partner_customer'] as const;
export const WORKSPACE_KINDS = [
  ...BUYER_KINDS,
  'publisher',
  'platform',
  'partner',
  'affiliate',
] as const;
export type WorkspaceKind = (typeof WORKSPACE_KINDS)[number];

export const WORKSPACE_STATUSES = [
  'draft',
  'pending_review',
  'info_requested',
  'approved',
  'rejected',
  'suspended',
] as const;
export type WorkspaceStatus = (typeof WORKSPACE_STATUSES)[number];

const BUYER_SERVICES = [
  'calls',
  'campaigns',
  'receiving',
  'wallet',
  'team',
  'support',
  'recordings',
  'disputes',
] as const;
const PARTNER_SERVICES = ['customers', 'pricing', 'billing'] as const;
const AFFILIATE_SERVICES = ['referrals', 'commissions', 'payouts'] as const;

export const SERVICES = [...BUYER_SERVICES, ...PARTNER_SERVICES, ...AFFILIATE_SERVICES] as const;
export type Service = (typeof SERVICES)[number];

/** What a workspace starts with, and the most that an admin can give it. */
export const SERVICES_OF_KIND: Record<WorkspaceKind, readonly Service[]> = {
  buyer: BUYER_SERVICES,
  agency: BUYER_SERVICES,
  partner_customer: BUYER_SERVICES,
  publisher: ['team', 'support'],
  platform: [],
  partner: PARTNER_SERVICES,
  affiliate: AFFILIATE_SERVICES,
};
