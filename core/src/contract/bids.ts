import { z } from 'zod';
import { MAX_BID_CENTS, MAX_DAILY_CAP } from '../rules/bids';
import { BLOCKERS } from '../rules/blockers';
import { PENALTY_REASONS } from '../rules/streaks';
import { campaignSchema } from './campaigns';
import { endpoint } from './define';
import { MAX_DESTINATIONS } from './destinations';
import { amount, id, idParams, instant, money, page, pageQuery, wholeNumber } from './fields';
import { regionList } from './regions';

const chosenStatus = z.enum(['active', 'paused'], 'Choose "active" or "paused".');

/** Zero says that the sender saw no bid at all. */
const seenVersion = wholeNumber(0, 2_000_000_000).nullish();

const bidSettingsSchema = z.object({
  amount: money,
  bufferSecOverride: z.int().nullable(),
  dailyCap: z.int(),
  geo: z.array(z.string()),
  destinationIds: z.array(id),
  status: chosenStatus,
});
export type BidSettings = z.output<typeof bidSettingsSchema>;

export const bidSchema = bidSettingsSchema.extend({
  id,
  campaignId: id,
  workspaceId: id,
  callsToday: z.int(),
  status: z.enum(['active', 'paused', 'capped']),
  blocker: z.enum(BLOCKERS).nullable(),
  version: z.int(),
  createdAt: instant,
});
export type Bid = z.output<typeof bidSchema>;

const ownBidSchema = bidSchema.extend({
  campaign: campaignSchema,
  spentToday: money,
  callsInFlight: z.int(),
  /** 1 is first. Null while the bid has a blocker. */
  placeInLine: z.int().nullable(),
  capResetsAt: instant,
  pausedAt: instant.nullable(),
  missedInARow: z.int(),
  lastInLine: z.object({ until: instant, reason: z.enum(PENALTY_REASONS) }).nullable(),
});
export type OwnBid = z.output<typeof ownBidSchema>;

const bidChangeSchema = z.object({
  id,
  userName: z.string(),
  before: bidSettingsSchema.nullable(),
  after: bidSettingsSchema,
  createdAt: instant,
});
export type BidChange = z.output<typeof bidChangeSchema>;

export const bidsEndpoints = {
  saveBid: endpoint({
    method: 'PUT',
    path: '/campaigns/:id/bid',
    summary: "Places this workspace's bid, or replaces its terms",
    access: 'bids.write',
    params: idParams,
    body: z.object({
      amount: amount(0, MAX_BID_CENTS),
      dailyCap: wholeNumber(1, MAX_DAILY_CAP),
      bufferSecOverride: z.number('Enter a whole number of seconds.').nullable().default(null),
      geo: regionList.nullish(),
      destinationIds: z
        .array(id, 'Choose from your destinations.')
        .max(MAX_DESTINATIONS, `Choose at most ${MAX_DESTINATIONS} destinations.`)
        .nullish(),
      version: seenVersion,
    }),
    output: ownBidSchema,
  }),
  listBids: endpoint({
    method: 'GET',
    path: '/bids',
    summary: "This workspace's bids, each with what stops it or its place in line",
    access: 'campaigns.read',
    query: pageQuery.extend({ campaignId: id.optional() }),
    output: page(ownBidSchema),
  }),
  setBidStatus: endpoint({
    method: 'PATCH',
    path: '/bids/:id',
    summary: 'Pauses or resumes a bid',
    access: 'bids.write',
    params: idParams,
    body: z.object({ status: chosenStatus.optional(), version: seenVersion }),
    output: ownBidSchema,
  }),
  listBidChanges: endpoint({
    method: 'GET',
    path: '/bids/:id/changes',
    summary: 'Who changed a bid, when, and from what to what',
    access: 'campaigns.read',
    params: idParams,
    query: pageQuery,
    output: page(bidChangeSchema),
  }),
};
