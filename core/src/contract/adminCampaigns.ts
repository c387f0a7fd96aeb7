import { z } from 'zod';
import { MAX_BID_CENTS } from '../rules/bids';
import { bidSchema } from './bids';
import { CAMPAIGN_STATUSES, campaignSchema } from './campaigns';
import { endpoint } from './define';
import { amount, idParams, name, page, pageQuery, searchText, wholeNumber } from './fields';
import { regionList } from './regions';

const MAX_BUFFER_SEC = 1800;

const campaignStatus = z.enum(
  CAMPAIGN_STATUSES,
  'Choose "draft", "active", "paused" or "archived".',
);

const campaignFields = z.object({
  name,
  vertical: name,
  status: campaignStatus,
  minBid: amount(1, MAX_BID_CENTS),
  bufferSec: wholeNumber(1, MAX_BUFFER_SEC),
  /** Null is the default: twice the buffer. */
  maxBufferSec: wholeNumber(1, 2 * MAX_BUFFER_SEC).nullish(),
  geo: regionList,
  record: z.boolean('Choose true or false.').optional(),
});
const campaignChange = campaignFields.partial();
export type CampaignChange = z.output<typeof campaignChange>;

const managedCampaignSchema = campaignSchema.extend({ bids: z.int(), offers: z.int() });
export type ManagedCampaign = z.output<typeof managedCampaignSchema>;

const campaignBidSchema = bidSchema.extend({ workspaceName: z.string() });
export type CampaignBid = z.output<typeof campaignBidSchema>;

export const adminCampaignsEndpoints = {
  listAdminCampaigns: endpoint({
    method: 'GET',
    path: '/admin/campaigns',
    summary: 'Campaigns of every status',
    access: 'admin',
    query: pageQuery.extend({ status: campaignStatus.optional(), search: searchText.optional() }),
    output: page(managedCampaignSchema),
  }),
  getAdminCampaign: endpoint({
    method: 'GET',
    path: '/admin/campaigns/:id',
    summary: 'One campaign',
    access: 'admin',
    params: idParams,
    output: managedCampaignSchema,
  }),
  createCampaign: endpoint({
    method: 'POST',
    path: '/admin/campaigns',
    summary: 'Adds a campaign',
    access: 'admin',
    body: campaignFields.extend({
      status: campaignStatus.default('draft'),
      geo: regionList.optional(),
    }),
    output: managedCampaignSchema,
  }),
  updateCampaign: endpoint({
    method: 'PATCH',
    path: '/admin/campaigns/:id',
    summary: 'Edits, pauses or archives a campaign',
    access: 'admin',
    params: idParams,
    body: campaignChange,
    output: managedCampaignSchema,
  }),
  previewCampaignChange: endpoint({
    method: 'POST',
    path: '/admin/campaigns/:id/preview',
    summary: 'How many bids an edit would stop; nothing is saved',
    access: 'admin',
    params: idParams,
    body: campaignChange,
    output: z.object({ bidsStopped: z.int() }),
  }),
  deleteCampaign: endpoint({
    method: 'DELETE',
    path: '/admin/campaigns/:id',
    summary: 'Deletes a campaign that has had no bid and no call, with its offers',
    access: 'admin',
    params: idParams,
  }),
  listCampaignBids: endpoint({
    method: 'GET',
    path: '/admin/campaigns/:id/bids',
    summary: "A campaign's bids, each with what stops it",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    output: page(campaignBidSchema),
  }),
};
