import type { ReplyOf } from '@ppc/core/contract/index';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { useSession } from './useSession';

/** The signed-in user, with their memberships and invitations. */
export function useMe(): UseQueryResult<ReplyOf<'getMe'>> {
  const { token } = useSession();
  return useQuery({
    queryKey: ['getMe', {}],
    queryFn: () => api('getMe', {}),
    enabled: token !== null,
  });
}
