import { can, type Permission } from '@ppc/core/access/permissions';
import { useMembership } from './useMembership';

export function useCan(permission: Permission): boolean {
  return can(useMembership(), permission);
}
