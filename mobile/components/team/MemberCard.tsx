import type { TeamMember } from '@ppc/core/contract/team';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { ROLE_LABELS } from '@/constants/accountLabels';
import { useFormat } from '@/hooks/useFormat';
import { useMembership } from '@/hooks/useMembership';

export function MemberCard({
  member,
  onPress,
}: {
  member: TeamMember;
  onPress?: () => void;
}): ReactNode {
  const { name, email, expiresAt } = member;
  const isSelf = useMembership().userId === member.userId;
  const format = useFormat();
  const role = ROLE_LABELS[member.role];
  const look = expiresAt
    ? ({
        icon: 'mail-outline',
        tone: 'amber',
        title: email,
        subtitle: `Invited as ${member.role}, until ${format.date(expiresAt)}`,
      } as const)
    : ({
        icon: 'person-outline',
        title: isSelf ? `${name} (you)` : `${name}`,
        subtitle: `${role} · ${email}`,
      } as const);
  return (
    <Card>
      <ListRow {...look} onPress={onPress} />
    </Card>
  );
}
