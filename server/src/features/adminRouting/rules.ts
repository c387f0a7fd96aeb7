import type { RoutedDestination } from '@ppc/core/contract/adminRouting';
import { DEFAULT_PRIORITY, DEFAULT_WEIGHT } from '@ppc/core/rules/ranking';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import { readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db, Tables } from '../../db/tables';
import type { Member } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { notFound } from '../../refusal';
import { acting } from '../adminAccess/acting';
import { readCampaign } from '../adminCampaigns/read';

type RuleRow = Selectable<Tables['routingRules']>;
type RuleTerms = Omit<RuleRow, 'id' | 'createdAtMs'>;

export async function listRoutedDestinations(
  db: Db,
  campaignId: string,
  query: PageQuery,
): Promise<Page<RoutedDestination>> {
  await readCampaign(db, campaignId);
  const destinations = db
    .selectFrom('destinations')
    .innerJoin('bids', 'bids.workspaceId', 'destinations.workspaceId')
    .innerJoin('workspaces', 'workspaces.id', 'destinations.workspaceId')
    .leftJoin('routingRules as rule', (join) =>
      join
        .onRef('rule.destinationId', '=', 'destinations.id')
        .on('rule.campaignId', '=', campaignId),
    )
    .where('bids.campaignId', '=', campaignId)
    .where('destinations.deletedAtMs', 'is', null)
    .select(['destinations.id as destinationId', 'destinations.name as destinationName'])
    .select(['workspaces.name as workspaceName', 'rule.id as ruleId'])
    .select(['rule.priority', 'rule.weight', 'rule.concurrencyCap']);
  return readPage(destinations, 'destinations.createdAtMs', query, (row) => ({
    ...row,
    campaignId,
    priority: row.priority ?? DEFAULT_PRIORITY,
    weight: row.weight ?? DEFAULT_WEIGHT,
  }));
}

/** A rule decides who is sold calls, so a change to one is recorded on the buyer's workspace. */
async function describeRoute(
  trx: Db,
  { campaignId, destinationId }: RuleTerms,
): Promise<{ workspaceId: string; route: string; isDeleted: boolean }> {
  const campaign = await readCampaign(trx, campaignId);
  const { workspaceId, name, deletedAtMs } = await trx
    .selectFrom('destinations')
    .select(['workspaceId', 'name', 'deletedAtMs'])
    .where('id', '=', destinationId)
    .executeTakeFirstOrThrow(notFound);
  return { workspaceId, route: `${name} on ${campaign.name}`, isDeleted: deletedAtMs !== null };
}

export function saveRule(ctx: Context, admin: Member, terms: RuleTerms): Promise<RuleRow> {
  return acting(ctx, admin, async (trx, record) => {
    await lockBooks(trx);
    const { workspaceId, route, isDeleted } = await describeRoute(trx, terms);
    if (isDeleted) throw notFound();
    const cap = terms.concurrencyCap ? `, ${terms.concurrencyCap} at once` : '';
    await record(
      workspaceId,
      `Set ${route} to priority ${terms.priority}, weight ${terms.weight}${cap}`,
    );
    return trx
      .insertInto('routingRules')
      .values({ ...terms, id: newId(), createdAtMs: ctx.clock.nowMs() })
      .onConflict((pair) => pair.columns(['campaignId', 'destinationId']).doUpdateSet(terms))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
}

export function deleteRule(ctx: Context, admin: Member, id: string): Promise<void> {
  return acting(ctx, admin, async (trx, record) => {
    await lockBooks(trx);
    const rule = await trx
      .deleteFrom('routingRules')
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(notFound);
    const { workspaceId, route } = await describeRoute(trx, rule);
    await record(workspaceId, `Returned ${route} to the default routing`);
  });
}
