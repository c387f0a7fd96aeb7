import { expect } from 'vitest';
import { createDice } from '../demo/dice';
import { creditCall } from '../ledger/entries';
import { createEngine } from '../routing/engine';
import { booksOf, times } from './books';
import { HOUR_MS, MINUTE_MS } from './clock';
import { MarketModel } from './marketModel';

const ZONES = ['America/New_York', 'America/Los_Angeles', 'Asia/Kathmandu', 'UTC'];
const everyDay = (start, end) =>
  Object.fromEntries(['mon', 'tue', 'fri', 'sat', 'sun'].map((day) => [day, { start, end }]));

const EDITS = {
  bids: {
    amountCents: [3500, 2000, 3500, 4200, 5000],
    dailyCap: [8, 1, 3, 40],
    bufferSecOverride: [null, null, 60, 120, 180],
    status: ['active', 'active', 'active', 'paused'],
    geo: [[], [], ['US-TX']],
  },
  destinations: {
    concurrencyCap: [2, 1, 5],
    enabled: [true, true, true, false],
    hours: [null, null, everyDay('01:30', '17:00'), everyDay('21:00', '02:30')],
  },
  workspaces: {
    status: ['approved', 'approved', 'approved', 'suspended'],
    receivingEnabled: [true, true, true, false],
    timeZone: ZONES,
  },
  campaigns: {
    minBidCents: [2000, 2000, 3000],
    maxBufferSec: [180, 120],
    status: ['active', 'active', 'active', 'active', 'paused'],
  },
};

async function populate(market, model, { pick }) {
  for (let index = 0; index < 2; index++) model.campaigns.push(await market.campaign());
  for (const timeZone of ZONES) {
    const buyer = await market.buyer({ balanceCents: 0, timeZone });
    const { workspaceId } = buyer;
    model.workspaces.push({
      id: workspaceId,
      timeZone,
      status: 'approved',
      receivingEnabled: true,
    });
    for (const { id: campaignId } of model.campaigns) {
      const terms = { amountCents: pick(EDITS.bids.amountCents), dailyCap: 8 };
      model.bids.push(await market.insert('bids', { campaignId, workspaceId, ...terms }));
      const destination = await market.destination(buyer, {
        concurrencyCap: 2,
        hours: pick(EDITS.destinations.hours),
      });
      model.destinations.push(destination);
      const rule = {
        priority: pick([10, 50, 50, 90]),
        weight: 10,
        concurrencyCap: pick([null, 1]),
      };
      model.rules.push(
        await market.insert('routingRules', { campaignId, destinationId: destination.id, ...rule }),
      );
    }
  }
}

/** Plays seeded traffic through two engines and through the model, comparing every answer. */
export async function simulate(market, seed, steps) {
  const dice = createDice(seed);
  const { pick, roll, between } = dice;
  const { clock, db } = market;
  const books = booksOf(market);
  const model = new MarketModel();
  const engines = [market.ctx.engine, createEngine({ ...market.ctx, onCallsChanged() {} })];
  const requests = [];
  await populate(market, model, dice);
  clock.advance(MINUTE_MS);

  function nextMessage() {
    const known = pick(roll() < 0.9 ? requests.slice(-6) : requests);
    const kind = known
      ? pick(['ring', 'ring', 'repeat', 'retry', 'answered', 'ended', 'ended', 'ended'])
      : 'ring';
    if (kind === 'ring') {
      const origin = { campaignId: pick(model.campaigns).id, region: pick(['US-TX', 'US-NY']) };
      requests.push({ callId: `call ${requests.length}`, attempt: 1, ...origin });
      return { ...requests.at(-1) };
    }
    if (kind === 'retry') return { ...known, attempt: ++known.attempt };
    if (kind === 'repeat') return { ...known, attempt: between(1, known.attempt) };
    const attempt = pick([known.attempt, known.attempt, known.attempt, 1, undefined]);
    const talkMs = pick([0, 0, 500, 59_999, 89_999, 90_000, 120_000, 400_000]);
    return {
      type: kind,
      callId: known.callId,
      attempt,
      talkMs,
      reason: pick(['failed', 'failed', 'cancelled']),
    };
  }

  const actions = {
    async traffic() {
      const engine = engines[roll() < 0.9 ? 0 : 1];
      const messages = times(between(1, 8), nextMessage);
      const replies = await Promise.all(
        messages.map((it) => (it.type ? engine.report([it]) : engine.route(it))),
      );
      for (const [index, message] of messages.entries()) {
        const reply = replies[index];
        const given = message.type ? reply[0].status : (reply.target ?? reply.reason);
        const expected = model[message.type ? 'report' : 'route'](message, clock.nowMs(), given);
        expect(given, JSON.stringify(message)).toBe(expected);
      }
    },
    async edit() {
      const table = pick(['bids', 'bids', ...Object.keys(EDITS)]);
      const column = pick(Object.keys(EDITS[table]));
      const change = { [column]: pick(EDITS[table][column]) };
      await books.edit(table, Object.assign(pick(model[table]), change), change);
    },
    async fund() {
      const deposit = {
        workspace: pick(model.workspaces),
        cents: pick([3499, 7000, 20_000, 60_000]),
      };
      model.deposits.push(deposit);
      await market.fund({ workspaceId: deposit.workspace.id }, deposit.cents);
    },
    async dispute() {
      const call = pick(model.calls.filter(({ charge, credited }) => charge && !credited));
      if (!call) return;
      call.credited = true;
      model.deposits.push({ workspace: call.workspace, cents: call.charge });
      const { id: callId } = await books.call(call);
      await db.transaction().execute((trx) => creditCall(trx, { callId, nowMs: clock.nowMs() }));
    },
    async wait() {
      clock.advance(
        pick([1000, 1000, MINUTE_MS, 2 * MINUTE_MS, 15 * MINUTE_MS, HOUR_MS, 5 * HOUR_MS]),
      );
      if (roll() < 0.3) return;
      await pick(engines).sweep();
      model.sweep(clock.nowMs());
    },
  };

  const mix = [...times(12, () => 'traffic'), 'edit', 'edit', 'fund', 'dispute', 'wait', 'wait'];
  for (let step = 0; step < steps; step++) await actions[pick(mix)]();
  return model;
}
