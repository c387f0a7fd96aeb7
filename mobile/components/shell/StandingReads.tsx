import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { queryClient } from '@/lib/queryClient';

const MEMBERSHIPS_FRESH_MS = 10_000;

/** Keeps the balance ready for offline use, and notices an approval or a new role along the way. */
export function StandingReads(): null {
  useApiQuery('getWallet', {}, { enabled: useCan('wallet.read') });
  const pathname = usePathname();
  useEffect(() => {
    void queryClient.refetchQueries({
      queryKey: ['getMe'],
      predicate: (query) => query.isStaleByTime(MEMBERSHIPS_FRESH_MS),
    });
  }, [pathname]);
  return null;
}
