import type { CallRow } from '../db/schema/calls';
import type { Hold } from '../ledger/journal';

export const RING_SEC = 30;
export const MAX_TALK_SEC = 4 * 60 * 60;
/** How long the server waits for a ring to be answered, or past the longest talk for its end. */
export const PATIENCE_MS = 2 * 60_000;

type SaleIds = 'buyerWorkspaceId' | 'campaignId' | 'bidId' | 'destinationId' | 'capDay';
export type SoldCall = CallRow & Record<SaleIds, string>;

export const isSold = (call: CallRow): call is SoldCall => call.bidId !== null;

export const isInFlight = (call: CallRow): boolean =>
  call.state === 'ringing' || call.state === 'live';

/** Closed by the server, so the switch's own end can still settle it. */
export const awaitsRealEnd = (call: CallRow): boolean =>
  call.endReason === 'timed_out' || call.endReason === 'closed_by_admin';

export function holdOf(call: SoldCall): Hold {
  return {
    callId: call.id,
    workspaceId: call.buyerWorkspaceId,
    campaignId: call.campaignId,
    bidId: call.bidId,
    destinationId: call.destinationId,
    capDay: call.capDay,
    amountCents: call.priceCents,
  };
}
