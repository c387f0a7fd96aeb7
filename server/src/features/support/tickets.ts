import type { Ticket, TicketMessage } from '@ppc/core/contract/support';
import type { SelectQueryBuilder } from 'kysely';
import { newId } from '../../db/ids';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import type { Member } from '../../handler';
import { notFound } from '../../refusal';

const isStaff = (reader: Member): boolean => reader.role === 'admin';

/** An admin sees every ticket, and anyone else those of their workspace. */
function selectTickets(
  db: Db,
  reader: Member,
): SelectQueryBuilder<Tables, 'supportTickets' | 'workspaces', Ticket> {
  return db
    .selectFrom('supportTickets')
    .innerJoin('workspaces', 'workspaces.id', 'workspaceId')
    .select([
      'supportTickets.id',
      'workspaceId',
      'name as workspaceName',
      'subject',
      'supportTickets.status',
      'supportTickets.createdAtMs as createdAt',
      'updatedAtMs as updatedAt',
    ])
    .$if(!isStaff(reader), (own) => own.where('workspaceId', '=', reader.workspace.id));
}

function selectMessages(
  db: Db,
): SelectQueryBuilder<Tables, 'ticketMessages' | 'users', TicketMessage> {
  return db
    .selectFrom('ticketMessages')
    .innerJoin('users', 'users.id', 'authorId')
    .select([
      'ticketMessages.id',
      'ticketId',
      'authorId',
      'name as authorName',
      'fromStaff',
      'body',
      'ticketMessages.createdAtMs as createdAt',
    ]);
}

export function readTickets(
  db: Db,
  reader: Member,
  query: PageQuery & { status?: Ticket['status'] },
): Promise<Page<Ticket>> {
  let tickets = selectTickets(db, reader);
  if (query.status) tickets = tickets.where('supportTickets.status', '=', query.status);
  return readPage(tickets, 'supportTickets.updatedAtMs', query, (ticket) => ticket);
}

export function readTicket(db: Db, reader: Member, id: string): Promise<Ticket> {
  return selectTickets(db, reader)
    .where('supportTickets.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

export async function readThread(
  db: Db,
  reader: Member,
  id: string,
  query: PageQuery,
): Promise<Page<TicketMessage>> {
  await readTicket(db, reader, id);
  const thread = selectMessages(db).where('ticketId', '=', id);
  return readPage(thread, 'ticketMessages.createdAtMs', query, (message) => message);
}

export async function setStatus(
  db: Db,
  id: string,
  status: Ticket['status'],
  nowMs: number,
): Promise<void> {
  await db
    .updateTable('supportTickets')
    .set({ status, updatedAtMs: nowMs })
    .where('id', '=', id)
    .execute();
}

/** A message hands the ticket to the other side. */
export async function addMessage(
  trx: Db,
  author: Member,
  { ticketId, body }: Pick<TicketMessage, 'ticketId' | 'body'>,
  nowMs: number,
): Promise<TicketMessage> {
  await readTicket(trx, author, ticketId);
  const id = newId();
  const fromStaff = isStaff(author);
  await setStatus(trx, ticketId, fromStaff ? 'waiting' : 'open', nowMs);
  await trx
    .insertInto('ticketMessages')
    .values({ id, ticketId, authorId: author.userId, fromStaff, body, createdAtMs: nowMs })
    .execute();
  return selectMessages(trx).where('ticketMessages.id', '=', id).executeTakeFirstOrThrow();
}
