import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { space } from '@/constants/theme';
import { queryClient } from '@/lib/queryClient';
import { EmptyState } from '../common/EmptyState';
import { NavyPanel } from '../common/NavyPanel';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  function restart(): void {
    // Data saved by an older release is the likeliest cause.
    queryClient.clear();
    void retry();
  }
  return (
    <NavyPanel
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center', padding: space.gutter }}
    >
      <EmptyState
        icon="bug-outline"
        title="This screen stopped working"
        hint="Your calls and bids are not affected."
        action={{ label: 'Reload', onPress: restart, worksOffline: true }}
      />
    </NavyPanel>
  );
}
