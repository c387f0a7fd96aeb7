import type { CallRow } from '../db/schema/calls';
import type { CallMeasures, WalletEntryRow } from '../db/schema/ledger';
import type { Tables } from '../db/tables';
import { DAY_MS, floorTo, QUARTER_HOUR_MS } from '../platform/localTime';
import { getOrAdd } from '../platform/maps';
import { SPANS_MS } from './totals';

export const TALK_STEP_SEC = 5;
/** The longest buffer that a bid can have. Longer calls share the last step. */
export const LAST_TALK_STEP_SEC = 3600;

type Parties = Pick<CallRow, 'buyerWorkspaceId' | 'campaignId' | 'publisherWorkspaceId'>;

const emptyTotals = (parties: Parties, spanMs: number, bucketMs: number): Tables['callTotals'] => ({
  buyerWorkspaceId: parties.buyerWorkspaceId,
  spanMs,
  bucketMs,
  campaignId: parties.campaignId,
  publisherWorkspaceId: parties.publisherWorkspaceId,
  calls: 0,
  answered: 0,
  qualified: 0,
  unsold: 0,
  retried: 0,
  talkSec: 0,
  qualifiedTalkSec: 0,
  spendCents: 0,
  revenueCents: 0,
  creditCents: 0,
  payoutCents: 0,
  partnerMarginCents: 0,
});

/** What one transaction adds to each table of totals. */
export class Rollups {
  private readonly totalsByBuyer = new Map<string | null, Tables['callTotals'][]>();
  readonly statementLines = new Map<string, Tables['statementLines']>();
  readonly talkTimes = new Map<string, Tables['talkTimes']>();
  readonly bidDays = new Map<string, Tables['bidDays']>();

  /** Counts an ended call, or with -1 takes it out again. */
  countCall(call: CallRow, sign: 1 | -1 = 1): void {
    const { campaignId, bidId, capDay, durationSec } = call;
    if (!campaignId) return;
    const answered = call.state === 'completed';
    for (const totals of this.totalsAt(call.startedAtMs, call)) {
      totals.calls += sign;
      if (answered) totals.answered += sign;
      if (call.qualified) totals.qualified += sign;
      if (!bidId) totals.unsold += sign;
      if (call.ordinal > 1) totals.retried += sign;
      totals.talkSec += sign * durationSec;
      if (call.qualified) totals.qualifiedTalkSec += sign * durationSec;
      totals.spendCents += sign * call.chargeCents;
    }
    if (answered) {
      const dayMs = floorTo(call.startedAtMs, DAY_MS);
      const fromSec = Math.min(floorTo(durationSec, TALK_STEP_SEC), LAST_TALK_STEP_SEC);
      const blank = { campaignId, dayMs, fromSec, calls: 0 };
      getOrAdd(this.talkTimes, `${campaignId} ${dayMs} ${fromSec}`, () => blank).calls += sign;
    }
    if (bidId && capDay && call.chargeCents > 0) {
      const blank = { bidId, day: capDay, chargedCalls: 0, spendCents: 0 };
      const day = getOrAdd(this.bidDays, bidId + capDay, () => blank);
      day.chargedCalls += sign;
      day.spendCents += sign * call.chargeCents;
    }
  }

  /** Counts a charge or a credit. A call's credit takes its payout and margin back. */
  countEntry(entry: WalletEntryRow, call: CallRow | undefined): void {
    const { workspaceId, period, amountCents } = entry;
    const isCharge = entry.type === 'charge';
    const sign = isCharge ? 1 : -1;
    const campaignId = call?.campaignId ?? null;
    const marginCents = sign * (call?.partnerMarginCents ?? 0);
    const parties = call ?? {
      buyerWorkspaceId: workspaceId,
      campaignId,
      publisherWorkspaceId: null,
    };

    for (const totals of this.totalsAt(entry.createdAtMs, parties)) {
      if (isCharge) totals.revenueCents -= amountCents;
      else totals.creditCents += amountCents;
      totals.payoutCents += sign * (call?.payoutCents ?? 0);
      totals.partnerMarginCents += marginCents;
    }
    const line = getOrAdd(this.statementLines, workspaceId + period + campaignId, () => ({
      workspaceId,
      period,
      campaignId,
      chargedCalls: 0,
      chargeCents: 0,
      creditCents: 0,
      partnerMarginCents: 0,
    }));
    if (isCharge) line.chargedCalls += 1;
    if (isCharge) line.chargeCents -= amountCents;
    else line.creditCents += amountCents;
    line.partnerMarginCents += marginCents;
  }

  get callTotals(): Tables['callTotals'][] {
    return [...this.totalsByBuyer.values()].flat();
  }

  get marketTotals(): Tables['marketTotals'][] {
    const quarters = new Map<number, Tables['marketTotals']>();
    for (const row of this.callTotals.filter(({ spanMs }) => spanMs === QUARTER_HOUR_MS)) {
      const blank = { bucketMs: row.bucketMs, calls: 0, qualified: 0, unsold: 0, revenueCents: 0 };
      const quarter = getOrAdd(quarters, row.bucketMs, () => blank);
      quarter.calls += row.calls;
      quarter.qualified += row.qualified;
      quarter.unsold += row.unsold;
      quarter.revenueCents += row.revenueCents;
    }
    return [...quarters.values()];
  }

  /** A buyer has few rows in one batch, and searching them is quicker than building a key. */
  private totalsAt(atMs: number, parties: Parties): CallMeasures[] {
    const { buyerWorkspaceId, campaignId, publisherWorkspaceId } = parties;
    const rows = getOrAdd(this.totalsByBuyer, buyerWorkspaceId, () => []);
    return SPANS_MS.map((spanMs) => {
      const bucketMs = floorTo(atMs, spanMs);
      const known = rows.findLast(
        (row) =>
          row.bucketMs === bucketMs &&
          row.spanMs === spanMs &&
          row.campaignId === campaignId &&
          row.publisherWorkspaceId === publisherWorkspaceId,
      );
      if (known) return known;
      const row = emptyTotals(parties, spanMs, bucketMs);
      rows.push(row);
      return row;
    });
  }
}
