import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { probeConnection } from '@/lib/connection';
import { refresh } from '@/lib/queryClient';

/** Pull to refresh, and Retry: everything on screen, or the connection if it is lost. */
export function useRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh(): void {
    setRefreshing(true);
    const work = onlineManager.isOnline() ? refresh() : probeConnection();
    void work.then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}
