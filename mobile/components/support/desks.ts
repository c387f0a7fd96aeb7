import type { Ticket } from '@ppc/core/contract/support';
import type { Tone } from '@/constants/theme';

type Pills = Record<Ticket['status'], { label: string; tone: Tone }>;

export const SUPPORT_POLL_MS = 15_000;

const CLOSED = { label: 'Closed', tone: 'grey' } as const;

export const CUSTOMER_DESK = {
  isStaff: false,
  ticket: 'getTicket',
  messages: 'listTicketMessages',
  reply: 'replyToTicket',
  pills: {
    open: { label: 'Open', tone: 'amber' },
    waiting: { label: 'Answered', tone: 'green' },
    closed: CLOSED,
  } satisfies Pills,
} as const;

export const STAFF_DESK = {
  isStaff: true,
  ticket: 'getAdminTicket',
  messages: 'listAdminTicketMessages',
  reply: 'answerTicket',
  pills: { ...CUSTOMER_DESK.pills, open: { label: 'Needs answer', tone: 'amber' } } satisfies Pills,
} as const;

/** The side from which a ticket is seen. */
export type Desk = typeof CUSTOMER_DESK | typeof STAFF_DESK;
