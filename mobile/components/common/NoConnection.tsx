import type { ReactNode } from 'react';
import { useRefresh } from '@/hooks/useRefresh';
import { EmptyState } from './EmptyState';

export function NoConnection(): ReactNode {
  const { refreshing, onRefresh } = useRefresh();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="No connection"
      hint="The server can't be reached. Check your network, then try again."
      action={{ label: 'Retry', onPress: onRefresh, pending: refreshing, worksOffline: true }}
    />
  );
}
