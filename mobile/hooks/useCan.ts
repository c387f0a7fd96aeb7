import { whyDenied, type Denial, type Permission } from '@ppc/core/access/permissions';
import { useMembership } from './useMembership';

export function useDenial(permission: Permission): Denial | null {
  return whyDenied(useMembership(), permission);
}

export function useCan(permission: Permission): boolean {
  return useDenial(permission) === null;
}
