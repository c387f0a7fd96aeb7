import type { BidSettings } from '@ppc/core/contract/bids';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { bidProblems } from '@ppc/core/rules/bids';
import { isInside } from '@ppc/core/rules/geo';
import { centsToDecimal } from '@ppc/core/rules/money';
import type { Db } from '../../db/tables';
import { conflict, invalid, refused } from '../../refusal';
import type { BidRow } from '../campaigns/present';
import { destinationsOf } from '../destinations/read';

export function checkVersion(saved: BidRow | undefined, seen: number | null | undefined): void {
  if (seen === null || seen === undefined || seen === (saved?.version ?? 0)) return;
  throw conflict('stale_version', 'Someone changed this bid while you were editing it.');
}

interface Proposal {
  workspaceId: string;
  campaign: Campaign;
  saved: BidRow | undefined;
  next: BidSettings;
}

export async function checkTerms(
  trx: Db,
  { workspaceId, campaign, saved, next }: Proposal,
): Promise<void> {
  if (campaign.status === 'archived' || (campaign.status !== 'active' && !saved)) {
    throw refused('campaign_inactive', 'This campaign is not taking bids.');
  }
  const problems: Record<string, string> = bidProblems(next, campaign, centsToDecimal);

  const outside = next.geo.find((region) => !isInside(campaign.geo, region));
  if (outside) problems.geo = `${outside} is not one of this campaign's regions.`;

  // A deleted destination may stay chosen: dropping it could widen the bid to every other one.
  const current = await destinationsOf(trx, workspaceId).select('id').execute();
  const known = new Set([...current.map(({ id }) => id), ...(saved?.destinationIds ?? [])]);
  if (!next.destinationIds.every((id) => known.has(id))) {
    problems.destinationIds = 'Choose from your own destinations.';
  }
  if (Object.keys(problems).length > 0) throw invalid(problems);
}
