import type { StandIn } from '@ppc/core/contract/installation';
import type { FastifyInstance, FastifyServerOptions } from 'fastify';
import type { Context } from './context';
import type { Database } from './db/open';
import { affiliatesJobs } from './features/affiliates/jobs';
import { authJobs } from './features/auth/jobs';
import { invoicesJobs } from './features/invoices/jobs';
import { switchJobs } from './features/switch/jobs';
import { mountContract } from './http/mount';
import { createServer } from './http/server';
import { mountSockets } from './http/sockets';
import { systemClock, type Clock } from './platform/clock';
import { scheduleJobs } from './platform/jobs';
import { createLive } from './platform/live';
import { createMailer, type Mailer } from './platform/mail';
import { bankTransfer, type PaymentGateway } from './platform/payments';
import { createSignedUrls } from './platform/signedUrls';
import { createSwitchKeys } from './platform/switchKeys';
import { createEngine } from './routing/engine';
import type { Settings } from './settings';

export const JOBS = [...switchJobs, ...invoicesJobs, ...affiliatesJobs, ...authJobs];

export interface AppOptions {
  database: Database;
  settings: Settings;
  secret: string;
  clock?: Clock;
  mailer?: Mailer;
  payments?: PaymentGateway;
  standIn?: StandIn;
  logger?: FastifyServerOptions['logger'];
}

export interface BuiltApp {
  app: FastifyInstance;
  ctx: Context;
  startJobs(): void;
}

/** Builds the server without listening. Closing it leaves the database open. */
export async function buildApp(options: AppOptions): Promise<BuiltApp> {
  const { database, settings, secret, clock = systemClock } = options;
  const app = await createServer(settings, options.logger);
  const live = createLive();
  const ctx: Context = {
    database,
    db: database.db,
    settings,
    secret,
    clock,
    log: app.log,
    mailer: options.mailer ?? createMailer(settings),
    payments: options.payments ?? bankTransfer,
    signedUrls: createSignedUrls(secret, clock),
    switchKeys: createSwitchKeys(database.routingDb, clock),
    live,
    engine: createEngine({
      database,
      clock,
      settings,
      log: app.log,
      onCallsChanged: live.callsChanged,
    }),
    standIn: options.standIn ?? null,
  };
  mountContract(app, ctx);
  mountSockets(app, ctx);

  let stopJobs: (() => Promise<void>) | undefined;
  app.addHook('onClose', async () => {
    await stopJobs?.();
    await ctx.engine.close();
  });
  return {
    app,
    ctx,
    startJobs() {
      stopJobs = scheduleJobs(ctx, JOBS);
    },
  };
}
