import { ROLES, type Role, type Service, type WorkspaceStatus } from './workspaces';

/** A membership, as far as access goes. */
export interface Standing {
  role: Role;
  workspace: { status: WorkspaceStatus; enabledServices: readonly Service[] };
}

interface Requirement {
  roles: readonly Role[];
  service?: Service;
  approved?: true;
}

const STAFF = ['owner', 'member'] as const;

const REQUIREMENTS = {
  'workspace.read': { roles: ROLES },
  'workspace.manage': { roles: ['owner', 'admin', 'partner', 'affiliate'] },
  'application.read': { roles: STAFF },
  'application.write': { roles: ['owner'] },
  'calls.read': { roles: STAFF, service: 'calls' },
  'recordings.read': { roles: STAFF, service: 'recordings' },
  'disputes.use': { roles: STAFF, service: 'disputes' },
  'campaigns.read': { roles: STAFF, service: 'campaigns' },
  'bids.write': { roles: STAFF, service: 'campaigns', approved: true },
  'receiving.read': { roles: STAFF, service: 'receiving' },
  'receiving.write': { roles: STAFF, service: 'receiving', approved: true },
  'wallet.read': { roles: STAFF, service: 'wallet' },
  'wallet.fund': { roles: STAFF, service: 'wallet', approved: true },
  'team.read': { roles: STAFF, service: 'team' },
  'team.manage': { roles: ['owner'], service: 'team' },
  'support.use': { roles: STAFF, service: 'support' },
  admin: { roles: ['admin'] },
  'brand.manage': { roles: ['partner'], approved: true },
  'customers.manage': { roles: ['partner'], service: 'customers', approved: true },
  'pricing.manage': { roles: ['partner'], service: 'pricing', approved: true },
  'billing.read': { roles: ['partner'], service: 'billing', approved: true },
  'referrals.read': { roles: ['affiliate'], service: 'referrals', approved: true },
  'commissions.read': { roles: ['affiliate'], service: 'commissions', approved: true },
  'payouts.read': { roles: ['affiliate'], service: 'payouts', approved: true },
} as const satisfies Record<string, Requirement>;

export type Permission = keyof typeof REQUIREMENTS;

/** A control denied for `status` is shown disabled; one denied for a role or service is hidden. */
export type Denial = 'role' | 'service' | 'status';

export function whyDenied({ role, workspace }: Standing, permission: Permission): Denial | null {
  const needs: Requirement = REQUIREMENTS[permission];
  if (!needs.roles.includes(role)) return 'role';
  if (needs.service && !workspace.enabledServices.includes(needs.service)) return 'service';
  return needs.approved && workspace.status !== 'approved' ? 'status' : null;
}

export function can(standing: Standing, permission: Permission): boolean {
  return whyDenied(standing, permission) === null;
}
