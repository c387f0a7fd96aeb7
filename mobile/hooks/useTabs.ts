import type { Href } from 'expo-router';
import { tabsFor, type Tab } from '@/constants/navigation';
import { useApiQuery } from './useApiQuery';
import { useCan } from './useCan';
import { useMembership } from './useMembership';

const QUEUES_POLL_MS = 30_000;

export interface TabLink extends Tab {
  href: Href;
  waiting: number;
}

/** The tabs that this member may open, each with how many items wait behind it. */
export function useTabs(): TabLink[] {
  const enabled = useCan('admin');
  const { data } = useApiQuery('getAdminQueues', {}, { enabled, pollMs: QUEUES_POLL_MS });
  return tabsFor(useMembership()).map((tab) => ({
    ...tab,
    href: `/${tab.name}` as Href,
    waiting: (tab.queues ?? []).reduce((sum, queue) => sum + (data?.[queue] ?? 0), 0),
  }));
}
