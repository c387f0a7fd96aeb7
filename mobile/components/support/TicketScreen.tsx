import type { ReactNode } from 'react';
import { CUSTOMER_DESK } from './desks';
import { Thread } from './Thread';

export function TicketScreen(): ReactNode {
  return <Thread desk={CUSTOMER_DESK} />;
}
