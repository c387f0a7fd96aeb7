import { z } from 'zod';
import { endpoint } from './define';
import { id, idParams, instant, name, page, pageQuery, wholeNumber } from './fields';

const routingRuleSchema = z.object({
  id,
  campaignId: id,
  destinationId: id,
  priority: z.int(),
  weight: z.int(),
  concurrencyCap: z.int().nullable(),
});

/** Its priority and weight are the defaults until a rule sets others. */
const routedDestinationSchema = routingRuleSchema.omit({ id: true }).extend({
  destinationName: z.string(),
  workspaceName: z.string(),
  ruleId: id.nullable(),
});
export type RoutedDestination = z.output<typeof routedDestinationSchema>;

const switchKeySchema = z.object({
  id,
  name: z.string(),
  createdAt: instant,
  revokedAt: instant.nullable(),
});
export type SwitchKey = z.output<typeof switchKeySchema>;

export const adminRoutingEndpoints = {
  listRoutedDestinations: endpoint({
    method: 'GET',
    path: '/admin/campaigns/:id/destinations',
    summary: "The destinations of a campaign's bidders, with their routing settings",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    output: page(routedDestinationSchema),
  }),
  listRoutingRules: endpoint({
    method: 'GET',
    path: '/admin/routing-rules',
    summary: 'Routing rules',
    access: 'admin',
    query: pageQuery.extend({ campaignId: id.optional() }),
    output: page(routingRuleSchema),
  }),
  saveRoutingRule: endpoint({
    method: 'POST',
    path: '/admin/routing-rules',
    summary: "Sets a destination's priority, weight and cap on a campaign, replacing any before",
    access: 'admin',
    body: z.object({
      campaignId: id,
      destinationId: id,
      priority: wholeNumber(1, 100),
      weight: wholeNumber(1, 100),
      concurrencyCap: wholeNumber(1, 1000).nullish(),
    }),
    output: routingRuleSchema,
  }),
  deleteRoutingRule: endpoint({
    method: 'DELETE',
    path: '/admin/routing-rules/:id',
    summary: 'Returns a destination to the default routing settings',
    access: 'admin',
    params: idParams,
  }),
  listSwitchKeys: endpoint({
    method: 'GET',
    path: '/admin/switch-keys',
    summary: 'The names of the keys that phone switches use',
    access: 'admin',
    query: pageQuery,
    output: page(switchKeySchema),
  }),
  createSwitchKey: endpoint({
    method: 'POST',
    path: '/admin/switch-keys',
    summary: 'Makes a switch key, which is shown this once',
    access: 'admin',
    body: z.object({ name }),
    output: switchKeySchema.extend({ key: z.string() }),
  }),
  revokeSwitchKey: endpoint({
    method: 'DELETE',
    path: '/admin/switch-keys/:id',
    summary: 'Revokes a switch key',
    access: 'admin',
    params: idParams,
  }),
};
