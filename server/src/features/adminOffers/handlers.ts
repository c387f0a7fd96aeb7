import type { adminOffersEndpoints } from '@ppc/core/contract/adminOffers';
import { newId } from '../../db/ids';
import type { Handlers } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { refused } from '../../refusal';
import { listOffers, readOffer } from './read';
import { saveOffer } from './save';

export const adminOffersHandlers: Handlers<typeof adminOffersEndpoints> = {
  listOffers: ({ db }, { query }) => listOffers(db, query),

  createOffer: (ctx, { caller, body }) =>
    ctx.db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      const blank = { id: newId(), publisherWorkspaceId: null, status: 'active' } as const;
      return saveOffer(ctx, trx, caller, { ...blank, ...body });
    }),

  updateOffer: (ctx, { caller, params, body }) =>
    ctx.db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      return saveOffer(ctx, trx, caller, { ...(await readOffer(trx, params.id)), ...body });
    }),

  deleteOffer: ({ db }, { params: { id } }) =>
    db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      await readOffer(trx, id);
      const call = await trx
        .selectFrom('calls')
        .select('id')
        .where('offerId', '=', id)
        .limit(1)
        .executeTakeFirst();
      if (call) throw refused('in_use', 'This offer has brought calls. Archive it instead.');
      await trx.deleteFrom('offers').where('id', '=', id).execute();
    }),
};
