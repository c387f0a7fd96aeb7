import type { RejectReason, RouteAnswer, RouteRequest } from '@ppc/core/contract/switch';
import { isInside } from '@ppc/core/rules/geo';
import type { CountryCode } from 'libphonenumber-js';
import type { CallRow } from '../db/schema/calls';
import { recordDecision, runAuction, type Auction } from './auction';
import type { Batch } from './batch';
import { holdOf, isSold, MAX_TALK_SEC, PATIENCE_MS, RING_SEC } from './call';
import { findOrigin, unsoldCall } from './newCall';
import { endCall } from './settle';

const MOST_ATTEMPTS = 5;

export interface RouteOptions {
  defaultCountry: CountryCode;
  random: () => number;
}

const reject = (reason: RejectReason): RouteAnswer => ({ action: 'reject', reason });

function answerFor({ target, record, rejectReason }: CallRow): RouteAnswer {
  if (!target) return reject(rejectReason ?? 'no_buyer');
  return { action: 'dial', target, ringSec: RING_SEC, maxSec: MAX_TALK_SEC, record };
}

/** Freezes the terms on the call, and holds its cap slot, its line and its price. */
function sell(batch: Batch, call: CallRow, sale: NonNullable<Auction['sale']>): void {
  const { bid, day } = sale.entrant;
  const { destination } = sale.line;
  const sold = Object.assign(call, {
    buyerWorkspaceId: bid.workspaceId,
    campaignId: bid.campaignId,
    bidId: bid.id,
    destinationId: destination.id,
    destinationName: destination.name,
    target: destination.target,
    priceCents: bid.amountCents,
    bufferSec: bid.bufferSec,
    dailyCap: bid.dailyCap,
    capDay: day,
    payoutCents: Math.min(call.payoutCents, bid.amountCents),
    partnerId: bid.partnerId,
    partnerMarginCents: bid.partnerMarginCents,
    state: 'ringing',
    deadlineMs: call.startedAtMs + PATIENCE_MS,
    endedAtMs: null,
  } satisfies Partial<CallRow>);
  const hold = holdOf(sold);
  batch.usage.occupy(hold, 1);
  batch.journal.hold(batch.usage.wallet(bid.workspaceId), hold);
}

/** Sells the call, or says why not. */
function offer(
  batch: Batch,
  call: CallRow,
  earlier: CallRow[],
  random: () => number,
): RejectReason | null {
  const { market, usage } = batch;
  const campaign = market.campaigns.get(call.campaignId ?? '');
  if (call.attempt > MOST_ATTEMPTS) return 'too_many_attempts';
  if (!campaign) return 'unknown_number';
  if (campaign.status !== 'active') return 'campaign_inactive';
  if (!isInside(campaign.geo, call.callerRegion)) return 'outside_geo';

  const lot = { region: call.callerRegion, earlier, nowMs: call.startedAtMs };
  const bids = market.bidsByCampaign.get(campaign.id) ?? [];
  const auction = runAuction(bids, usage, lot, random);
  call.decision = recordDecision(auction);
  if (earlier.length === 0) batch.skips.count(bids, auction.entrants, usage, lot);
  if (!auction.sale) return 'no_buyer';
  call.record = campaign.record;
  sell(batch, call, auction.sale);
  return null;
}

export function route(
  batch: Batch,
  request: RouteRequest,
  nowMs: number,
  { defaultCountry, random }: RouteOptions,
): RouteAnswer {
  const attempt = request.attempt ?? 1;
  const earlier = batch.attempts.get(request.callId) ?? [];
  const repeat = earlier.find((call) => call.attempt === attempt);
  if (repeat) return answerFor(repeat);

  const last = earlier.at(-1);
  if (last) {
    if (attempt < last.attempt) return reject('call_ended');
    if (!isSold(last))
      return attempt > MOST_ATTEMPTS ? reject('too_many_attempts') : answerFor(last);
    if (last.state !== 'ringing') return reject('call_ended');
    endCall(batch, last, { talkMs: 0, reason: 'failed' }, nowMs);
  }

  const place = { switchCallId: request.callId, attempt, ordinal: earlier.length + 1 };
  const origin = earlier[0] ?? findOrigin(request, batch.market, defaultCountry);
  const call = unsoldCall(place, origin, nowMs);
  call.rejectReason = offer(batch, call, earlier, random);
  batch.add(call);
  if (call.rejectReason) batch.journal.rollups.countCall(call);
  return answerFor(call);
}
