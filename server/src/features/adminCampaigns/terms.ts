import type { CampaignChange } from '@ppc/core/contract/adminCampaigns';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { effectiveMinimumCents } from '@ppc/core/rules/blockers';
import { centsToDecimal } from '@ppc/core/rules/money';
import { effectiveBufferSec } from '@ppc/core/rules/qualification';
import type { Db } from '../../db/tables';
import { invalid } from '../../refusal';

type Terms = Pick<Campaign, 'minBid' | 'bufferSec' | 'maxBufferSec'>;

export function longestBufferSec(bufferSec: number, chosenSec?: number | null): number {
  if (chosenSec && chosenSec < bufferSec) {
    throw invalid({
      maxBufferSec: `The longest buffer must be at least the buffer, ${bufferSec} s.`,
    });
  }
  return chosenSec ?? 2 * bufferSec;
}

/** The terms after an edit. A longest buffer that was left at its default follows the buffer. */
export async function termsAfter(
  db: Db,
  campaign: Campaign,
  change: CampaignChange,
): Promise<Terms> {
  const { minBid = campaign.minBid, bufferSec = campaign.bufferSec } = change;
  const isDefault = campaign.maxBufferSec === longestBufferSec(campaign.bufferSec);
  const { maxBufferSec = isDefault ? null : campaign.maxBufferSec } = change;

  const costliest = await db
    .selectFrom('offers')
    .select('payoutCents')
    .where('campaignId', '=', campaign.id)
    .where('status', '<>', 'archived')
    .orderBy('payoutCents', 'desc')
    .executeTakeFirst();
  if (costliest && costliest.payoutCents > minBid) {
    const payout = centsToDecimal(costliest.payoutCents);
    throw invalid({ minBid: `An offer pays out ${payout}. Lower that payout first.` });
  }
  return { minBid, bufferSec, maxBufferSec: longestBufferSec(bufferSec, maxBufferSec) };
}

/** Counts the unpaused bids that meet the campaign's terms now and would not meet the next. */
export async function countBidsStopped(db: Db, campaign: Campaign, next: Terms): Promise<number> {
  const bids = await db
    .selectFrom('bids')
    .leftJoin('partnerPrices as price', (join) =>
      join
        .onRef('price.campaignId', '=', 'bids.campaignId')
        .onRef('price.customerWorkspaceId', '=', 'bids.workspaceId'),
    )
    .select(['amountCents', 'bufferSecOverride', 'priceCents'])
    .where('bids.campaignId', '=', campaign.id)
    .where('bids.status', '=', 'active')
    .execute();
  const meets = (terms: Terms, bid: (typeof bids)[number]): boolean =>
    bid.amountCents >= effectiveMinimumCents(terms.minBid, bid.priceCents) &&
    effectiveBufferSec(terms.bufferSec, bid.bufferSecOverride) <= terms.maxBufferSec;
  return bids.filter((bid) => meets(campaign, bid) && !meets(next, bid)).length;
}
