import type { Db, Tables } from '../db/tables';
import { DAY_MS, localTime } from '../platform/localTime';
import { buildMarket, type Market } from './market';
import { readMarketRows } from './marketRows';
import { readUsage, type Usage } from './usage';

type Revisions = Tables['books'];

/** All that routing needs to know, as of one revision of the books. */
export interface Snapshot extends Revisions {
  market: Market;
  usage: Usage;
}

/** The earliest date that it can be, anywhere on earth. */
export const earliestDay = (nowMs: number): string => localTime(nowMs - DAY_MS, 'UTC').day;

/**
 * Reads again whatever has changed since `known`. The revisions must have been read first, so that
 * a snapshot is never older than it claims.
 */
export async function refreshSnapshot(
  db: Db,
  known: Snapshot | undefined,
  { revision, marketRevision }: Revisions,
  nowMs: number,
): Promise<Snapshot> {
  const firstDay = earliestDay(nowMs);
  const isSameMarket = known?.marketRevision === marketRevision;
  if (isSameMarket && known.revision === revision && known.usage.firstDay === firstDay)
    return known;
  const market = isSameMarket ? known.market : buildMarket(await readMarketRows(db));
  return { revision, marketRevision, market, usage: await readUsage(db, firstDay) };
}

// One for the process. A market revision is random, so it never matches another database's, nor
// one that was rolled back.
let shared: Snapshot | undefined;

/** The router lends its own snapshot to the screens, which then read nothing while calls flow. */
export function shareSnapshot(snapshot: Snapshot): void {
  shared = snapshot;
}

/** For showing, never for deciding: it may be ahead of what the caller's transaction sees. */
export async function readSharedSnapshot(db: Db, nowMs: number): Promise<Snapshot> {
  const seen = await db.selectFrom('books').selectAll().executeTakeFirstOrThrow();
  if (
    shared?.marketRevision === seen.marketRevision &&
    shared.revision >= seen.revision &&
    shared.usage.firstDay === earliestDay(nowMs)
  ) {
    return shared;
  }
  return (shared = await refreshSnapshot(db, shared, seen, nowMs));
}
