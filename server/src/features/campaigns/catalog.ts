import type { Campaign } from '@ppc/core/contract/campaigns';
import type { ReplyOf } from '@ppc/core/contract/index';
import type { Expression, ExpressionBuilder, SelectQueryBuilder, SqlBool } from 'kysely';
import { containing, readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { notFound } from '../../refusal';
import { presentCampaign, type CampaignRow } from './present';

type CampaignFilter = (eb: ExpressionBuilder<Tables, 'campaigns'>) => Expression<SqlBool>;

function bidOnBy(workspaceId: string): CampaignFilter {
  return (eb) =>
    eb.exists(
      eb
        .selectFrom('bids')
        .select('bids.id')
        .whereRef('bids.campaignId', '=', 'campaigns.id')
        .where('bids.workspaceId', '=', workspaceId),
    );
}

/** The campaigns that a workspace may see, each with its partner's price if there is one. */
export function campaignsFor(
  db: Db,
  workspaceId: string,
): SelectQueryBuilder<Tables, 'campaigns', CampaignRow> {
  return db
    .selectFrom('campaigns')
    .selectAll()
    .select((eb) =>
      eb
        .selectFrom('partnerPrices')
        .select('priceCents')
        .whereRef('campaignId', '=', 'campaigns.id')
        .where('customerWorkspaceId', '=', workspaceId)
        .as('partnerPriceCents'),
    )
    .where((eb) => eb('status', '<>', 'draft').or(bidOnBy(workspaceId)(eb)));
}

export async function readCampaign(db: Db, workspaceId: string, id: string): Promise<Campaign> {
  const found = campaignsFor(db, workspaceId).where('id', '=', id);
  return presentCampaign(await found.executeTakeFirstOrThrow(notFound));
}

export function listActiveCampaigns(
  db: Db,
  workspaceId: string,
  query: PageQuery & { search?: string; vertical?: string; withoutBid?: boolean },
): Promise<Page<Campaign>> {
  let rows = campaignsFor(db, workspaceId).where('status', '=', 'active');
  if (query.withoutBid) rows = rows.where((eb) => eb.not(bidOnBy(workspaceId)(eb)));
  if (query.vertical) rows = rows.where('vertical', '=', query.vertical);
  if (query.search) {
    const pattern = containing(query.search.replace(/\s+/g, ' '));
    rows = rows.where((eb) => eb('name', 'ilike', pattern).or('vertical', 'ilike', pattern));
  }
  return readPage(rows, 'campaigns.createdAtMs', query, presentCampaign);
}

export async function countCampaigns(
  db: Db,
  workspaceId: string,
): Promise<ReplyOf<'getCampaignCounts'>> {
  const offered = await db
    .selectFrom('campaigns')
    .select((eb) => ['vertical', eb.fn.countAll<number>().as('count')])
    .where('status', '=', 'active')
    .where((eb) => eb.not(bidOnBy(workspaceId)(eb)))
    .groupBy('vertical')
    .orderBy('vertical')
    .execute();
  const { mine } = await db
    .selectFrom('bids')
    .select((eb) => eb.fn.countAll<number>().as('mine'))
    .where('workspaceId', '=', workspaceId)
    .executeTakeFirstOrThrow();
  return {
    mine,
    available: offered.reduce((sum, { count }) => sum + count, 0),
    verticals: offered.map(({ vertical }) => vertical),
  };
}
