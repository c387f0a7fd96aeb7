import type { BidSettings } from '@ppc/core/contract/bids';
import { isDeepStrictEqual } from 'node:util';
import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import type { BidRow } from '../campaigns/present';

export function settingsOf(bid: BidRow): BidSettings {
  const { amountCents, bufferSecOverride, dailyCap, geo, destinationIds, status } = bid;
  return { amount: amountCents, bufferSecOverride, dailyCap, geo, destinationIds, status };
}

interface BidEdit {
  workspaceId: string;
  campaignId: string;
  userId: string;
  nowMs: number;
  saved: BidRow | undefined;
  next: BidSettings;
}

/** The one way in which a bid is made or changed, so that its history misses nothing. */
export async function writeBid(trx: Db, edit: BidEdit): Promise<BidRow> {
  const { workspaceId, campaignId, userId, nowMs, saved, next } = edit;
  const before = saved ? settingsOf(saved) : null;
  if (saved && isDeepStrictEqual(before, next)) return saved;

  const { amount, ...rest } = next;
  const columns = {
    ...rest,
    amountCents: amount,
    pausedAtMs: next.status === 'paused' ? (saved?.pausedAtMs ?? nowMs) : null,
    version: (saved?.version ?? 0) + 1,
  };
  const bid = await trx
    .insertInto('bids')
    .values({ ...columns, id: newId(), workspaceId, campaignId, createdAtMs: nowMs })
    .onConflict((existing) => existing.columns(['workspaceId', 'campaignId']).doUpdateSet(columns))
    .returningAll()
    .executeTakeFirstOrThrow();
  await trx
    .insertInto('bidChanges')
    .values({ id: newId(), bidId: bid.id, userId, before, after: next, createdAtMs: nowMs })
    .execute();
  return bid;
}
