import type { Selectable } from 'kysely';
import type { Db, Tables } from '../db/tables';

type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type Campaign = Row<'campaigns'>;
export type Destination = Row<'destinations'>;

export interface MarketRows {
  campaigns: Campaign[];
  offers: (Row<'offers'> & { publisherStatus: Row<'workspaces'>['status'] | null })[];
  bids: (Row<'bids'> & {
    workspaceStatus: Row<'workspaces'>['status'];
    receivingEnabled: boolean;
    timeZone: string;
    partnerId: string | null;
    partnerPriceCents: number | null;
  })[];
  destinations: Destination[];
  rules: Row<'routingRules'>[];
}

export async function readMarketRows(db: Db): Promise<MarketRows> {
  return {
    campaigns: await db.selectFrom('campaigns').selectAll().execute(),
    offers: await db
      .selectFrom('offers')
      .leftJoin('workspaces', 'workspaces.id', 'offers.publisherWorkspaceId')
      .selectAll('offers')
      .select('workspaces.status as publisherStatus')
      .where('offers.status', '<>', 'archived')
      .execute(),
    bids: await db
      .selectFrom('bids')
      .innerJoin('workspaces', 'workspaces.id', 'bids.workspaceId')
      .leftJoin('partnerPrices', (join) =>
        join
          .onRef('partnerPrices.customerWorkspaceId', '=', 'bids.workspaceId')
          .onRef('partnerPrices.campaignId', '=', 'bids.campaignId'),
      )
      .selectAll('bids')
      .select([
        'workspaces.status as workspaceStatus',
        'workspaces.receivingEnabled',
        'workspaces.timeZone',
        'workspaces.partnerId',
        'partnerPrices.priceCents as partnerPriceCents',
      ])
      .orderBy('bids.id')
      .execute(),
    destinations: await db
      .selectFrom('destinations')
      .selectAll()
      .where('deletedAtMs', 'is', null)
      .orderBy('id')
      .execute(),
    rules: await db.selectFrom('routingRules').selectAll().execute(),
  };
}
