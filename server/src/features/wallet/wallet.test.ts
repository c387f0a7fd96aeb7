import { expect, test } from 'vitest';
import { testCardGateway } from '../../demo/testCards';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket({ payments: testCardGateway });

const fund = (buyer, body, key?) =>
  buyer.post('/wallet/fund', body, key && { 'idempotency-key': key });
const balanceOf = async (buyer) => (await ok(buyer.get('/wallet'))).balance;
const entriesOf = async (buyer, query = '') =>
  (await ok(buyer.get(`/wallet/entries${query}`))).items;

test('a confirmed card adds one funding entry, and a declined one writes none', async () => {
  const buyer = await market.buyer({ balanceCents: 10_000 });
  const declined = await ok(fund(buyer, { amount: 200, card: '4000000000000002' }));
  expect(declined.status).toBe('declined');
  expect(await entriesOf(buyer)).toHaveLength(1);

  const confirmed = await ok(fund(buyer, { amount: '$200' }));
  expect(confirmed.status).toBe('confirmed');
  expect(await ok(buyer.get('/wallet'))).toEqual({
    balance: '300.00',
    held: '0.00',
    currency: 'USD',
  });
  expect((await entriesOf(buyer))[0]).toMatchObject({
    type: 'funding',
    amount: '200.00',
    balanceAfter: '300.00',
    externalRef: confirmed.reference,
  });
});

test('a replayed payment is credited once', async () => {
  const buyer = await market.buyer({ balanceCents: 10_000 });
  const atOnce = await Promise.all([1, 2, 3, 4].map(() => ok(fund(buyer, { amount: 200 }, 'k'))));
  const later = await ok(fund(buyer, { amount: '200.00' }, 'k'));

  expect(atOnce).toEqual([later, later, later, later]);
  expect(await balanceOf(buyer)).toBe('300.00');
  expect((await entriesOf(buyer)).map((entry) => entry.amount)).toEqual(['200.00', '100.00']);
});

test('an Idempotency-Key belongs to one request and one workspace', async () => {
  const [buyer, other] = [await market.buyer(), await market.buyer()];
  await ok(fund(buyer, { amount: 200 }, 'shared'));

  expect((await fund(buyer, { amount: 201 }, 'shared')).status).toBe(409);
  await ok(fund(other, { amount: 75 }, 'shared'));
  expect([await balanceOf(buyer), await balanceOf(other)]).toEqual(['1200.00', '1075.00']);
});

test('funding takes 50 to 50,000 and a known card, and a refusal leaves nothing', async () => {
  const buyer = await market.buyer({ balanceCents: 0 });
  for (const amount of ['49.99', '50000.01', '60.005', '-60', 'lots']) {
    expect((await fund(buyer, { amount })).body.fields).toHaveProperty('amount');
  }
  expect((await fund(buyer, { amount: 60, card: '1234' })).body.fields).toHaveProperty('card');
  expect((await ok(buyer.get('/wallet/fundings'))).items).toEqual([]);

  await ok(fund(buyer, { amount: 50 }));
  await ok(fund(buyer, { amount: '50.000,00' }));
  expect(await balanceOf(buyer)).toBe('50050.00');
});

test('the history pages in balance order, and its filter digs fundings out', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 20_000 });
  for (let calls = 0; calls < 3; calls++) await market.call(campaign);
  await market.ring(campaign);

  const first = await ok(buyer.get('/wallet/entries?limit=2'));
  const rest = await entriesOf(buyer, `?cursor=${first.nextCursor}`);
  expect([...first.items, ...rest].map((entry) => entry.balanceAfter)).toEqual([
    '95.00',
    '130.00',
    '165.00',
    '200.00',
  ]);
  expect(first.items[0]).toMatchObject({ amount: '-35.00', description: 'Auto Insurance' });
  expect(await entriesOf(buyer, '?type=funding')).toMatchObject([{ amount: '200.00' }]);
  expect(await ok(buyer.get('/wallet'))).toMatchObject({ balance: '95.00', held: '35.00' });
});
