import type { OwnMembership } from '@ppc/core/contract/identity';
import { createContext, useContext } from 'react';

export const MembershipContext = createContext<OwnMembership | null>(null);

export function useMembership(): OwnMembership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('Only screens in the (main) group have a workspace.');
  return membership;
}
