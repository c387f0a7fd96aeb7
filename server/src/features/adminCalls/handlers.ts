import type { adminCallsEndpoints } from '@ppc/core/contract/adminCalls';
import type { Handlers } from '../../handler';
import { touchCall } from '../../ledger/callChanges';
import { actorOf, recordActivity } from '../../platform/activity';
import { refused } from '../../refusal';
import { listCalls, traceCall } from './read';

export const adminCallsHandlers: Handlers<typeof adminCallsEndpoints> = {
  listAdminCalls: (ctx, { caller, query }) => listCalls(ctx, query, caller.workspace.timeZone),

  getAdminCall: ({ db }, { params }) => traceCall(db, params.id),

  async flagCall({ db, live }, { params, body }) {
    const call = await traceCall(db, params.id);
    const { qualityFlag = call.qualityFlag } = body;
    if (qualityFlag === call.qualityFlag) return call;

    const flag = { qualityFlag, flagReason: qualityFlag ? ('manual' as const) : null };
    const { id, buyerWorkspaceId } = await db
      .transaction()
      .execute((trx) => touchCall(trx, call.id, flag));
    if (buyerWorkspaceId) live.callsChanged([{ id, buyerWorkspaceId }]);
    return traceCall(db, id);
  },

  async closeCall({ db, clock, engine }, { caller, params }) {
    const { id, buyerWorkspaceId, campaignName } = await traceCall(db, params.id);
    if (!buyerWorkspaceId || !(await engine.closeCall(id))) {
      throw refused('already_ended', 'This call has already ended.');
    }
    await recordActivity(db, {
      ...actorOf(caller, clock),
      workspaceId: buyerWorkspaceId,
      summary: `Closed a stuck call on ${campaignName}`,
    });
    return traceCall(db, id);
  },
};
