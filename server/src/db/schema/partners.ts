export const partnersSql = `
create table partner_prices (
  id uuid primary key,
  partner_id uuid not null references workspaces,
  customer_workspace_id uuid not null references workspaces,
  campaign_id uuid not null references campaigns,
  price_cents bigint not null check (price_cents > 0),
  created_at_ms bigint not null,
  unique (customer_workspace_id, campaign_id)
);
`;

export interface PartnerTables {
  partnerPrices: {
    id: string;
    partnerId: string;
    customerWorkspaceId: string;
    campaignId: string;
    priceCents: number;
    createdAtMs: number;
  };
}
