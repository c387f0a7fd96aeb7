import type { adminApplicationsEndpoints } from '@ppc/core/contract/adminApplications';
import type { Handlers } from '../../handler';
import { lockBooks } from '../../ledger/wallets';
import { refused } from '../../refusal';
import { acting } from '../adminAccess/acting';
import { lockWorkspace } from '../workspace/lock';
import { listApplications, readApplication } from './read';

const SUMMARIES = {
  approved: 'Approved the application',
  rejected: 'Rejected the application',
  info_requested: 'Asked for more information',
};

export const adminApplicationsHandlers: Handlers<typeof adminApplicationsEndpoints> = {
  listAdminApplications: ({ db }, { query }) => listApplications(db, query),

  decideApplication: (ctx, { caller, params, body }) =>
    acting(ctx, caller, async (trx, record) => {
      await lockBooks(trx);
      const application = await readApplication(trx, params.id);
      const { id, workspaceId } = application;
      const { decision } = body;
      const reason = body.reason || null;
      if (application.decision === 'approved') {
        if (decision === 'approved') return application;
        throw refused('already_approved', 'It is already approved. Suspend the workspace instead.');
      }
      const workspace = await lockWorkspace(trx, workspaceId);
      if (workspace.status === 'suspended') {
        throw refused('suspended', 'This workspace is suspended. Reinstate it first.');
      }

      await trx
        .updateTable('applications')
        .set({ decision, reason })
        .where('id', '=', id)
        .execute();
      await trx
        .updateTable('workspaces')
        .set({ status: decision })
        .where('id', '=', workspaceId)
        .execute();
      await record(workspaceId, reason ? `${SUMMARIES[decision]}: ${reason}` : SUMMARIES[decision]);
      return { ...application, decision, reason };
    }),
};
