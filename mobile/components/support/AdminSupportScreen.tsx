import type { Ticket } from '@ppc/core/contract/support';
import { useState, type ReactNode } from 'react';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { STAFF_DESK, SUPPORT_POLL_MS } from './desks';
import { TicketCard } from './TicketCard';

const TABS = (['open', 'waiting', 'closed'] as const).map((value) => ({
  value,
  label: STAFF_DESK.pills[value].label,
}));

const EMPTY = {
  open: { title: 'Nothing to answer', hint: 'New tickets and replies appear here.' },
  waiting: {
    title: 'No answered tickets',
    hint: 'A ticket waits here from your answer until their reply.',
  },
  closed: {
    title: 'No closed tickets',
    hint: 'Close a ticket from its thread once it is settled.',
  },
};

export function AdminSupportScreen(): ReactNode {
  const [status, setStatus] = useState<Ticket['status']>('open');
  const query = usePagedQuery(
    'listAdminTickets',
    { query: { status } },
    { pollMs: SUPPORT_POLL_MS },
  );
  return (
    <Screen
      title="Support"
      scroll={false}
      top={<UnderlineTabs tabs={TABS} value={status} onChange={setStatus} />}
    >
      <PagedList
        grid
        query={query}
        renderItem={(ticket) => <TicketCard desk={STAFF_DESK} ticket={ticket} />}
        empty={{ icon: 'chatbubbles-outline', ...EMPTY[status] }}
      />
    </Screen>
  );
}
