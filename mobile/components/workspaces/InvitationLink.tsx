import { Redirect, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { followedInvitation } from '@/lib/followedInvitation';

export function InvitationLink(): ReactNode {
  const { id, code } = useLocalSearchParams<{ id?: string; code?: string }>();
  useEffect(() => {
    if (id && code) followedInvitation.set({ id, code });
  }, [id, code]);
  return <Redirect href="/workspaces" />;
}
