import type { TeamMember } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { ROLE_LABELS } from '@/constants/accountLabels';
import { useFormat } from '@/hooks/useFormat';
import { useMembership } from '@/hooks/useMembership';
import type { ListSource } from '@/hooks/usePagedQuery';
import { InviteSheet } from './InviteSheet';
import type { Management } from './management';
import { MemberSheet } from './MemberSheet';

interface Props {
  query: ListSource<TeamMember>;
  /** Without it, the list is only read. */
  management?: Management;
}

export function MemberList({ query, management }: Props): ReactNode {
  const { userId } = useMembership();
  const format = useFormat();
  const [isInviting, setIsInviting] = useState(false);
  const [chosen, setChosen] = useState<TeamMember>();

  const row = (member: TeamMember): ReactNode => (
    <Card>
      <ListRow
        icon={member.expiresAt ? 'mail-outline' : 'person-outline'}
        tone={member.expiresAt ? 'amber' : 'blue'}
        title={`${member.name ?? member.email}${member.userId === userId ? ' (you)' : ''}`}
        subtitle={
          member.expiresAt ? `Invited, until ${format.date(member.expiresAt)}` : member.email
        }
        trailing={
          <Pill
            label={ROLE_LABELS[member.role]}
            tone={member.role === 'member' ? 'grey' : 'violet'}
          />
        }
        onPress={management && (() => setChosen(member))}
      />
    </Card>
  );
  return (
    <>
      <PagedList
        grid
        query={query}
        renderItem={row}
        empty={{
          icon: 'people-outline',
          title: 'Nobody here yet',
          hint: 'Invite someone by email.',
        }}
        header={
          <Row between>
            <Text variant="title">Members</Text>
            {management && (
              <Button
                small
                icon="person-add-outline"
                label="Invite"
                onPress={() => setIsInviting(true)}
              />
            )}
          </Row>
        }
      />
      {management && isInviting && (
        <InviteSheet management={management} onClose={() => setIsInviting(false)} />
      )}
      {management && chosen && (
        <MemberSheet management={management} member={chosen} onClose={() => setChosen(undefined)} />
      )}
    </>
  );
}
