import type { Offer } from '@ppc/core/contract/adminOffers';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';

function selectOffers(db: Db) {
  return db
    .selectFrom('offers')
    .leftJoin('workspaces', 'workspaces.id', 'offers.publisherWorkspaceId')
    .select(['offers.id', 'campaignId', 'publisherWorkspaceId', 'trackingNumber', 'offers.status'])
    .select(['workspaces.name as publisherName', 'payoutCents as payout'])
    .select('offers.createdAtMs as createdAt');
}

export function listOffers(
  db: Db,
  query: PageQuery & { campaignId?: string },
): Promise<Page<Offer>> {
  let offers = selectOffers(db);
  if (query.campaignId) offers = offers.where('campaignId', '=', query.campaignId);
  return readPage(offers, 'offers.createdAtMs', query, (offer) => offer);
}

export function readOffer(db: Db, id: string): Promise<Offer> {
  return selectOffers(db).where('offers.id', '=', id).executeTakeFirstOrThrow(notFound);
}
