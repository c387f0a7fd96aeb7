import type { Campaign, CampaignInsights, ListedCampaign } from '@ppc/core/contract/campaigns';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { TALK_STEP_SEC } from '../../ledger/rollups';
import { totalsBetween } from '../../ledger/totals';
import { DAY_MS, floorTo } from '../../platform/localTime';

const VOLUME_DAYS = 7;
const TALK_TIME_DAYS = 30;
const FEWEST_CALLS_TO_GO_BY = 30;

/** Adds each campaign's callers a day over the last week, whoever bought them. */
export async function withCallsPerDay(
  { db, clock }: Context,
  campaigns: Campaign[],
): Promise<ListedCampaign[]> {
  const nowMs = clock.nowMs();
  const todayMs = floorTo(nowMs, DAY_MS);
  const fromMs = todayMs - VOLUME_DAYS * DAY_MS;
  const rows = await totalsBetween(db, fromMs, todayMs + DAY_MS)
    .select(['campaignId', sql<number>`sum(calls - retried)`.as('callers')])
    .where('campaignId', '=', sql<string>`any(${campaigns.map(({ id }) => id)})`)
    .groupBy('campaignId')
    .execute();
  const callers = new Map(rows.map((row) => [row.campaignId, row.callers]));
  return campaigns.map((campaign) => {
    const days = Math.max(1, (nowMs - Math.max(fromMs, campaign.createdAt)) / DAY_MS);
    return { ...campaign, callsPerDay: Math.round((callers.get(campaign.id) ?? 0) / days) };
  });
}

/** How long recent answered calls lasted, as far as any buffer on this campaign can tell apart. */
export async function readTalkTimes(
  { db, clock }: Context,
  campaign: Campaign,
): Promise<CampaignInsights['talkTimes']> {
  const rows = await db
    .selectFrom('talkTimes')
    .select((eb) => ['fromSec', eb.fn.sum<number>('calls').as('calls')])
    .where('campaignId', '=', campaign.id)
    .where('dayMs', '>', clock.nowMs() - TALK_TIME_DAYS * DAY_MS)
    .groupBy('fromSec')
    .execute();
  if (rows.reduce((sum, row) => sum + row.calls, 0) < FEWEST_CALLS_TO_GO_BY) return null;

  // Twice the longest buffer, so that the chart shows what lies beyond it.
  const lastStep = Math.ceil((2 * campaign.maxBufferSec) / TALK_STEP_SEC);
  const counts = Array<number>(lastStep + 1).fill(0);
  for (const { fromSec, calls } of rows) {
    const step = Math.min(fromSec / TALK_STEP_SEC, lastStep);
    counts[step] = (counts[step] ?? 0) + calls;
  }
  return { stepSec: TALK_STEP_SEC, counts };
}
