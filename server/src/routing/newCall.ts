import type { RouteRequest } from '@ppc/core/contract/switch';
import { REGION_CODE } from '@ppc/core/rules/geo';
import type { CountryCode } from 'libphonenumber-js';
import { newId } from '../db/ids';
import type { CallRow } from '../db/schema/calls';
import { readCaller, toE164 } from '../platform/phoneNumbers';
import type { Market } from './market';

/** Who is calling and through which offer. Every attempt of a call has the same. */
export type Origin = Pick<
  CallRow,
  | 'campaignId'
  | 'offerId'
  | 'publisherWorkspaceId'
  | 'payoutCents'
  | 'callerNumber'
  | 'callerArea'
  | 'callerRegion'
>;

export function findOrigin(request: RouteRequest, market: Market, country: CountryCode): Origin {
  const caller = readCaller(request.from, country);
  const region = request.region?.toUpperCase() ?? '';
  const dialled = request.to && market.offersByNumber.get(toE164(request.to, country) ?? '');
  const offer = dialled && dialled.takesCalls ? dialled : undefined;
  // Naming the campaign does not get a call past a paused offer or a suspended publisher.
  const named = dialled ? undefined : market.campaigns.get(request.campaignId?.toLowerCase() ?? '');
  return {
    campaignId: offer?.campaignId ?? named?.id ?? null,
    offerId: offer?.id ?? null,
    publisherWorkspaceId: offer?.publisherWorkspaceId ?? null,
    payoutCents: offer?.publisherWorkspaceId ? offer.payoutCents : 0,
    callerNumber: caller.number,
    callerArea: caller.area,
    callerRegion: REGION_CODE.test(region) ? region : caller.region,
  };
}

/** An attempt as it stands if nobody takes it. */
export function unsoldCall(
  place: Pick<CallRow, 'switchCallId' | 'attempt' | 'ordinal'>,
  origin: Origin,
  nowMs: number,
): CallRow {
  return {
    id: newId(),
    switchCallId: place.switchCallId,
    attempt: place.attempt,
    ordinal: place.ordinal,
    campaignId: origin.campaignId,
    offerId: origin.offerId,
    publisherWorkspaceId: origin.publisherWorkspaceId,
    callerNumber: origin.callerNumber,
    callerArea: origin.callerArea,
    callerRegion: origin.callerRegion,
    startedAtMs: nowMs,
    rejectReason: null,
    decision: [],
    buyerWorkspaceId: null,
    bidId: null,
    destinationId: null,
    destinationName: null,
    target: null,
    record: false,
    priceCents: 0,
    bufferSec: 0,
    dailyCap: 0,
    capDay: null,
    payoutCents: origin.payoutCents,
    partnerId: null,
    partnerMarginCents: 0,
    state: 'missed',
    deadlineMs: null,
    answeredAtMs: null,
    endedAtMs: nowMs,
    endReason: null,
    durationSec: 0,
    qualified: false,
    chargeCents: 0,
    qualityFlag: false,
    flagReason: null,
    recordingKey: null,
    version: 1,
  };
}
