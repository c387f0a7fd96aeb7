import type { affiliatesEndpoints } from '@ppc/core/contract/affiliates';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { actorOf } from '../../platform/activity';
import { readAffiliate, selectAffiliates, setRate } from './accounts';
import { approveCommission, readCommissions } from './commissions';
import { readPayouts, recordPayout } from './payouts';
import { readReferrals, referralCodeOf } from './referrals';

export const affiliatesHandlers: Handlers<typeof affiliatesEndpoints> = {
  async getReferralCode({ db }, { caller }) {
    const code = await referralCodeOf(db, caller.workspace.id, caller.userId);
    const { rate } = await readAffiliate(db, caller.workspace.id);
    return { code, rate };
  },

  listReferrals: ({ db }, { caller, query }) => readReferrals(db, caller.workspace.id, query),

  getEarnings: ({ db }, { caller }) => readAffiliate(db, caller.workspace.id),

  listCommissions: ({ db }, { caller, query }) =>
    readCommissions(db, { ...query, affiliateId: caller.workspace.id }),

  listPayouts: ({ db }, { caller, query }) =>
    readPayouts(db, { ...query, affiliateId: caller.workspace.id }),

  listAffiliates: ({ db }, { query }) =>
    readPage(selectAffiliates(db), 'workspaces.createdAtMs', query, (affiliate) => affiliate),

  setAffiliateRate: ({ db, clock }, { caller, params, body }) =>
    db.transaction().execute((trx) => setRate(trx, actorOf(caller, clock), params.id, body.rate)),

  listAdminCommissions: ({ db }, { query }) => readCommissions(db, query),

  approveCommission: ({ db, clock }, { caller, params }) =>
    db.transaction().execute((trx) => approveCommission(trx, actorOf(caller, clock), params.id)),

  listAdminPayouts: ({ db }, { query }) => readPayouts(db, query),

  recordPayout: ({ db, clock }, { caller, params, body }) =>
    db
      .transaction()
      .execute((trx) => recordPayout(trx, actorOf(caller, clock), params.id, body.amount)),
};
