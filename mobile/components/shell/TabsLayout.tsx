import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { enableScreens } from 'react-native-screens';
import { TABS, tabsFor } from '@/constants/navigation';
import { useIsWide } from '@/hooks/useIsWide';
import { useMembership } from '@/hooks/useMembership';
import { BottomBar } from './BottomBar';

// Off by default in a browser, where hidden tabs would stay within the keyboard's reach.
enableScreens();

export function TabsLayout(): ReactNode {
  const allowed = tabsFor(useMembership());
  const wide = useIsWide();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      detachInactiveScreens
      tabBar={() => !wide && <BottomBar />}
    >
      {/* A refused tab falls back to the first, which redirects and so corrects the address. */}
      <Tabs.Screen name="index" />
      {TABS.map((tab) => (
        <Tabs.Protected key={tab.name} guard={allowed.includes(tab)}>
          <Tabs.Screen name={tab.name} />
        </Tabs.Protected>
      ))}
    </Tabs>
  );
}
