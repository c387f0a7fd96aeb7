import type { CampaignBid, ManagedCampaign } from '@ppc/core/contract/adminCampaigns';
import assert from 'node:assert';
import type { Context } from '../../context';
import { containing, readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { readStandings } from '../../routing/standings';
import { presentBid, presentCampaign } from '../campaigns/present';

function selectCampaigns(db: Db) {
  return db
    .selectFrom('campaigns')
    .selectAll()
    .select((eb) => [
      eb
        .selectFrom('bids')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('campaignId', '=', 'campaigns.id')
        .$asScalar()
        .as('bids'),
      eb
        .selectFrom('offers')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('campaignId', '=', 'campaigns.id')
        .where('offers.status', '<>', 'archived')
        .$asScalar()
        .as('offers'),
    ]);
}

export function listCampaigns(
  db: Db,
  query: PageQuery & { status?: ManagedCampaign['status']; search?: string },
): Promise<Page<ManagedCampaign>> {
  let campaigns = selectCampaigns(db);
  if (query.status) campaigns = campaigns.where('status', '=', query.status);
  if (query.search) campaigns = campaigns.where('name', 'ilike', containing(query.search));
  return readPage(campaigns, 'campaigns.createdAtMs', query, (row) => ({
    ...row,
    ...presentCampaign(row),
  }));
}

export async function readCampaign(db: Db, id: string): Promise<ManagedCampaign> {
  const row = await selectCampaigns(db).where('id', '=', id).executeTakeFirstOrThrow(notFound);
  return { ...row, ...presentCampaign(row) };
}

export async function listBids(
  { db, clock }: Context,
  campaignId: string,
  query: PageQuery,
): Promise<Page<CampaignBid>> {
  await readCampaign(db, campaignId);
  const bids = db
    .selectFrom('bids')
    .innerJoin('workspaces', 'workspaces.id', 'bids.workspaceId')
    .selectAll('bids')
    .select('workspaces.name as workspaceName')
    .where('campaignId', '=', campaignId);
  const { items, nextCursor } = await readPage(bids, 'bids.createdAtMs', query, (row) => row);
  const standings = await readStandings(db, { campaignId }, clock.nowMs());
  return {
    nextCursor,
    items: items.map((row) => {
      const standing = standings.get(row.id);
      assert(standing, 'Every bid has a standing');
      return { ...presentBid(row, standing), workspaceName: row.workspaceName };
    }),
  };
}
