import type { Href } from 'expo-router';
import { tabsFor, type Tab } from '@/constants/navigation';
import { useMembership } from './useMembership';

export interface TabLink extends Tab {
  href: Href;
  waiting: number;
}

/** The tabs that this member may open, each with how many items wait behind it. */
export function useTabs(): TabLink[] {
  return tabsFor(useMembership()).map((tab) => ({
    ...tab,
    href: `/${tab.name}` as Href,
    waiting: 0,
  }));
}
