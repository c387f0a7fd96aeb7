import { z } from 'zod';
import { endpoint } from './define';
import { id, idParams, instant, name, page, pageQuery, requiredNote } from './fields';

/** An `open` ticket waits for an admin; a `waiting` one was answered and waits for its author. */
const status = z.enum(['open', 'waiting', 'closed'], 'Choose open, waiting or closed.');

const ticketSchema = z.object({
  id,
  workspaceId: id,
  workspaceName: z.string(),
  subject: z.string(),
  status,
  createdAt: instant,
  updatedAt: instant,
});
export type Ticket = z.output<typeof ticketSchema>;

const messageSchema = z.object({
  id,
  ticketId: id,
  authorId: id,
  authorName: z.string(),
  fromStaff: z.boolean(),
  body: z.string(),
  createdAt: instant,
});
export type TicketMessage = z.output<typeof messageSchema>;

const list = {
  method: 'GET',
  query: pageQuery.extend({ status: status.optional() }),
  output: page(ticketSchema),
} as const;
const read = { method: 'GET', params: idParams, output: ticketSchema } as const;
const thread = { ...read, query: pageQuery, output: page(messageSchema) } as const;
const write = {
  method: 'POST',
  params: idParams,
  body: z.object({ body: requiredNote }),
  output: messageSchema,
} as const;

export const supportEndpoints = {
  listTickets: endpoint({
    ...list,
    path: '/tickets',
    summary: "The workspace's tickets, last active first",
    access: 'support.use',
  }),
  openTicket: endpoint({
    method: 'POST',
    path: '/tickets',
    summary: 'Open a ticket with its first message',
    access: 'support.use',
    body: z.object({ subject: name, body: requiredNote }),
    output: ticketSchema,
  }),
  getTicket: endpoint({
    ...read,
    path: '/tickets/:id',
    summary: 'A ticket',
    access: 'support.use',
  }),
  listTicketMessages: endpoint({
    ...thread,
    path: '/tickets/:id/messages',
    summary: "A ticket's thread",
    access: 'support.use',
  }),
  replyToTicket: endpoint({
    ...write,
    path: '/tickets/:id/messages',
    summary: 'Write to support, which reopens a closed ticket',
    access: 'support.use',
  }),
  listAdminTickets: endpoint({
    ...list,
    path: '/admin/tickets',
    summary: "Every workspace's tickets, last active first",
    access: 'admin',
  }),
  getAdminTicket: endpoint({
    ...read,
    path: '/admin/tickets/:id',
    summary: 'Any ticket',
    access: 'admin',
  }),
  listAdminTicketMessages: endpoint({
    ...thread,
    path: '/admin/tickets/:id/messages',
    summary: "Any ticket's thread",
    access: 'admin',
  }),
  answerTicket: endpoint({
    ...write,
    path: '/admin/tickets/:id/messages',
    summary: 'Answer a ticket',
    access: 'admin',
  }),
  closeTicket: endpoint({
    ...read,
    method: 'POST',
    path: '/admin/tickets/:id/close',
    summary: 'Close a ticket',
    access: 'admin',
  }),
};
