import type { z } from 'zod';
import { adminAccessEndpoints } from './adminAccess';
import { adminApplicationsEndpoints } from './adminApplications';
import { adminBillingEndpoints } from './adminBilling';
import { adminCallsEndpoints } from './adminCalls';
import { adminCampaignsEndpoints } from './adminCampaigns';
import { adminOffersEndpoints } from './adminOffers';
import { adminOverviewEndpoints } from './adminOverview';
import { adminReportsEndpoints } from './adminReports';
import { adminRoutingEndpoints } from './adminRouting';
import { affiliatesEndpoints } from './affiliates';
import { applicationsEndpoints } from './applications';
import { authEndpoints } from './auth';
import { bidsEndpoints } from './bids';
import { callsEndpoints } from './calls';
import { campaignsEndpoints } from './campaigns';
import { destinationsEndpoints } from './destinations';
import { disputesEndpoints } from './disputes';
import { installationEndpoints } from './installation';
import { invoicesEndpoints } from './invoices';
import { partnersEndpoints } from './partners';
import { recordingsEndpoints } from './recordings';
import { supportEndpoints } from './support';
import { switchEndpoints } from './switch';
import { teamEndpoints } from './team';
import { walletEndpoints } from './wallet';
import { workspaceEndpoints } from './workspace';

/** Every endpoint once: the source of the server's routes, the OpenAPI document and the client. */
export const contract = {
  ...adminAccessEndpoints,
  ...adminApplicationsEndpoints,
  ...adminBillingEndpoints,
  ...adminCallsEndpoints,
  ...adminCampaignsEndpoints,
  ...adminOffersEndpoints,
  ...adminOverviewEndpoints,
  ...adminReportsEndpoints,
  ...adminRoutingEndpoints,
  ...affiliatesEndpoints,
  ...applicationsEndpoints,
  ...authEndpoints,
  ...bidsEndpoints,
  ...callsEndpoints,
  ...campaignsEndpoints,
  ...destinationsEndpoints,
  ...disputesEndpoints,
  ...installationEndpoints,
  ...invoicesEndpoints,
  ...partnersEndpoints,
  ...recordingsEndpoints,
  ...supportEndpoints,
  ...switchEndpoints,
  ...teamEndpoints,
  ...walletEndpoints,
  ...workspaceEndpoints,
};

export type Contract = typeof contract;
export type EndpointName = keyof Contract;

type Sent<E, Part extends string> =
  E extends Record<Part, infer Schema extends z.ZodType>
    ? object extends z.input<Schema>
      ? { [P in Part]?: z.input<Schema> }
      : { [P in Part]: z.input<Schema> }
    : { [P in Part]?: undefined };

/** What a caller sends, in wire form. */
export type RequestOf<N extends EndpointName> = Sent<Contract[N], 'params'> &
  Sent<Contract[N], 'query'> &
  Sent<Contract[N], 'body'>;

/** What a caller gets, decoded. */
export type ReplyOf<N extends EndpointName> = Contract[N] extends {
  output: infer Schema extends z.ZodType;
}
  ? z.output<Schema>
  : undefined;
