import type { BidChange, OwnBid } from '@ppc/core/contract/bids';
import { sql, type SelectQueryBuilder } from 'kysely';
import assert from 'node:assert';
import type { Context } from '../../context';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import { readStandings } from '../../routing/standings';
import { campaignsFor } from '../campaigns/catalog';
import { presentBid, presentCampaign, type BidRow } from '../campaigns/present';

export function bidsOf(db: Db, workspaceId: string): SelectQueryBuilder<Tables, 'bids', BidRow> {
  return db.selectFrom('bids').selectAll().where('workspaceId', '=', workspaceId);
}

/** Gives these bids of a workspace their campaign and their standing as of now. */
export async function ownBidPresenter(
  { db, clock }: Context,
  workspaceId: string,
  bids: BidRow[],
): Promise<(row: BidRow) => OwnBid> {
  const standings = await readStandings(db, { workspaceId }, clock.nowMs());
  const campaigns = await campaignsFor(db, workspaceId)
    .where('id', '=', sql<string>`any(${bids.map((bid) => bid.campaignId)})`)
    .execute();
  return (row) => {
    const standing = standings.get(row.id);
    const campaign = campaigns.find(({ id }) => id === row.campaignId);
    assert(standing && campaign, 'Every bid has a campaign and a standing');
    const { penalty } = standing;
    return {
      ...presentBid(row, standing),
      campaign: presentCampaign(campaign),
      spentToday: standing.spendTodayCents,
      callsInFlight: standing.inFlight,
      placeInLine: standing.placeInLine,
      capResetsAt: standing.capResetsAtMs,
      pausedAt: row.pausedAtMs,
      missedInARow: standing.missedRun,
      lastInLine: penalty && { reason: penalty.reason, until: penalty.untilMs },
    };
  };
}

export function readBidChanges(db: Db, bidId: string, query: PageQuery): Promise<Page<BidChange>> {
  const changes = db
    .selectFrom('bidChanges')
    .innerJoin('users', 'users.id', 'bidChanges.userId')
    .selectAll('bidChanges')
    .select('users.name as userName')
    .where('bidId', '=', bidId);
  return readPage(changes, 'bidChanges.createdAtMs', query, (row) => ({
    ...row,
    createdAt: row.createdAtMs,
  }));
}
