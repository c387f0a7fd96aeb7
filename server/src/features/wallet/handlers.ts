import type { walletEndpoints } from '@ppc/core/contract/wallet';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { readWallet } from '../../ledger/wallets';
import { attemptOf } from '../../platform/idempotency';
import { readEntries } from './entries';
import { buyerPresenter, fundWallet } from './fundings';

export const walletHandlers: Handlers<typeof walletEndpoints> = {
  async getWallet({ db, settings }, { caller }) {
    const { balanceCents, heldCents } = await readWallet(db, caller.workspace.id);
    return { balance: balanceCents, held: heldCents, currency: settings.currency };
  },

  listWalletEntries: ({ db }, { caller, query }) => readEntries(db, caller.workspace.id, query),

  async fundWallet(ctx, { caller, body, http }) {
    const attempt = attemptOf(ctx.secret, caller.workspace.id, http.headers, body);
    const present = await buyerPresenter(ctx.db);
    return present(await fundWallet(ctx, caller.workspace.id, attempt, body));
  },

  async listFundings({ db }, { caller, query }) {
    let fundings = db
      .selectFrom('fundings')
      .selectAll()
      .where('workspaceId', '=', caller.workspace.id);
    if (query.status) fundings = fundings.where('status', '=', query.status);
    return readPage(fundings, 'fundings.createdAtMs', query, await buyerPresenter(db));
  },
};
