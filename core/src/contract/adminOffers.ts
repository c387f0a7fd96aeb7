import { z } from 'zod';
import { MAX_BID_CENTS } from '../rules/bids';
import { endpoint } from './define';
import { amount, id, idParams, instant, money, name, page, pageQuery } from './fields';

const offerStatus = z.enum(
  ['active', 'paused', 'archived'],
  'Choose "active", "paused" or "archived".',
);

const offerSchema = z.object({
  id,
  campaignId: id,
  /** Null for the operator's own number. */
  publisherWorkspaceId: id.nullable(),
  publisherName: z.string().nullable(),
  payout: money,
  trackingNumber: z.string(),
  status: offerStatus,
  createdAt: instant,
});
export type Offer = z.output<typeof offerSchema>;

const offerTerms = z.object({
  publisherWorkspaceId: id.nullish(),
  payout: amount(0, MAX_BID_CENTS),
  trackingNumber: name,
});

export const adminOffersEndpoints = {
  listOffers: endpoint({
    method: 'GET',
    path: '/admin/offers',
    summary: 'Offers: the tracking numbers that bring calls to a campaign',
    access: 'admin',
    query: pageQuery.extend({ campaignId: id.optional() }),
    output: page(offerSchema),
  }),
  createOffer: endpoint({
    method: 'POST',
    path: '/admin/offers',
    summary: 'Adds an active offer',
    access: 'admin',
    body: offerTerms.extend({ campaignId: id }),
    output: offerSchema,
  }),
  updateOffer: endpoint({
    method: 'PATCH',
    path: '/admin/offers/:id',
    summary: 'Edits, pauses or archives an offer',
    access: 'admin',
    params: idParams,
    body: offerTerms.extend({ status: offerStatus }).partial(),
    output: offerSchema,
  }),
  deleteOffer: endpoint({
    method: 'DELETE',
    path: '/admin/offers/:id',
    summary: 'Deletes an offer that has brought no call',
    access: 'admin',
    params: idParams,
  }),
};
