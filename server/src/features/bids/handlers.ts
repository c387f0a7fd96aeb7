import type { bidsEndpoints, BidSettings, OwnBid } from '@ppc/core/contract/bids';
import type { Context } from '../../context';
import { readPage } from '../../db/paging';
import type { Trx } from '../../db/tables';
import type { Handlers, Member } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { notFound } from '../../refusal';
import { readCampaign } from '../campaigns/catalog';
import type { BidRow } from '../campaigns/present';
import { checkTerms, checkVersion } from './check';
import { bidsOf, ownBidPresenter, readBidChanges } from './read';
import { settingsOf, writeBid } from './write';

type Decided = { campaignId: string; saved: BidRow | undefined; next: BidSettings };

/** Decides and writes under the router's lock, so that no call is routed on half an edit. */
async function editBid(
  ctx: Context,
  { workspace: { id: workspaceId }, userId }: Member,
  decide: (trx: Trx, workspaceId: string) => Promise<Decided>,
): Promise<OwnBid> {
  const bid = await ctx.db.transaction().execute(async (trx) => {
    await lockBooks(trx);
    const decided = await decide(trx, workspaceId);
    return writeBid(trx, { ...decided, workspaceId, userId, nowMs: ctx.clock.nowMs() });
  });
  return (await ownBidPresenter(ctx, workspaceId, [bid]))(bid);
}

export const bidsHandlers: Handlers<typeof bidsEndpoints> = {
  saveBid: (ctx, { caller, params, body }) =>
    editBid(ctx, caller, async (trx, workspaceId) => {
      const campaign = await readCampaign(trx, workspaceId, params.id);
      const saved = await bidsOf(trx, workspaceId)
        .where('campaignId', '=', campaign.id)
        .executeTakeFirst();
      const next = {
        amount: body.amount,
        bufferSecOverride: body.bufferSecOverride,
        dailyCap: body.dailyCap,
        geo: body.geo ?? [],
        destinationIds: [...new Set(body.destinationIds)],
        status: saved?.status ?? 'active',
      };
      checkVersion(saved, body.version);
      await checkTerms(trx, { workspaceId, campaign, saved, next });
      return { campaignId: campaign.id, saved, next };
    }),

  setBidStatus: (ctx, { caller, params, body }) =>
    editBid(ctx, caller, async (trx, workspaceId) => {
      const saved = await bidsOf(trx, workspaceId)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound);
      checkVersion(saved, body.version);
      const next = { ...settingsOf(saved), status: body.status ?? saved.status };
      return { campaignId: saved.campaignId, saved, next };
    }),

  async listBids(ctx, { caller: { workspace }, query }) {
    let rows = bidsOf(ctx.db, workspace.id);
    if (query.campaignId) rows = rows.where('campaignId', '=', query.campaignId);
    const { items, nextCursor } = await readPage(rows, 'bids.createdAtMs', query, (row) => row);
    return { items: items.map(await ownBidPresenter(ctx, workspace.id, items)), nextCursor };
  },

  async listBidChanges({ db }, { caller, params, query }) {
    const bid = await bidsOf(db, caller.workspace.id)
      .where('id', '=', params.id)
      .executeTakeFirstOrThrow(notFound);
    return readBidChanges(db, bid.id, query);
  },
};
