import { z } from 'zod';
import { SKIP_REASONS } from '../rules/blockers';
import { endpoint } from './define';
import { id, idParams, instant, money, page, pageQuery, searchText } from './fields';

export const CAMPAIGN_STATUSES = ['draft', 'active', 'paused', 'archived'] as const;

export const campaignSchema = z.object({
  id,
  name: z.string(),
  vertical: z.string(),
  status: z.enum(CAMPAIGN_STATUSES),
  /** For a partner's customer, the partner's price. */
  minBid: money,
  bufferSec: z.int(),
  maxBufferSec: z.int(),
  geo: z.array(z.string()),
  record: z.boolean(),
  createdAt: instant,
});
export type Campaign = z.output<typeof campaignSchema>;

const listedCampaignSchema = campaignSchema.extend({ callsPerDay: z.int() });
export type ListedCampaign = z.output<typeof listedCampaignSchema>;

const talkTimesSchema = z.object({
  stepSec: z.int(),
  counts: z.array(z.int()),
});

const insightsSchema = z.object({
  notReceivedToday: z.array(z.object({ reason: z.enum(SKIP_REASONS), calls: z.int() })),
  /** The workspace's own calls on its last seven local days, oldest first. */
  days: z.array(z.object({ date: z.string(), calls: z.int(), qualified: z.int(), spent: money })),
  /** Of every buyer's recent calls. Null while there are too few to go by. */
  talkTimes: talkTimesSchema.nullable(),
});
export type CampaignInsights = z.output<typeof insightsSchema>;

export const campaignsEndpoints = {
  listCampaigns: endpoint({
    method: 'GET',
    path: '/campaigns',
    summary: 'Active campaigns, with the terms that apply to this workspace',
    access: 'campaigns.read',
    query: pageQuery.extend({
      search: searchText.optional(),
      vertical: searchText.optional(),
      withoutBid: z.stringbool().optional(),
    }),
    output: page(listedCampaignSchema),
  }),
  getCampaignCounts: endpoint({
    method: 'GET',
    path: '/campaigns/counts',
    summary: 'How many campaigns this workspace bids on, and what else is on offer',
    access: 'campaigns.read',
    output: z.object({ mine: z.int(), available: z.int(), verticals: z.array(z.string()) }),
  }),
  getCampaign: endpoint({
    method: 'GET',
    path: '/campaigns/:id',
    summary: 'One campaign',
    access: 'campaigns.read',
    params: idParams,
    output: listedCampaignSchema,
  }),
  getCampaignInsights: endpoint({
    method: 'GET',
    path: '/campaigns/:id/insights',
    summary: 'Calls not received today, the last seven days, and how long calls last',
    access: 'campaigns.read',
    params: idParams,
    output: insightsSchema,
  }),
};
