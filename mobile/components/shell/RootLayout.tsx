import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useIsWide } from '@/hooks/useIsWide';
import { useStartup } from '@/hooks/useStartup';
import { queryClient } from '@/lib/queryClient';
import { Overlays } from '../common/Overlays';

export function RootLayout(): ReactNode {
  const ready = useStartup();
  const wide = useIsWide();
  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style={wide ? 'dark' : 'light'} />
      <Stack screenOptions={{ headerShown: false }} />
      <Overlays />
    </QueryClientProvider>
  );
}
