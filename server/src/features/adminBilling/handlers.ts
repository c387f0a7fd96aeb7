import type { adminBillingEndpoints } from '@ppc/core/contract/adminBilling';
import type { Handlers } from '../../handler';
import { actorOf } from '../../platform/activity';
import { attemptOf } from '../../platform/idempotency';
import { presentFunding } from '../wallet/fundings';
import { decideFunding, readAllFundings } from './fundings';
import { termsPage } from './termsPage';
import { currentText, readTexts, saveTexts } from './texts';
import { adjustWallet, readWallets } from './wallets';

export const adminBillingHandlers: Handlers<typeof adminBillingEndpoints> = {
  listAdminFundings: ({ db }, { query }) => readAllFundings(db, query),

  decideFunding: ({ db, clock }, { caller, params, body }) =>
    db
      .transaction()
      .execute((trx) => decideFunding(trx, actorOf(caller, clock), params.id, body))
      .then(presentFunding),

  listAdminWallets: ({ db }, { query }) => readWallets(db, query),

  async adjustWallet({ db, clock, secret }, { caller, params, body, http }) {
    const request = {
      ...attemptOf(secret, caller.workspace.id, http.headers, { ...params, ...body }),
      workspaceId: params.id,
      type: body.type,
      amountCents: body.amount,
      reason: body.reason,
    };
    const adjustment = await db
      .transaction()
      .execute((trx) => adjustWallet(trx, actorOf(caller, clock), request));
    return { ...adjustment, amount: adjustment.amountCents, createdAt: adjustment.createdAtMs };
  },

  getOperatorTexts: ({ db }) => readTexts(db),

  updateOperatorTexts: ({ db, clock }, { caller, body }) =>
    db.transaction().execute(async (trx) => {
      await saveTexts(trx, actorOf(caller, clock), caller.workspace.id, body);
      return readTexts(trx);
    }),

  async getTerms({ db }) {
    const page = termsPage(await currentText(db, 'serviceTerms'));
    return { contentType: 'text/html; charset=utf-8', body: Buffer.from(page) };
  },
};
