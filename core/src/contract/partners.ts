import { z } from 'zod';
import { WORKSPACE_STATUSES } from '../access/workspaces';
import { MAX_BID_CENTS } from '../rules/bids';
import { carriesWhiteText, readColor } from '../rules/brand';
import { applicationFields } from './applications';
import { endpoint } from './define';
import { amount, email, id, idParams, instant, money, name, page, pageQuery, text } from './fields';
import { invitationSchema } from './team';

const customerSchema = z.object({
  id,
  name: z.string(),
  status: z.enum(WORKSPACE_STATUSES),
  /** The owner's address, or the invited one until `ownerJoined`. */
  ownerEmail: z.string().nullable(),
  ownerJoined: z.boolean(),
  createdAt: instant,
});
export type Customer = z.output<typeof customerSchema>;

const priceSchema = z.object({
  id,
  partnerId: id,
  customerWorkspaceId: id,
  campaignId: id,
  price: money,
});
export type PartnerPrice = z.output<typeof priceSchema>;

const pricedCampaignSchema = z.object({
  campaignId: id,
  campaignName: z.string(),
  minBid: money,
  /** Null where the customer bids from the campaign's own minimum. */
  price: money.nullable(),
  /** The customer's bid, which a higher price would stop. */
  bid: money.nullable(),
});
export type PricedCampaign = z.output<typeof pricedCampaignSchema>;

const priceParams = z.object({ id, campaignId: id });

const brandColor = text(20).transform((typed, check) => {
  const color = readColor(typed);
  if (!color) check.addIssue('Enter a colour code, such as #0F766E.');
  else if (!carriesWhiteText(color))
    check.addIssue('Choose a darker colour: white text goes on it.');
  else return color;
  return z.NEVER;
});

export const partnersEndpoints = {
  listCustomers: endpoint({
    method: 'GET',
    path: '/partner/customers',
    summary: "The partner's customers",
    access: 'customers.manage',
    query: pageQuery,
    output: page(customerSchema),
  }),
  listCustomerNames: endpoint({
    method: 'GET',
    path: '/partner/customer-names',
    summary: 'The customers to choose from under Pricing and Billing',
    access: 'brand.manage',
    output: z.object({ items: z.array(z.object({ id, name: z.string() })) }),
  }),
  createCustomer: endpoint({
    method: 'POST',
    path: '/partner/customers',
    summary: 'Creates a customer, applies for it and invites its owner',
    access: 'customers.manage',
    body: applicationFields.extend({ ownerEmail: email }),
    output: customerSchema.extend({ invitation: invitationSchema }),
  }),
  inviteCustomerOwner: endpoint({
    method: 'POST',
    path: '/partner/customers/:id/invitation',
    summary: 'Replaces the invitation of a customer whose owner has not joined',
    access: 'customers.manage',
    params: idParams,
    body: z.object({ ownerEmail: email }),
    output: invitationSchema,
  }),
  listCustomerPrices: endpoint({
    method: 'GET',
    path: '/partner/customers/:id/prices',
    summary: "Each open campaign with this customer's price",
    access: 'pricing.manage',
    params: idParams,
    query: pageQuery,
    output: page(pricedCampaignSchema),
  }),
  setCustomerPrice: endpoint({
    method: 'PUT',
    path: '/partner/customers/:id/prices/:campaignId',
    summary: "Sets the customer's minimum bid on a campaign",
    access: 'pricing.manage',
    params: priceParams,
    body: z.object({ price: amount(1, MAX_BID_CENTS) }),
    output: priceSchema,
  }),
  clearCustomerPrice: endpoint({
    method: 'DELETE',
    path: '/partner/customers/:id/prices/:campaignId',
    summary: "Returns the customer to the campaign's own minimum bid",
    access: 'pricing.manage',
    params: priceParams,
  }),
  setBrand: endpoint({
    method: 'PUT',
    path: '/partner/brand',
    summary: 'The name and colour that customers see in the header and on invoices',
    access: 'brand.manage',
    body: z.object({ name, color: brandColor }),
    output: z.object({ name: z.string(), color: z.string() }),
  }),
};
