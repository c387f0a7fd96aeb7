import { SERVICES_OF_KIND, type Role } from '@ppc/core/access/workspaces';
import type { OwnMembership, Workspace } from '@ppc/core/contract/identity';
import type { ReplyOf } from '@ppc/core/contract/index';

const KIND_OF_ROLE = {
  owner: 'buyer',
  member: 'buyer',
  admin: 'platform',
  partner: 'partner',
  affiliate: 'affiliate',
} as const;

/** A well-formed id that is easy to tell from the others. */
export function testId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

const USER_ID = testId(9001);

export function membershipOf(
  role: Role = 'owner',
  changes: Partial<Workspace> = {},
): OwnMembership {
  const kind = changes.kind ?? KIND_OF_ROLE[role];
  const workspace: Workspace = {
    id: testId(9002),
    kind,
    name: 'Northwind Insurance',
    country: 'US',
    status: 'approved',
    partnerId: null,
    receivingEnabled: true,
    enabledServices: [...SERVICES_OF_KIND[kind]],
    currency: 'USD',
    timeZone: 'America/Chicago',
    brand: null,
    ...changes,
  };
  const ids = { id: testId(9003), userId: USER_ID, workspaceId: workspace.id };
  return { ...ids, role, status: 'active', inviteEmail: null, expiresAt: null, workspace };
}

export function meWith(
  memberships: OwnMembership[],
  invitations: OwnMembership[] = [],
): ReplyOf<'getMe'> {
  const user = {
    id: USER_ID,
    email: 'dana@example.com',
    name: 'Dana',
    mfaEnrolled: false,
    createdAt: 0,
  };
  return {
    user,
    mfaVerifiedAt: null,
    emailProven: true,
    needsCurrentPassword: true,
    memberships,
    invitations,
  };
}
