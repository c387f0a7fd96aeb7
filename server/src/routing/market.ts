import { effectiveMinimumCents, type BidTerms } from '@ppc/core/rules/blockers';
import { effectiveBufferSec } from '@ppc/core/rules/qualification';
import {
  compareRanks,
  DEFAULT_PRIORITY,
  DEFAULT_WEIGHT,
  rankValueCents,
  type Rank,
} from '@ppc/core/rules/ranking';
import { groupBy } from '../platform/maps';
import type { Campaign, Destination, MarketRows } from './marketRows';

/** A destination as one bid may ring it. */
export interface Line {
  destination: Destination;
  priority: number;
  weight: number;
  /** The routing rule's cap on this campaign's calls, on top of the destination's own. */
  campaignCap: number | null;
}

export interface Bid extends BidTerms {
  id: string;
  workspaceId: string;
  campaignId: string;
  timeZone: string;
  geo: string[];
  rankCents: number;
  /** The lowest priority number of its lines. */
  bestPriority: number;
  partnerId: string | null;
  partnerMarginCents: number;
  lines: Line[];
}

export interface Offer {
  id: string;
  campaignId: string;
  publisherWorkspaceId: string | null;
  payoutCents: number;
  takesCalls: boolean;
}

/** Everything that people have set, arranged for routing. It never changes; it is replaced. */
export interface Market {
  campaigns: Map<string, Campaign>;
  offersByNumber: Map<string, Offer>;
  bids: Map<string, Bid>;
  /** In the order that they would stand in if nothing held any back. */
  bidsByCampaign: Map<string, Bid[]>;
}

export const bestRank = ({ bestPriority, rankCents }: Bid): Rank => ({
  lastInLine: false,
  priority: bestPriority,
  rankCents,
});

function toBid(row: MarketRows['bids'][number], campaign: Campaign, lines: Line[]): Bid {
  const bufferSec = effectiveBufferSec(campaign.bufferSec, row.bufferSecOverride);
  const minimumCents = effectiveMinimumCents(campaign.minBidCents, row.partnerPriceCents);
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    campaignId: campaign.id,
    timeZone: row.timeZone,
    geo: row.geo,
    workspaceApproved: row.workspaceStatus === 'approved',
    campaignActive: campaign.status === 'active',
    paused: row.status === 'paused',
    receivingEnabled: row.receivingEnabled,
    amountCents: row.amountCents,
    minimumCents,
    bufferSec,
    maxBufferSec: campaign.maxBufferSec,
    dailyCap: row.dailyCap,
    rankCents: rankValueCents(row.amountCents, campaign.bufferSec, bufferSec),
    bestPriority: lines.length ? Math.min(...lines.map((line) => line.priority)) : DEFAULT_PRIORITY,
    partnerId: row.partnerId,
    partnerMarginCents: minimumCents - campaign.minBidCents,
    lines,
  };
}

export function buildMarket(rows: MarketRows): Market {
  const campaigns = new Map(rows.campaigns.map((campaign) => [campaign.id, campaign]));
  const destinations = groupBy(rows.destinations, (destination) => destination.workspaceId);
  const rules = new Map(rows.rules.map((rule) => [rule.campaignId + rule.destinationId, rule]));

  const bids = rows.bids.flatMap((row) => {
    const lines = (destinations.get(row.workspaceId) ?? [])
      .filter(({ id }) => row.destinationIds.length === 0 || row.destinationIds.includes(id))
      .map((destination) => {
        const rule = rules.get(row.campaignId + destination.id);
        return {
          destination,
          priority: rule?.priority ?? DEFAULT_PRIORITY,
          weight: rule?.weight ?? DEFAULT_WEIGHT,
          campaignCap: rule?.concurrencyCap ?? null,
        };
      });
    // Read without the lock, a bid can be newer than the list of campaigns.
    const campaign = campaigns.get(row.campaignId);
    return campaign ? [toBid(row, campaign, lines)] : [];
  });

  bids.sort((a, b) => compareRanks(bestRank(a), bestRank(b)));

  const offers = rows.offers.map((row): [string, Offer] => {
    const mayPublish = !row.publisherWorkspaceId || row.publisherStatus === 'approved';
    return [row.trackingNumber, { ...row, takesCalls: row.status === 'active' && mayPublish }];
  });

  return {
    campaigns,
    offersByNumber: new Map(offers),
    bids: new Map(bids.map((bid) => [bid.id, bid])),
    bidsByCampaign: groupBy(bids, (bid) => bid.campaignId),
  };
}
