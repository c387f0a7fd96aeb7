import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { DAY_MS, MINUTE_MS } from '../../testing/clock';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const cents = (decimal) => Number(decimal.replace('.', ''));

async function readAll(buyer, url) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await ok(buyer.get(`${url}&cursor=${cursor}`));
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

const KEY_OF = {
  hour: (call) => call.localTime.slice(0, 13),
  day: (call) => call.localTime.slice(0, 10),
  campaign: (call) => call.campaignId,
  destination: (call) => call.destinationId,
  region: (call) => call.region ?? 'unknown',
};

test.each(['America/New_York', 'Asia/Kathmandu'])(
  'every group adds up to its own calls, across a clock change, in %s',
  async (timeZone) => {
    const workspace = { timeZone };
    const { buyer, campaign } = await market.buyerWithBid({ workspace, balanceCents: 500_000 });
    const second = await market.campaign({ name: 'Medicare' });
    await ok(buyer.put(`/campaigns/${second.id}/bid`, { amount: '54.25', dailyCap: 99 }));
    await market.destination(buyer, { name: 'Night desk' });
    market.clock.set('2027-11-06T02:10:00Z');
    for (let step = 0; step < 36; step++) {
      const from = ['+15125550142', '+18135550177', 'anonymous'][step % 3];
      await market.call(step % 4 ? campaign : second, [120, 30, 0, 95, 200][step % 5], { from });
      market.clock.advance([17, 41, 263][step % 3] * MINUTE_MS);
    }
    await market.answer(await market.ring(campaign));

    const filters = ['', 'qualified=true', 'qualified=false', `campaignId=${second.id}`];
    for (const filter of [...filters, 'from=2027-11-07&to=2027-11-07', 'search=813']) {
      const calls = await readAll(buyer, `/calls?${filter}`);
      expect(calls.length).toBeGreaterThan(0);
      for (const [groupBy, keyOf] of Object.entries(KEY_OF)) {
        const expected = [...new Set(calls.map(keyOf))].map((key) => {
          const own = calls.filter((call) => keyOf(call) === key);
          const charge = own.reduce((sum, call) => sum + cents(call.charge), 0);
          return [key, own.length, own.filter((call) => call.qualified).length, charge];
        });
        const groups = await readAll(buyer, `/calls/groups?groupBy=${groupBy}&limit=2&${filter}`);
        const found = groups.map((one) => [one.key, one.calls, one.qualified, cents(one.charge)]);
        expect(found.sort(), `${groupBy} ${filter}`).toEqual(expected.sort());
      }
    }
  },
);

test('the hour that a clock change repeats is one group, even at the edge of a page', async () => {
  const workspace = { timeZone: 'America/New_York' };
  const { buyer, campaign } = await market.buyerWithBid({ workspace });
  for (const time of ['04:30', '05:30', '06:30', '07:30']) {
    market.clock.set(`2028-11-05T${time}:00Z`);
    await market.call(campaign);
  }
  for (const limit of [1, 2, 3]) {
    const hours = await readAll(buyer, `/calls/groups?groupBy=hour&limit=${limit}`);
    expect(hours.map(({ key, calls }) => `${key.slice(11)}:${calls}`)).toEqual([
      '02:1',
      '01:2',
      '00:1',
    ]);
  }
});

test('totals that need a scan cover 31 days, and say so', async () => {
  const { buyer, campaign } = await market.buyerWithBid();
  market.clock.set('2029-01-01T12:00:00Z');
  await market.call(campaign);
  market.clock.advance(40 * DAY_MS);
  await market.call(campaign);
  const groups = (query) => ok(buyer.get(`/calls/groups?${query}`));

  expect(await groups('groupBy=region')).toMatchObject({
    items: [{ name: 'Texas', calls: 1 }],
    cutFrom: '2029-01-11',
  });
  expect(await groups('groupBy=campaign')).toMatchObject({ items: [{ calls: 2 }], cutFrom: null });
  expect((await groups('groupBy=campaign&search=5125550142')).items[0].calls).toBe(2);
});

test("the export has the filter's calls in the workspace's time, with accents and no live formula", async () => {
  market.clock.set('2029-03-17T03:30:05Z');
  const campaign = await market.campaign({ name: '=Señal, "Ñ"' });
  const workspace = { timeZone: 'America/Chicago' };
  const { buyer } = await market.buyerWithBid({ campaign, workspace, dailyCap: 999 });
  await market.call(campaign, 120);
  await market.call(campaign, 10);
  const { url } = await ok(buyer.get('/calls/export?qualified=true'));
  const csv = await ok(market.anonymous.get(url));

  const [header, row, end] = csv.split('\r\n');
  expect(header).toMatch(/^\uFEFFTime,Campaign,/);
  expect(row).toContain(`2029-03-16 22:30:05,"'=Señal, ""Ñ""",Main line,'+15125550142,`);
  expect(row).toContain(',yes,35.00,');
  expect(end).toBe('');
  expect((await market.anonymous.get(url.replace('=true', '=false'))).status).toBe(403);
  market.clock.advance(5 * MINUTE_MS);
  expect((await market.anonymous.get(url)).status).toBe(403);
});

test('an export longer than one read holds each call once', async () => {
  const { buyer, campaign } = await market.buyerWithBid({ balanceCents: 500_000 });
  for (let batch = 0; batch < 3; batch++) {
    await Promise.all(Array.from({ length: 90 }, () => market.call(campaign, 10)));
  }
  const csv = await ok(market.anonymous.get((await ok(buyer.get('/calls/export'))).url));
  const rows = csv.trim().split('\r\n').slice(1);
  expect([rows.length, new Set(rows).size]).toEqual([270, 270]);
});
