import type { Ticket } from '@ppc/core/contract/support';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import type { Desk } from './desks';

export function TicketCard({ desk, ticket }: { desk: Desk; ticket: Ticket }): ReactNode {
  const updated = useFormat().dayAndTime(ticket.updatedAt);
  const pill = desk.pills[ticket.status];
  return (
    <Card
      onPress={() =>
        router.push(desk.isStaff ? `/admin-ticket/${ticket.id}` : `/ticket/${ticket.id}`)
      }
    >
      <ListRow
        icon="chatbubbles-outline"
        tone={pill.tone}
        title={ticket.subject}
        subtitle={desk.isStaff ? ticket.workspaceName : undefined}
      />
      <Row between>
        <Text variant="caption">{updated}</Text>
        <Pill {...pill} />
      </Row>
    </Card>
  );
}
