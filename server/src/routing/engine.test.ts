import { expect, test } from 'vitest';
import { times } from '../testing/books';
import { createDice } from '../demo/dice';
import { sharedMarket } from '../testing/sharedMarket';
import { createEngine } from './engine';

const { market, books } = sharedMarket();
const anotherEngine = (options = {}) =>
  createEngine({ ...market.ctx, onCallsChanged() {}, ...options });

test('two engines on one database keep to one cap, and each settles calls of the other', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ dailyCap: 7 });
  const engines = [market.ctx.engine, anotherEngine()];
  const dialled = [];
  for (let round = 0; round < 10; round++) {
    await Promise.all(
      engines.map(async (engine, index) => {
        const callId = `round ${round} on ${index}`;
        const { action } = await engine.route({ callId, campaignId: campaign.id });
        if (action === 'dial') dialled.push(callId);
      }),
    );
  }
  expect(dialled).toHaveLength(7);

  const ends = dialled.map((callId) => ({ type: 'ended', callId, talkMs: 90_000 }) as const);
  const results = await Promise.all(engines.map((engine) => engine.report(ends)));
  expect(results.flat().filter(({ status }) => status === 'applied')).toHaveLength(7);
  expect(await books.wallet(buyer)).toMatchObject({
    balanceCents: 100_000 - 7 * 3500,
    heldCents: 0,
  });
});

test('a tie is drawn by buyer, so that more destinations win no more calls', async () => {
  const lone = await market.buyerWithBid();
  const { campaign } = lone;
  const many = await market.buyerWithBid({ campaign });
  for (let extra = 0; extra < 5; extra++) await market.destination(many.buyer);
  const ids = { campaignId: campaign.id, destinationId: lone.destination.id };
  await market.insert('routingRules', { ...ids, priority: 50, weight: 30 });

  const engine = anotherEngine({ random: createDice(1).roll });
  const answers = await Promise.all(
    times(400, (index) => {
      const callId = `tie ${index}`;
      const answer = engine.route({ callId, campaignId: campaign.id });
      void engine.report([{ type: 'ended', callId, talkMs: 0, reason: 'cancelled' }]);
      return answer;
    }),
  );
  await engine.close();
  const share = answers.filter(({ target }) => target === lone.destination.target).length / 400;
  expect(share).toBeCloseTo(30 / (30 + 10), 1);
  expect(new Set(answers.map(({ target }) => target)).size).toBe(7);
});

test('a request that the database refuses fails alone, and holds nothing', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  const answers = await Promise.allSettled(
    ['one', 'two', 'unstorable\0', 'three'].map((callId) =>
      market.ctx.engine.route({ callId, campaignId: campaign.id }),
    ),
  );
  expect(answers.map(({ status }) => status)).toEqual([
    'fulfilled',
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect((await books.wallet(buyer)).heldCents).toBe(3 * 3500);
});

test('a full queue answers 503 and recovers; closing finishes what is waiting', async () => {
  const { campaign } = await market.buyerWithBid();
  const engine = anotherEngine();
  const ring = (callId) => engine.route({ callId, campaignId: campaign.id });
  const backlog = engine.report(times(20_000, () => ({ type: 'answered', callId: 'unknown' })));
  await expect(ring('turned away')).rejects.toMatchObject({ status: 503 });
  await backlog;

  const waiting = ring('waiting');
  await engine.close();
  expect((await books.call({ callId: 'waiting' })).state).toBe('ringing');
  expect((await waiting).action).toBe('dial');
  await expect(ring('too late')).rejects.toMatchObject({ status: 503 });
});

test.runIf(process.env.TEST_POSTGRES_URL)(
  'a call is routed while screens use every connection',
  async () => {
    const { campaign } = await market.buyerWithBid();
    const { pool } = market.ctx.database;
    const busy = await Promise.all(times(pool.options.max, () => pool.connect()));
    market.ctx.switchKeys.forget();
    const routed = await market
      .ring(campaign)
      .finally(() => busy.forEach((client) => client.release()));
    expect(routed.action).toBe('dial');
  },
);

test('listeners hear of a call after each change, and not after a repeat', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  const heard = [];
  const engine = anotherEngine({ onCallsChanged: (changes) => heard.push(...changes) });
  await engine.route({ callId: 'heard', campaignId: campaign.id });
  await engine.report([{ type: 'answered', callId: 'heard' }]);
  await engine.report([{ type: 'answered', callId: 'heard' }]);

  const { id } = await books.call({ callId: 'heard' });
  expect(heard).toEqual(times(2, () => ({ id, buyerWorkspaceId: buyer.workspaceId })));
});
