import type { TeamMember } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import type { ListSource } from '@/hooks/usePagedQuery';
import { InviteSheet } from './InviteSheet';
import type { Management } from './management';
import { MemberCard } from './MemberCard';
import { MemberSheet } from './MemberSheet';

interface Props {
  query: ListSource<TeamMember>;
  /** Without it, the list is only read. */
  management?: Management;
}

export function MemberList({ query, management }: Props): ReactNode {
  const [isInviting, setIsInviting] = useState(false);
  const [chosen, setChosen] = useState<TeamMember>();

  return (
    <>
      <PagedList
        grid
        query={query}
        renderItem={(member) => (
          <MemberCard member={member} onPress={management && (() => setChosen(member))} />
        )}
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
