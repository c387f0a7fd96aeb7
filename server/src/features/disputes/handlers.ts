import type { disputesEndpoints } from '@ppc/core/contract/disputes';
import { DISPUTE_REFUSALS, whyNotDisputable } from '@ppc/core/rules/disputes';
import { centsToDecimal } from '@ppc/core/rules/money';
import { newId } from '../../db/ids';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { touchCall } from '../../ledger/callChanges';
import { creditCall } from '../../ledger/entries';
import { lockBooks } from '../../ledger/wallets';
import { actorOf, recordActivity } from '../../platform/activity';
import { notFound, refused } from '../../refusal';
import { readCallsById } from '../calls/read';
import { presentDispute } from './present';
import { readQueue } from './queue';

export const disputesHandlers: Handlers<typeof disputesEndpoints> = {
  async submitDispute({ db, clock, live }, { caller: { workspace }, params, body }) {
    const dispute = await db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      const [call] = await readCallsById(trx, [workspace], [params.id]);
      if (!call) throw notFound();
      const createdAtMs = clock.nowMs();
      const refusal = whyNotDisputable(call, createdAtMs);
      if (refusal) throw refused(refusal, DISPUTE_REFUSALS[refusal]);

      await touchCall(trx, call.id);
      return trx
        .insertInto('disputes')
        .values({ ...body, id: newId(), callId: call.id, workspaceId: workspace.id, createdAtMs })
        .returningAll()
        .executeTakeFirstOrThrow();
    });
    live.callsChanged([{ id: dispute.callId, buyerWorkspaceId: workspace.id }]);
    return presentDispute(dispute);
  },

  listDisputes({ db }, { caller, query }) {
    const own = db
      .selectFrom('disputes')
      .selectAll()
      .where('workspaceId', '=', caller.workspace.id);
    const disputes = query.status ? own.where('status', '=', query.status) : own;
    return readPage(disputes, 'disputes.createdAtMs', query, presentDispute);
  },

  listAdminDisputes: ({ db }, { query }) => readQueue(db, query),

  async decideDispute({ db, clock, live }, { caller, params, body }) {
    const dispute = await db.transaction().execute(async (trx) => {
      await lockBooks(trx);
      const found = await trx
        .selectFrom('disputes')
        .selectAll()
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound);
      if (found.status === body.decision) return found;
      if (found.status !== 'open') {
        throw refused('already_decided', `This dispute was already ${found.status}.`);
      }

      const { callId, workspaceId } = found;
      const actor = actorOf(caller, clock);
      let summary = 'Rejected a dispute';
      if (body.decision === 'accepted') {
        const credit = await creditCall(trx, { callId, externalRef: found.id, nowMs: actor.atMs });
        summary = `Accepted a dispute and credited ${centsToDecimal(credit.amountCents)}`;
      } else {
        await touchCall(trx, callId);
      }
      await recordActivity(trx, { ...actor, workspaceId, summary });
      const decision = {
        status: body.decision,
        decidedBy: caller.userId,
        decidedAtMs: actor.atMs,
        decisionNote: body.note || null,
      };
      await trx.updateTable('disputes').set(decision).where('id', '=', found.id).execute();
      return { ...found, ...decision };
    });
    live.callsChanged([{ id: dispute.callId, buyerWorkspaceId: dispute.workspaceId }]);
    return presentDispute(dispute);
  },
};
