import type { Ticket } from '@ppc/core/contract/support';

export const supportSql = `
create table support_tickets (
  id uuid primary key,
  workspace_id uuid not null references workspaces,
  subject text not null,
  status text not null,
  created_at_ms bigint not null,
  updated_at_ms bigint not null
);
create index on support_tickets (workspace_id, updated_at_ms, id);
create index on support_tickets (status, updated_at_ms, id);

create table ticket_messages (
  id uuid primary key,
  ticket_id uuid not null references support_tickets,
  author_id uuid not null references users,
  from_staff boolean not null,
  body text not null,
  created_at_ms bigint not null
);
create index on ticket_messages (ticket_id, created_at_ms, id);
`;

export interface SupportTables {
  supportTickets: {
    id: string;
    workspaceId: string;
    subject: string;
    status: Ticket['status'];
    createdAtMs: number;
    updatedAtMs: number;
  };
  ticketMessages: {
    id: string;
    ticketId: string;
    authorId: string;
    fromStaff: boolean;
    body: string;
    createdAtMs: number;
  };
}
