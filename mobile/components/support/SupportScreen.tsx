import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { CUSTOMER_DESK } from './desks';
import { NewTicketSheet } from './NewTicketSheet';
import { TicketCard } from './TicketCard';

export function SupportScreen(): ReactNode {
  const query = usePagedQuery('listTickets', {});
  const [isWriting, setIsWriting] = useState(false);
  return (
    <Screen title="Support" scroll={false}>
      <PagedList
        grid
        query={query}
        renderItem={(ticket) => <TicketCard desk={CUSTOMER_DESK} ticket={ticket} />}
        empty={{
          icon: 'chatbubbles-outline',
          title: 'No tickets yet',
          hint: 'Open a ticket to ask about calls, billing or your account.',
        }}
        header={
          <Row between>
            <Text variant="title">Tickets</Text>
            <Button small icon="add" label="New ticket" onPress={() => setIsWriting(true)} />
          </Row>
        }
      />
      {isWriting && <NewTicketSheet onClose={() => setIsWriting(false)} />}
    </Screen>
  );
}
