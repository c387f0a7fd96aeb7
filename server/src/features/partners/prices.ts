import type { PartnerPrice, PricedCampaign } from '@ppc/core/contract/partners';
import { centsToDecimal } from '@ppc/core/rules/money';
import { newId } from '../../db/ids';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Trx } from '../../db/tables';
import { lockBooks } from '../../ledger/wallets';
import { recordActivity, type Actor } from '../../platform/activity';
import { invalid, notFound } from '../../refusal';
import { readCustomer } from './customers';

type PriceKey = Pick<PartnerPrice, 'partnerId' | 'customerWorkspaceId' | 'campaignId'>;

const openCampaigns = (db: Db) =>
  db.selectFrom('campaigns').where('campaigns.status', 'in', ['active', 'paused']);

export function readPrices(
  db: Db,
  customerId: string,
  query: PageQuery,
): Promise<Page<PricedCampaign>> {
  const campaigns = openCampaigns(db)
    .leftJoin('partnerPrices as own', (join) =>
      join.onRef('own.campaignId', '=', 'campaigns.id').on('customerWorkspaceId', '=', customerId),
    )
    .leftJoin('bids', (join) =>
      join.onRef('bids.campaignId', '=', 'campaigns.id').on('workspaceId', '=', customerId),
    )
    .select([
      'campaigns.id as campaignId',
      'name as campaignName',
      'minBidCents as minBid',
      'priceCents as price',
      'amountCents as bid',
    ]);
  return readPage(campaigns, 'campaigns.createdAtMs', query, (campaign) => campaign);
}

async function lockCampaign(trx: Trx, key: PriceKey) {
  await lockBooks(trx);
  await readCustomer(trx, key.partnerId, key.customerWorkspaceId);
  return openCampaigns(trx)
    .select(['name', 'minBidCents'])
    .where('id', '=', key.campaignId)
    .executeTakeFirstOrThrow(notFound);
}

export async function setPrice(
  trx: Trx,
  actor: Actor,
  key: PriceKey,
  priceCents: number,
): Promise<PartnerPrice> {
  const { name, minBidCents } = await lockCampaign(trx, key);
  if (priceCents < minBidCents) {
    throw invalid({ price: `Enter at least the minimum bid of ${centsToDecimal(minBidCents)}.` });
  }
  const { id } = await trx
    .insertInto('partnerPrices')
    .values({ id: newId(), ...key, priceCents, createdAtMs: actor.atMs })
    .onConflict((priced) =>
      priced.columns(['customerWorkspaceId', 'campaignId']).doUpdateSet({ priceCents }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  const summary = `Set the price on ${name} to ${centsToDecimal(priceCents)}`;
  await recordActivity(trx, { ...actor, workspaceId: key.customerWorkspaceId, summary });
  return { id, ...key, price: priceCents };
}

export async function clearPrice(trx: Trx, actor: Actor, key: PriceKey): Promise<void> {
  const { name } = await lockCampaign(trx, key);
  const { numDeletedRows } = await trx
    .deleteFrom('partnerPrices')
    .where((eb) => eb.and(key))
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  const summary = `Removed the price on ${name}`;
  await recordActivity(trx, { ...actor, workspaceId: key.customerWorkspaceId, summary });
}
