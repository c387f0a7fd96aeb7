import type { Role, WorkspaceKind } from '../access/workspaces';

const STAFF = ['owner', 'member'] as const;

/** The roles that a workspace of each kind can hold. The first one runs it. */
export const ROLES_OF_KIND: Record<WorkspaceKind, readonly [Role, ...Role[]]> = {
  buyer: STAFF,
  agency: STAFF,
  partner_customer: STAFF,
  publisher: STAFF,
  platform: ['admin'],
  partner: ['partner'],
  affiliate: ['affiliate'],
};

interface Seat {
  id: string;
  role: Role;
  status: 'invited' | 'active' | 'removed';
}

/** Why this member can be neither removed nor given another role, if that is so. */
export function whyIrreplaceable(member: Seat, team: readonly Seat[]): string | null {
  const { id, role, status } = member;
  if (status !== 'active' || role === 'member') return null;
  const hasPeer = team.some(
    (seat) => seat.id !== id && seat.role === role && seat.status === status,
  );
  return hasPeer
    ? null
    : `The last ${role} cannot be removed or demoted. Add another ${role} first.`;
}
