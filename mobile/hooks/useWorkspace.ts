import type { Workspace } from '@ppc/core/contract/identity';
import { useMembership } from './useMembership';

export function useWorkspace(): Workspace {
  return useMembership().workspace;
}
