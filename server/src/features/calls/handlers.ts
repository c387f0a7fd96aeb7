import { callsEndpoints } from '@ppc/core/contract/calls';
import type { Db } from '../../db/tables';
import type { Handlers } from '../../handler';
import { readCallChanges } from '../../ledger/callChanges';
import { notFound } from '../../refusal';
import { callsCsv } from './export';
import { readFolders, readPeriods } from './groups';
import { readCallPage } from './list';
import { readCallsById } from './read';
import { scopeOf } from './scope';
import { readSummary } from './summary';

/** Totals add ended calls to those in flight, so a call must not end between the two reads. */
function inOneSnapshot<Result>(db: Db, read: (trx: Db) => Promise<Result>): Promise<Result> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

export const callsHandlers: Handlers<typeof callsEndpoints> = {
  listCalls: (ctx, { caller, query }) =>
    readCallPage(ctx.db, scopeOf(ctx, caller.workspace, query), query),

  async getCall({ db }, { caller, params }) {
    const [call] = await readCallsById(db, [caller.workspace], [params.id]);
    if (!call) throw notFound();
    return call;
  },

  async listCallChanges({ db, clock }, { caller: { workspace }, query }) {
    const { seq, callIds } = await readCallChanges(db, workspace.id, query.since);
    const items = callIds && (await readCallsById(db, [workspace], callIds));
    return { items, seq, serverTime: clock.nowMs() };
  },

  async listCallGroups(ctx, { caller, query }) {
    const { groupBy } = query;
    const byScan = groupBy === 'destination' || groupBy === 'region';
    const scope = scopeOf(ctx, caller.workspace, query, byScan);
    const groups = await inOneSnapshot(ctx.db, (trx) =>
      groupBy === 'hour' || groupBy === 'day'
        ? readPeriods(trx, scope, groupBy, query)
        : readFolders(trx, scope, groupBy),
    );
    return { ...groups, cutFrom: scope.cutFrom };
  },

  getCallSummary: ({ db, clock }, { caller }) =>
    inOneSnapshot(db, (trx) => readSummary(trx, caller, clock.nowMs())),

  exportCalls(ctx, { caller: { workspace }, query, http }) {
    // A bad range is refused here, where the app can still show why.
    scopeOf(ctx, workspace, query);
    const signed = { ...query, qualified: query.qualified?.toString(), workspaceId: workspace.id };
    return { url: ctx.signedUrls.create(http.origin, callsEndpoints.downloadCalls.path, signed) };
  },

  async downloadCalls(ctx, { query }) {
    const buyer = await ctx.db
      .selectFrom('workspaces')
      .selectAll()
      .where('id', '=', query.workspaceId)
      .executeTakeFirstOrThrow(notFound);
    return callsCsv(ctx.db, scopeOf(ctx, buyer, query));
  },
};
