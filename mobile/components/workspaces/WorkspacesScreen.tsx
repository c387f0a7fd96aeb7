import type { ReplyOf } from '@ppc/core/contract/index';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/auth/SignedInScreen';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { KIND_LABELS, ROLE_LABELS, WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { useStore } from '@/hooks/useStore';
import { followedInvitation } from '@/lib/followedInvitation';
import { InvitationCard } from './InvitationCard';
import { openWorkspace } from './openWorkspace';

export function WorkspacesScreen(): ReactNode {
  return <SignedInScreen title="Your workspaces">{(me) => <Choices {...me} />}</SignedInScreen>;
}

function Choices({ memberships, invitations, emailProven }: ReplyOf<'getMe'>): ReactNode {
  const followed = useStore(followedInvitation);
  const own = [...memberships, ...invitations];
  return (
    <>
      {followed && !own.some(({ id }) => id === followed.id) && (
        <Banner
          tone="amber"
          icon="mail-open-outline"
          title="That invitation is not for this login"
          message="It was sent to another address, has expired or was withdrawn."
          action={{ label: 'Dismiss', onPress: () => followedInvitation.set(null) }}
        />
      )}
      {invitations.map((invitation) => (
        <InvitationCard key={invitation.id} invitation={invitation} emailProven={emailProven} />
      ))}
      {memberships.map(({ id, role, workspace }) => (
        <Card key={id} onPress={() => openWorkspace(workspace.id)}>
          <ListRow
            icon="business-outline"
            title={workspace.name}
            subtitle={[...new Set([KIND_LABELS[workspace.kind], ROLE_LABELS[role]])].join(' · ')}
          />
          <Row between>
            <Pill {...WORKSPACE_STATUS_PILLS[workspace.status]} />
            <Icon name="chevron-forward" size={18} color="muted" />
          </Row>
        </Card>
      ))}
      {own.length === 0 && (
        <Text>
          You are not in a workspace yet. Apply for one, or ask your team to invite this address.
        </Text>
      )}
      <Button
        variant={own.length === 0 ? 'primary' : 'outline'}
        label="Apply for buyer workspace"
        onPress={() => router.replace('/apply')}
      />
    </>
  );
}
