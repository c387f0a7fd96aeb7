import type { supportEndpoints } from '@ppc/core/contract/support';
import { newId } from '../../db/ids';
import type { Handlers } from '../../handler';
import { addMessage, readThread, readTicket, readTickets, setStatus } from './tickets';

type Support = Handlers<typeof supportEndpoints>;

const list: Support['listTickets'] = ({ db }, { caller, query }) => readTickets(db, caller, query);
const read: Support['getTicket'] = ({ db }, { caller, params }) =>
  readTicket(db, caller, params.id);
const thread: Support['listTicketMessages'] = ({ db }, { caller, params, query }) =>
  readThread(db, caller, params.id, query);
const write: Support['replyToTicket'] = ({ db, clock }, { caller, params, body }) =>
  db
    .transaction()
    .execute((trx) => addMessage(trx, caller, { ticketId: params.id, ...body }, clock.nowMs()));

export const supportHandlers: Support = {
  listTickets: list,
  listAdminTickets: list,
  getTicket: read,
  getAdminTicket: read,
  listTicketMessages: thread,
  listAdminTicketMessages: thread,
  replyToTicket: write,
  answerTicket: write,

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
