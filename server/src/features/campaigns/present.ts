import type { Bid } from '@ppc/core/contract/bids';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { effectiveMinimumCents } from '@ppc/core/rules/blockers';
import type { Selectable } from 'kysely';
import type { Tables } from '../../db/tables';
import type { Standing } from '../../routing/standings';

export type CampaignRow = Selectable<Tables['campaigns']> & { partnerPriceCents?: number | null };
export type BidRow = Selectable<Tables['bids']>;

export function presentCampaign(row: CampaignRow): Campaign {
  const minBid = effectiveMinimumCents(row.minBidCents, row.partnerPriceCents ?? null);
  return { ...row, minBid, createdAt: row.createdAtMs };
}

export function presentBid(row: BidRow, { status, blocker, callsToday }: Standing): Bid {
  return {
    ...row,
    amount: row.amountCents,
    createdAt: row.createdAtMs,
    status,
    blocker,
    callsToday,
  };
}
