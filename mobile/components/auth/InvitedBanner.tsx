import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { useStore } from '@/hooks/useStore';
import { followedInvitation } from '@/lib/followedInvitation';

export function InvitedBanner(): ReactNode {
  if (!useStore(followedInvitation)) return null;
  return (
    <Banner
      tone="blue"
      icon="mail-open-outline"
      title="You are invited"
      message="Sign in, or create a login, with the address that was invited."
    />
  );
}
