import {
  UNKNOWN_REGION,
  type CallGroup,
  type Grouping,
  type TimeGrouping,
} from '@ppc/core/contract/calls';
import { regionName } from '@ppc/core/rules/regions';
import type { Page, PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { totalsBetween } from '../../ledger/totals';
import { invalid } from '../../refusal';
import { periodKey, tallyPeriods } from './periods';
import { callsIn, type Scope } from './scope';
import { rollupSums, tallyCalls, tallyInFlight, type Tally } from './tallies';

type Folder = Exclude<Grouping, TimeGrouping>;

const rollupsServe = (scope: Scope): boolean =>
  !scope.destinationId && !scope.region && (scope.callerNumber ?? scope.callerDigits) === undefined;

function addUp(tallies: Tally[], keyOf: (key: Tally['key']) => string): CallGroup[] {
  const groups = new Map<string, CallGroup>();
  for (const tally of tallies.filter(({ calls }) => calls > 0)) {
    const key = keyOf(tally.key);
    const group = groups.get(key) ?? { key, name: key, calls: 0, qualified: 0, charge: 0 };
    group.calls += tally.calls;
    group.qualified += tally.qualified;
    group.charge += tally.charge;
    groups.set(key, group);
  }
  return [...groups.values()];
}

async function tallyCampaigns(db: Db, scope: Scope): Promise<Tally[]> {
  const { buyer, campaignId } = scope;
  const ended = await totalsBetween(db, scope.fromMs, scope.toMs)
    .select(['campaignId as key', ...rollupSums(scope)])
    .where('buyerWorkspaceId', '=', buyer.id)
    .where('campaignId', campaignId ? '=' : 'is not', campaignId ?? null)
    .groupBy('campaignId')
    .$narrowType<{ key: string }>()
    .execute();
  return [...ended, ...(await tallyInFlight(db, scope, 'campaign'))];
}

async function namesOf(db: Db, folder: Folder, keys: string[]): Promise<Map<string, string>> {
  if (folder === 'region' || keys.length === 0) {
    return new Map(keys.map((key) => [key, key === UNKNOWN_REGION ? 'Unknown' : regionName(key)]));
  }
  const table = folder === 'campaign' ? 'campaigns' : 'destinations';
  const rows = await db.selectFrom(table).select(['id', 'name']).where('id', 'in', keys).execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

/** Every campaign, destination or region with calls, the costliest first. */
export async function readFolders(db: Db, scope: Scope, folder: Folder): Promise<Page<CallGroup>> {
  const tallies = await (folder === 'campaign' && rollupsServe(scope)
    ? tallyCampaigns(db, scope)
    : tallyCalls(callsIn(db, scope), folder));
  const groups = addUp(tallies, String);
  const keys = groups.map(({ key }) => key);
  const names = await namesOf(db, folder, keys);
  const items = groups
    .map((group) => ({ ...group, name: names.get(group.key) ?? group.key }))
    .sort((a, b) => b.charge - a.charge || b.calls - a.calls || a.name.localeCompare(b.name));
  return { items, nextCursor: null };
}

/** Hours or days, newest first. A search's scan is short enough to come as one page. */
export async function readPeriods(
  db: Db,
  whole: Scope,
  grouping: TimeGrouping,
  { limit, cursor }: PageQuery,
): Promise<Page<CallGroup>> {
  if (cursor && !/^\d{1,14}$/.test(cursor)) {
    throw invalid({ cursor: 'Use the nextCursor of the previous page.' });
  }
  const scope = { ...whole, toMs: Math.min(whole.toMs, Number(cursor || Infinity)) };
  const present = (tallies: Tally[], moreBeforeMs?: number): Page<CallGroup> => ({
    items: addUp(tallies, (atMs) => periodKey(Number(atMs), grouping, scope.buyer.timeZone)).sort(
      (a, b) => b.key.localeCompare(a.key),
    ),
    nextCursor: moreBeforeMs?.toString() ?? null,
  });
  if (!rollupsServe(scope)) return present(await tallyCalls(callsIn(db, scope), grouping));

  const { tallies, moreBeforeMs } = await tallyPeriods(db, scope, grouping, limit);
  const onPage = { ...scope, fromMs: moreBeforeMs ?? scope.fromMs };
  return present([...tallies, ...(await tallyInFlight(db, onPage, grouping))], moreBeforeMs);
}
