import type { StandIn } from '@ppc/core/contract/installation';
import type { FastifyBaseLogger } from 'fastify';
import type { Database } from './db/open';
import type { Db } from './db/tables';
import type { Clock } from './platform/clock';
import type { Live } from './platform/live';
import type { Mailer } from './platform/mail';
import type { PaymentGateway } from './platform/payments';
import type { SignedUrls } from './platform/signedUrls';
import type { SwitchKeys } from './platform/switchKeys';
import type { Engine } from './routing/engine';
import type { Settings } from './settings';

/** Everything that a handler or a job may reach. */
export interface Context {
  database: Database;
  db: Db;
  settings: Settings;
  secret: string;
  clock: Clock;
  log: FastifyBaseLogger;
  /** Null where the operator has set no SMTP server. */
  mailer: Mailer | null;
  payments: PaymentGateway;
  signedUrls: SignedUrls;
  switchKeys: SwitchKeys;
  live: Live;
  engine: Engine;
  /** Null in a real installation. */
  standIn: StandIn | null;
}
