import type { Kysely, Transaction } from 'kysely';
import type { AccountTables } from './schema/accounts';
import type { BillingTables } from './schema/billing';
import type { CallTables } from './schema/calls';
import type { DisputeTables } from './schema/disputes';
import type { LedgerTables } from './schema/ledger';
import type { MarketTables } from './schema/market';
import type { PartnerTables } from './schema/partners';
import type { SupportTables } from './schema/support';

export interface Tables
  extends
    AccountTables,
    MarketTables,
    PartnerTables,
    CallTables,
    LedgerTables,
    DisputeTables,
    BillingTables,
    SupportTables {}

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;
