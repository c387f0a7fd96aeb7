import type { ReactNode } from 'react';
import { STAFF_DESK } from './desks';
import { Thread } from './Thread';

export function AdminTicketScreen(): ReactNode {
  return <Thread desk={STAFF_DESK} />;
}
