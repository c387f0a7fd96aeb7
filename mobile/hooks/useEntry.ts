import { isMfaDue } from '@ppc/core/access/mfa';
import type { OwnMembership } from '@ppc/core/contract/identity';
import { useEffect } from 'react';
import { session } from '@/lib/session';
import { useMe } from './useMe';
import { useNow } from './useNow';
import { useSession } from './useSession';

type Entry =
  | { step: 'wait'; me: ReturnType<typeof useMe> }
  | { step: 'redirect'; to: '/sign-in' | '/workspaces' | '/authenticator' }
  | { step: 'enter'; membership: OwnMembership };

/** What stands between this user and a workspace's screens. */
export function useEntry(): Entry {
  const { token, workspaceId, mfaVerifiedAtMs } = useSession();
  const me = useMe();
  const nowMs = useNow(60_000);
  const { memberships = [], invitations = [] } = me.data ?? {};
  const membership = memberships.find((own) => own.workspaceId === workspaceId);
  // A saved copy of the memberships may predate an application or an accepted invitation.
  const unsure = !me.data || me.isFetching;
  const obvious = memberships.length === 1 && invitations.length === 0;
  const toChoose = token && !membership && !unsure && obvious && memberships[0]?.workspaceId;

  useEffect(() => {
    if (toChoose) session.chooseWorkspace(toChoose);
  }, [toChoose]);

  if (!token) return { step: 'redirect', to: '/sign-in' };
  if (!membership) {
    return unsure || toChoose ? { step: 'wait', me } : { step: 'redirect', to: '/workspaces' };
  }
  return isMfaDue(membership.role, mfaVerifiedAtMs, nowMs)
    ? { step: 'redirect', to: '/authenticator' }
    : { step: 'enter', membership };
}
