import type { supportEndpoints, TicketMessage } from '@ppc/core/contract/support';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Handlers, Member } from '../../handler';
import { addMessage, readThread, readTicket, readTickets, setStatus } from './tickets';

function reply(
  ctx: Context,
  author: Member,
  ticketId: string,
  body: string,
): Promise<TicketMessage> {
  return ctx.db
    .transaction()
    .execute((trx) => addMessage(trx, author, { ticketId, body }, ctx.clock.nowMs()));
}

export const supportHandlers: Handlers<typeof supportEndpoints> = {
  listTickets: ({ db }, { caller, query }) => readTickets(db, caller, query),
  listAdminTickets: ({ db }, { caller, query }) => readTickets(db, caller, query),
  getTicket: ({ db }, { caller, params }) => readTicket(db, caller, params.id),
  getAdminTicket: ({ db }, { caller, params }) => readTicket(db, caller, params.id),
  listTicketMessages: ({ db }, { caller, params, query }) =>
    readThread(db, caller, params.id, query),
  listAdminTicketMessages: ({ db }, { caller, params, query }) =>
    readThread(db, caller, params.id, query),
  replyToTicket: (ctx, { caller, params, body }) => reply(ctx, caller, params.id, body.body),
  answerTicket: (ctx, { caller, params, body }) => reply(ctx, caller, params.id, body.body),

  openTicket: ({ db, clock }, { caller, body: { subject, body } }) =>
    db.transaction().execute(async (trx) => {
      const id = newId();
      const nowMs = clock.nowMs();
      const times = { createdAtMs: nowMs, updatedAtMs: nowMs };
      await trx
        .insertInto('supportTickets')
        .values({ id, workspaceId: caller.workspace.id, subject, status: 'open', ...times })
        .execute();
      await addMessage(trx, caller, { ticketId: id, body }, nowMs);
      return readTicket(trx, caller, id);
    }),

  async closeTicket({ db, clock }, { caller, params }) {
    await setStatus(db, params.id, 'closed', clock.nowMs());
    return readTicket(db, caller, params.id);
  },
};
