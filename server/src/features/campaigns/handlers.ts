import type { campaignsEndpoints } from '@ppc/core/contract/campaigns';
import assert from 'node:assert';
import type { Handlers } from '../../handler';
import { countCampaigns, listActiveCampaigns, readCampaign } from './catalog';
import { readCallsNotReceived, readLastDays } from './results';
import { readTalkTimes, withCallsPerDay } from './traffic';

export const campaignsHandlers: Handlers<typeof campaignsEndpoints> = {
  async listCampaigns(ctx, { caller, query }) {
    const { items, nextCursor } = await listActiveCampaigns(ctx.db, caller.workspace.id, query);
    return { items: await withCallsPerDay(ctx, items), nextCursor };
  },

  getCampaignCounts: ({ db }, { caller }) => countCampaigns(db, caller.workspace.id),

  async getCampaign(ctx, { caller, params }) {
    const campaign = await readCampaign(ctx.db, caller.workspace.id, params.id);
    const [listed] = await withCallsPerDay(ctx, [campaign]);
    assert(listed);
    return listed;
  },

  async getCampaignInsights(ctx, { caller: { workspace }, params }) {
    const campaign = await readCampaign(ctx.db, workspace.id, params.id);
    return {
      notReceivedToday: await readCallsNotReceived(ctx, workspace, campaign.id),
      days: await readLastDays(ctx, workspace, campaign.id),
      talkTimes: await readTalkTimes(ctx, campaign),
    };
  },
};
