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
  if (known?.revision === revision && known.usage.firstDay === firstDay) return known;
  const market =
    known?.marketRevision === marketRevision ? known.market : buildMarket(await readMarketRows(db));
  return { revision, marketRevision, market, usage: await readUsage(db, firstDay) };
}
