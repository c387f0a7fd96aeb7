import { accountsSql } from './schema/accounts';
import { billingSql } from './schema/billing';
import { callsSql } from './schema/calls';
import { disputesSql } from './schema/disputes';
import { ledgerSql } from './schema/ledger';
import { marketSql } from './schema/market';
import { partnersSql } from './schema/partners';
import { supportSql } from './schema/support';

/** Applied in order. Released SQL never changes: a schema change is a new entry. */
export const migrations: Record<string, string> = {
  '0001_first_release': [
    accountsSql,
    marketSql,
    partnersSql,
    callsSql,
    ledgerSql,
    disputesSql,
    billingSql,
    supportSql,
  ].join('\n'),
};
