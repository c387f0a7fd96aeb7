import type { Contract } from '@ppc/core/contract/index';
import { adminAccessHandlers } from '../features/adminAccess/handlers';
import { adminApplicationsHandlers } from '../features/adminApplications/handlers';
import { adminBillingHandlers } from '../features/adminBilling/handlers';
import { adminCallsHandlers } from '../features/adminCalls/handlers';
import { adminCampaignsHandlers } from '../features/adminCampaigns/handlers';
import { adminOffersHandlers } from '../features/adminOffers/handlers';
import { adminOverviewHandlers } from '../features/adminOverview/handlers';
import { adminReportsHandlers } from '../features/adminReports/handlers';
import { adminRoutingHandlers } from '../features/adminRouting/handlers';
import { affiliatesHandlers } from '../features/affiliates/handlers';
import { applicationsHandlers } from '../features/applications/handlers';
import { authHandlers } from '../features/auth/handlers';
import { bidsHandlers } from '../features/bids/handlers';
import { callsHandlers } from '../features/calls/handlers';
import { campaignsHandlers } from '../features/campaigns/handlers';
import { destinationsHandlers } from '../features/destinations/handlers';
import { disputesHandlers } from '../features/disputes/handlers';
import { installationHandlers } from '../features/installation/handlers';
import { invoicesHandlers } from '../features/invoices/handlers';
import { partnersHandlers } from '../features/partners/handlers';
import { recordingsHandlers } from '../features/recordings/handlers';
import { supportHandlers } from '../features/support/handlers';
import { switchHandlers } from '../features/switch/handlers';
import { teamHandlers } from '../features/team/handlers';
import { walletHandlers } from '../features/wallet/handlers';
import { workspaceHandlers } from '../features/workspace/handlers';
import type { Handlers } from '../handler';

export const handlers: Handlers<Contract> = {
  ...adminAccessHandlers,
  ...adminApplicationsHandlers,
  ...adminBillingHandlers,
  ...adminCallsHandlers,
  ...adminCampaignsHandlers,
  ...adminOffersHandlers,
  ...adminOverviewHandlers,
  ...adminReportsHandlers,
  ...adminRoutingHandlers,
  ...affiliatesHandlers,
  ...applicationsHandlers,
  ...authHandlers,
  ...bidsHandlers,
  ...callsHandlers,
  ...campaignsHandlers,
  ...destinationsHandlers,
  ...disputesHandlers,
  ...installationHandlers,
  ...invoicesHandlers,
  ...partnersHandlers,
  ...recordingsHandlers,
  ...supportHandlers,
  ...switchHandlers,
  ...teamHandlers,
  ...walletHandlers,
  ...workspaceHandlers,
};
