import type { ReactNode } from 'react';
import { useNow } from '@/hooks/useNow';
import { useRefresh } from '@/hooks/useRefresh';
import { formatSpan } from '@/lib/format';
import { Banner } from './Banner';

function ago(ms: number): string {
  return ms < 60_000 ? 'just now' : `${formatSpan(ms)} ago`;
}

export function OfflineNotice({ savedAtMs }: { savedAtMs?: number }): ReactNode {
  const { refreshing, onRefresh } = useRefresh();
  const nowMs = useNow(30_000);
  const message = savedAtMs
    ? `Read-only. Updated ${ago(nowMs - savedAtMs)}.`
    : 'Nothing can be changed until it is back.';
  return (
    <Banner
      tone="amber"
      icon="cloud-offline-outline"
      title="No connection"
      message={message}
      action={{ label: 'Retry', onPress: onRefresh, pending: refreshing, worksOffline: true }}
    />
  );
}
