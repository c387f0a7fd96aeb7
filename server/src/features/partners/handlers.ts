import type { partnersEndpoints } from '@ppc/core/contract/partners';
import { readPage } from '../../db/paging';
import type { Handlers, Member } from '../../handler';
import { actorOf } from '../../platform/activity';
import { fileApplication } from '../applications/file';
import { createWorkspace } from '../workspace/create';
import { readCustomer, selectCustomers } from './customers';
import { inviteOwner } from './owners';
import { clearPrice, readPrices, setPrice } from './prices';

const priceKey = (partner: Member, params: { id: string; campaignId: string }) => ({
  partnerId: partner.workspace.id,
  customerWorkspaceId: params.id,
  campaignId: params.campaignId,
});

export const partnersHandlers: Handlers<typeof partnersEndpoints> = {
  listCustomers: ({ db }, { caller, query }) =>
    readPage(
      selectCustomers(db, caller.workspace.id),
      'workspaces.createdAtMs',
      query,
      (row) => row,
    ),

  listCustomerNames: async ({ db }, { caller }) => ({
    items: await db
      .selectFrom('workspaces')
      .select(['id', 'name'])
      .where('partnerId', '=', caller.workspace.id)
      .orderBy('name')
      .execute(),
  }),

  createCustomer: (ctx, { caller, body, http }) =>
    ctx.db.transaction().execute(async (trx) => {
      const { ownerEmail: email, country, timeZone = 'UTC', ...application } = body;
      const nowMs = ctx.clock.nowMs();
      const partnerId = caller.workspace.id;
      const { id: workspaceId } = await createWorkspace(trx, {
        kind: 'partner_customer',
        name: body.legalName,
        status: 'pending_review',
        country,
        timeZone,
        partnerId,
        createdAtMs: nowMs,
      });
      await fileApplication(trx, { workspaceId, ...application }, nowMs);
      const owner = { inviter: caller, workspaceId, email, origin: http.origin };
      const invitation = await inviteOwner(ctx, trx, owner);
      return { ...(await readCustomer(trx, partnerId, workspaceId)), invitation };
    }),

  inviteCustomerOwner: (ctx, { caller, params, body, http }) =>
    ctx.db.transaction().execute((trx) =>
      inviteOwner(ctx, trx, {
        inviter: caller,
        workspaceId: params.id,
        email: body.ownerEmail,
        origin: http.origin,
      }),
    ),

  async listCustomerPrices({ db }, { caller, params, query }) {
    await readCustomer(db, caller.workspace.id, params.id);
    return readPrices(db, params.id, query);
  },

  setCustomerPrice: ({ db, clock }, { caller, params, body }) =>
    db
      .transaction()
      .execute((trx) =>
        setPrice(trx, actorOf(caller, clock), priceKey(caller, params), body.price),
      ),

  clearCustomerPrice: ({ db, clock }, { caller, params }) =>
    db
      .transaction()
      .execute((trx) => clearPrice(trx, actorOf(caller, clock), priceKey(caller, params))),

  async setBrand({ db }, { caller, body }) {
    await db
      .updateTable('workspaces')
      .set({ brandName: body.name, brandColor: body.color })
      .where('id', '=', caller.workspace.id)
      .execute();
    return body;
  },
};
