import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { HOUR_MS } from '../../testing/clock';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();

async function buyerWithCall(talkSec = 120) {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 10_000 });
  await market.call(campaign, talkSec);
  const [call] = (await ok(buyer.get('/calls'))).items;
  return {
    buyer,
    call,
    dispute: (body = { reason: 'spam', note: 'A robot' }) =>
      buyer.post(`/calls/${call.id}/dispute`, body),
    balance: async () => (await ok(buyer.get('/wallet'))).balance,
  };
}
const decide = ({ id }, decision, note?) =>
  market.admin.post(`/admin/disputes/${id}/decision`, { decision, note });

test('an accepted dispute credits the charge once, however many admins decide at once', async () => {
  const { buyer, call, dispute, balance } = await buyerWithCall();
  const open = await ok(dispute());
  const queue = await ok(market.admin.get('/admin/disputes?status=open'));
  expect(queue.items).toMatchObject([{ id: open.id, call: { charge: '35.00', bufferSec: 90 } }]);

  await Promise.all([1, 2, 3, 4].map(() => ok(decide(open, 'accepted'))));
  expect((await decide(open, 'rejected', 'On second thought')).body.code).toBe('already_decided');

  expect(await balance()).toBe('100.00');
  const entries = (await ok(buyer.get('/wallet/entries'))).items;
  expect(entries.filter(({ type }) => type === 'credit')).toMatchObject([{ amount: '35.00' }]);
  const decided = { status: 'accepted', decidedBy: market.admin.userId };
  expect((await ok(buyer.get(`/calls/${call.id}`))).dispute).toMatchObject(decided);
  expect((await ok(buyer.get('/disputes'))).items).toMatchObject([decided]);
  const trail = market.db.selectFrom('activities').select('summary');
  expect(await trail.where('workspaceId', '=', buyer.workspaceId).execute()).toEqual([
    { summary: 'Accepted a dispute and credited 35.00' },
  ]);
});

test('a rejection needs a note, credits nothing, and allows no second dispute', async () => {
  const { dispute, balance } = await buyerWithCall();
  const open = await ok(dispute());
  expect((await decide(open, 'rejected', ' ')).body.fields).toEqual({
    note: 'Tell the buyer why.',
  });
  expect(await ok(decide(open, 'rejected', 'A real lead'))).toMatchObject({
    status: 'rejected',
    decisionNote: 'A real lead',
  });
  expect((await decide(open, 'accepted')).status).toBe(422);
  expect(await balance()).toBe('65.00');
  expect((await dispute()).body.code).toBe('already_disputed');
});

test('of several disputes sent at once, one is kept', async () => {
  const { dispute } = await buyerWithCall();
  const replies = await Promise.all([1, 2, 3].map(() => dispute()));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422, 422]);
  expect((await ok((await market.buyer()).get('/disputes'))).items).toEqual([]);
});

test('only a charged call can be disputed, for 168 hours', async () => {
  const [free, inTime, late] = [
    await buyerWithCall(60),
    await buyerWithCall(),
    await buyerWithCall(),
  ];
  expect((await free.dispute()).body.code).toBe('not_charged');
  market.clock.advance(168 * HOUR_MS);
  expect((await inTime.dispute()).status).toBe(200);
  market.clock.advance(1);
  expect((await late.dispute()).body.code).toBe('window_closed');
});
