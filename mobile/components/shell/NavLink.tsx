import { router, useSegments, type Href } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { Platform } from 'react-native';
import { Touchable } from '../common/Touchable';

interface Props extends ComponentProps<typeof Touchable> {
  tab: { title: string; href: Href; waiting?: number };
  active: boolean;
}

export function NavLink({ tab, active, ...touchable }: Props): ReactNode {
  // From a detail screen, navigating would stack a second set of tabs on top of it.
  const inTabs = (useSegments() as string[]).includes('(tabs)');
  // Browsers mark the current link in one way, and phones' screen readers in another.
  const current = Platform.select<object>({
    web: { 'aria-current': active ? 'page' : undefined },
    default: { 'aria-selected': active },
  });
  return (
    <Touchable
      role="link"
      aria-label={tab.waiting ? `${tab.title}, ${tab.waiting} waiting` : tab.title}
      onPress={() => (inTabs ? router.navigate(tab.href) : router.dismissTo(tab.href))}
      {...current}
      {...touchable}
    />
  );
}
