import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { buildApp, JOBS } from '../app';
import { newId } from '../db/ids';
import { postEntry } from '../ledger/entries';
import { hashToken, newToken } from '../platform/tokens';
import { readSettings } from '../settings';
import { clientOf, ok } from './client';
import { fakeClock } from './clock';
import { openTestDatabase } from './database';
import { peopleOf } from './people';

/**
 * The real app on a fresh database, with a fake clock. Opening one costs about a second, so a
 * file shares one where it can: `beforeAll` to open, `afterAll` to `close()`.
 * Other options (`mailer`, `payments`, `standIn`, `logger`) go to `buildApp`.
 */
export async function openMarket({
  env = {},
  now = '2027-03-16T15:00:00Z',
  withAdmin = true,
  ...options
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'market-'));
  const settings = readSettings({ DATA_DIR: dataDir, RATE_LIMIT_PER_MIN: '100000', ...env });
  const database = await openTestDatabase();
  const clock = fakeClock(now);
  const { app, ctx } = await buildApp({
    database,
    settings,
    secret: newToken(),
    clock,
    ...options,
  });
  const people = peopleOf(app, ctx);
  const { insert } = people;

  const key = newToken();
  await insert('switchKeys', { name: 'Main switch', keyHash: hashToken(key) });
  const phoneSwitch = clientOf(app, { token: key });
  const admin = withAdmin && (await people.workspace({ kind: 'platform', name: 'Marketplace' }));

  const campaign = (columns = {}) =>
    insert('campaigns', {
      name: 'Auto Insurance',
      vertical: 'Insurance',
      status: 'active',
      minBidCents: 2000,
      bufferSec: 90,
      maxBufferSec: 2 * (columns.bufferSec ?? 90),
      ...columns,
    });

  const destination = ({ workspaceId }, columns = {}) =>
    insert('destinations', {
      workspaceId,
      name: 'Main line',
      target: `sip:${newId()}@buyer.example.com`,
      concurrencyCap: 100,
      ...columns,
    });

  const fund = ({ workspaceId }, amountCents) =>
    ctx.db
      .transaction()
      .execute((trx) =>
        postEntry(trx, { workspaceId, type: 'funding', amountCents, nowMs: clock.nowMs() }),
      );

  async function buyer({ balanceCents = 100_000, ...columns } = {}) {
    const owner = await people.workspace(columns);
    if (balanceCents > 0) await fund(owner, balanceCents);
    return owner;
  }

  /** A funded buyer with one destination, bidding 35.00 on a 90 s campaign. Extras set the bid. */
  async function buyerWithBid({ campaign: on, balanceCents, workspace, line, ...terms } = {}) {
    on ??= await campaign();
    const owner = await buyer({ balanceCents, ...workspace });
    const ids = { campaignId: on.id, workspaceId: owner.workspaceId };
    return {
      buyer: owner,
      campaign: on,
      destination: await destination(owner, line),
      bid: await insert('bids', { ...ids, amountCents: 3500, dailyCap: 100, ...terms }),
    };
  }

  /** Asks for a route as a switch does. The answer also carries the switch's `callId`. */
  async function ring(on, request = {}) {
    const body = { callId: newId(), campaignId: on?.id, from: '+15125550142', ...request };
    return { ...(await ok(phoneSwitch.post('/switch/route', body))), callId: body.callId };
  }

  const report = async (event) =>
    (await ok(phoneSwitch.post('/switch/events', { events: [event] }))).results[0];
  const answer = ({ callId }, event = {}) => report({ type: 'answered', callId, ...event });
  const end = ({ callId }, talkSec, event = {}) =>
    report({ type: 'ended', callId, talkMs: Math.round(talkSec * 1000), ...event });

  /** A whole call, from ring to hang-up. */
  async function call(on, talkSec = 120, request = {}) {
    const routed = await ring(on, request);
    await end(routed, talkSec);
    return routed;
  }

  return {
    ...people,
    app,
    ctx,
    db: ctx.db,
    clock,
    admin,
    phoneSwitch,
    anonymous: clientOf(app),
    as: (identity) => clientOf(app, identity),
    campaign,
    destination,
    fund,
    buyer,
    buyerWithBid,
    ring,
    answer,
    end,
    call,
    async runJobs() {
      for (const job of JOBS) await job.run(ctx);
    },
    async close() {
      await app.close();
      await database.close();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}

/** A market of the running test's own. */
export async function freshMarket(options?) {
  const market = await openMarket(options);
  onTestFinished(market.close);
  return market;
}
