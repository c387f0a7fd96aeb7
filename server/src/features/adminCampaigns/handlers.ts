import type { adminCampaignsEndpoints } from '@ppc/core/contract/adminCampaigns';
import { centsToDecimal } from '@ppc/core/rules/money';
import { newId } from '../../db/ids';
import type { Handlers } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { refused } from '../../refusal';
import { acting } from '../adminAccess/acting';
import { listBids, listCampaigns, readCampaign } from './read';
import { countBidsStopped, longestBufferSec, termsAfter } from './terms';

export const adminCampaignsHandlers: Handlers<typeof adminCampaignsEndpoints> = {
  listAdminCampaigns: ({ db }, { query }) => listCampaigns(db, query),

  getAdminCampaign: ({ db }, { params }) => readCampaign(db, params.id),

  listCampaignBids: (ctx, { params, query }) => listBids(ctx, params.id, query),

  async createCampaign({ db, clock }, { body: { minBid, ...fields } }) {
    const id = newId();
    const maxBufferSec = longestBufferSec(fields.bufferSec, fields.maxBufferSec);
    await db
      .insertInto('campaigns')
      .values({ ...fields, id, minBidCents: minBid, maxBufferSec, createdAtMs: clock.nowMs() })
      .execute();
    return readCampaign(db, id);
  },

  async previewCampaignChange({ db }, { params, body }) {
    const campaign = await readCampaign(db, params.id);
    const next = await termsAfter(db, campaign, body);
    return { bidsStopped: await countBidsStopped(db, campaign, next) };
  },

  updateCampaign: (ctx, { caller, params, body }) =>
    acting(ctx, caller, async (trx, record) => {
      await lockBooks(trx);
      const before = await readCampaign(trx, params.id);
      const { minBid, ...fields } = { ...body, ...(await termsAfter(trx, before, body)) };
      await trx
        .updateTable('campaigns')
        .set({ ...fields, minBidCents: minBid })
        .where('id', '=', before.id)
        .execute();
      const after = await readCampaign(trx, before.id);
      const terms = `minimum bid ${centsToDecimal(minBid)}, buffer ${after.bufferSec} s`;
      await record(caller.workspace.id, `Edited ${after.name}: ${after.status}, ${terms}`);
      return after;
    }),

  deleteCampaign: ({ db }, { params: { id } }) =>
    db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      const { bids } = await readCampaign(trx, id);
      // A call in flight is not in the totals yet, but it has a bid.
      const calls = await trx
        .selectFrom('callTotals')
        .select('calls')
        .where('campaignId', '=', id)
        .limit(1)
        .executeTakeFirst();
      if (bids > 0 || calls) {
        throw refused('in_use', 'This campaign has had bids or calls. Archive it instead.');
      }
      for (const table of ['offers', 'routingRules', 'partnerPrices'] as const) {
        await trx.deleteFrom(table).where('campaignId', '=', id).execute();
      }
      await trx.deleteFrom('campaigns').where('id', '=', id).execute();
    }),
};
