import type { adminRoutingEndpoints } from '@ppc/core/contract/adminRouting';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { deleteRule, listRoutedDestinations, saveRule } from './rules';
import { createSwitchKey, presentSwitchKey, revokeSwitchKey } from './switchKeys';

export const adminRoutingHandlers: Handlers<typeof adminRoutingEndpoints> = {
  listRoutedDestinations: ({ db }, { params, query }) =>
    listRoutedDestinations(db, params.id, query),

  listRoutingRules({ db }, { query }) {
    let rules = db.selectFrom('routingRules').selectAll();
    if (query.campaignId) rules = rules.where('campaignId', '=', query.campaignId);
    return readPage(rules, 'routingRules.createdAtMs', query, (rule) => rule);
  },

  saveRoutingRule: (ctx, { caller, body }) =>
    saveRule(ctx, caller, { ...body, concurrencyCap: body.concurrencyCap ?? null }),

  deleteRoutingRule: (ctx, { caller, params }) => deleteRule(ctx, caller, params.id),

  listSwitchKeys: ({ db }, { query }) =>
    readPage(
      db.selectFrom('switchKeys').selectAll(),
      'switchKeys.createdAtMs',
      query,
      presentSwitchKey,
    ),

  createSwitchKey: (ctx, { caller, body }) => createSwitchKey(ctx, caller, body.name),

  revokeSwitchKey: (ctx, { caller, params }) => revokeSwitchKey(ctx, caller, params.id),
};
