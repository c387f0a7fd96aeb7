import { jest } from '@jest/globals';
import type { Role } from '@ppc/core/access/workspaces';
import type { Workspace } from '@ppc/core/contract/identity';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderAsync } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Overlays } from '@/components/common/Overlays';
import { MembershipContext } from '@/hooks/useMembership';
import { queryClient } from '@/lib/queryClient';
import { session } from '@/lib/session';
import { fakeServer, type Replies, type SeenRequest } from './fakeServer';
import { membershipOf, meWith } from './people';

interface Options {
  replies?: Replies;
  role?: Role;
  workspace?: Partial<Workspace>;
  /** The route's parameters. */
  params?: Record<string, string>;
  /** How far the user has come; all the way in unless given. */
  stage?: 'signedOut' | 'signedIn' | 'inWorkspace';
}

/** Draws a screen with the real client, cache and forms, over a fake server. */
export async function renderScreen(
  screen: ReactNode,
  { replies, role, workspace, params = {}, stage = 'inWorkspace' }: Options = {},
): Promise<{ requests: SeenRequest[] }> {
  const membership = membershipOf(role, workspace);
  const requests = fakeServer({ getMe: meWith([membership]), ...replies });
  jest.mocked(useLocalSearchParams).mockReturnValue(params);
  if (stage !== 'signedOut') session.signIn('test-token');
  if (stage === 'inWorkspace') session.chooseWorkspace(membership.workspaceId);

  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <Overlays />
      <MembershipContext value={membership}>{screen}</MembershipContext>
    </QueryClientProvider>,
  );
  return { requests };
}
