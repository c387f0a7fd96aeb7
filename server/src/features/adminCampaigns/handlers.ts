import type { adminCampaignsEndpoints } from '@ppc/core/contract/adminCampaigns';
import type { Handlers } from '../../handler';

export const adminCampaignsHandlers: Handlers<typeof adminCampaignsEndpoints> = {};
