import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { freshMarket } from '../../testing/market';
import { recordReferral } from './referrals';

const APPLICATION = {
  legalName: 'Harbor Roofing',
  country: 'US',
  website: 'harbor.example.com',
  expectedDailyCalls: 20,
  verticals: ['Home services'],
};

async function referredBuyer(workspace = {}) {
  const market = await freshMarket();
  const affiliate = await market.workspace({ kind: 'affiliate' });
  const { code } = await ok(affiliate.get('/affiliate/code'));
  const { buyer, campaign } = await market.buyerWithBid({ amountCents: 3519, workspace });
  const { workspaceId, userId: applicantUserId } = buyer;
  const nowMs = market.clock.nowMs();
  await recordReferral(market.db, { code, workspaceId, applicantUserId, nowMs });

  async function commissionsAt(iso) {
    market.clock.set(iso);
    await Promise.all([market.runJobs(), market.runJobs()]);
    return (await ok(affiliate.get('/affiliate/commissions'))).items;
  }
  return { market, affiliate, buyer, campaign, commissionsAt };
}

test("a code on an application makes a referral, but never one's own", async () => {
  const market = await freshMarket();
  const affiliate = await market.workspace({ kind: 'affiliate' });
  const [first, second] = await Promise.all([1, 2].map(() => ok(affiliate.get('/affiliate/code'))));
  expect(first).toEqual({ code: second.code, rate: '5.00' });
  const apply = (person, referralCode) =>
    person.post('/applications', { ...APPLICATION, referralCode });

  const applicant = await market.user();
  expect((await apply(affiliate, first.code)).body.fields.referralCode).toContain('your own');
  expect((await apply(applicant, 'NOSUCH')).body.fields.referralCode).toContain('No affiliate');
  await ok(apply(applicant, first.code.toLowerCase().replace(/^..../, ' $& ')));

  expect((await ok(affiliate.get('/affiliate/referrals'))).items).toMatchObject([
    { affiliateUserId: affiliate.userId, workspaceName: 'Harbor Roofing' },
  ]);
});

test('a month closed twice at once gives one commission, once its calls are past disputing', async () => {
  const { market, campaign, commissionsAt } = await referredBuyer({ timeZone: 'America/Chicago' });
  await market.call(campaign);
  await market.call(campaign);

  expect(await commissionsAt('2027-04-08T04:59:59Z')).toEqual([]);
  const commissions = await commissionsAt('2027-04-08T05:00:01Z');
  expect(commissions).toMatchObject([
    { period: '2027-03', base: '70.38', amount: '3.51', status: 'pending' },
  ]);
  expect(await commissionsAt('2027-06-01T00:00:00Z')).toEqual(commissions);
});

test('after downtime, every missed month gets its commission', async () => {
  const { market, campaign, commissionsAt } = await referredBuyer();
  await market.call(campaign);
  market.clock.set('2027-04-20T12:00:00Z');
  await market.call(campaign);

  const commissions = await commissionsAt('2027-08-15T09:30:00Z');
  expect(commissions.map(({ period }) => period)).toEqual(['2027-04', '2027-03']);
});

test("an open dispute holds its month back, and its credit comes off that month's base", async () => {
  const { market, buyer, campaign, commissionsAt } = await referredBuyer();
  market.clock.set('2027-03-31T12:00:00Z');
  await market.call(campaign);
  await market.call(campaign);
  market.clock.set('2027-04-02T12:00:00Z');
  const [call] = (await ok(buyer.get('/calls'))).items;
  const dispute = await ok(
    buyer.post(`/calls/${call.id}/dispute`, { reason: 'spam', note: 'Bot' }),
  );
  await market.call(campaign);

  expect(await commissionsAt('2027-04-20T00:00:00Z')).toEqual([]);
  await ok(market.admin.post(`/admin/disputes/${dispute.id}/decision`, { decision: 'accepted' }));
  expect(await commissionsAt('2027-05-20T00:00:00Z')).toMatchObject([
    { period: '2027-04', base: '35.19' },
    { period: '2027-03', base: '35.19' },
  ]);
});

test('an admin sets the rate, approves the commission and records one payout', async () => {
  const { market, affiliate, campaign, commissionsAt } = await referredBuyer();
  const { admin } = market;
  const path = `/admin/affiliates/${affiliate.workspaceId}`;
  expect((await admin.patch(path, { rate: '100.01' })).body.fields).toHaveProperty('rate');
  await ok(admin.patch(path, { rate: '7,5 %' }));
  await market.call(campaign);
  const [commission] = await commissionsAt('2027-04-20T00:00:00Z');
  const pay = () => admin.post(`${path}/payouts`, { amount: '2.63' });
  const approve = () => ok(admin.post(`/admin/commissions/${commission.id}/approve`));

  expect((await pay()).status).toBe(422);
  await approve();
  const payments = await Promise.all([pay(), pay()]);
  expect(payments.map(({ status }) => status).sort()).toEqual([200, 422]);
  expect(await approve()).toMatchObject({ status: 'paid' });

  expect((await ok(affiliate.get('/affiliate/payouts'))).items).toMatchObject([{ amount: '2.63' }]);
  expect(await ok(affiliate.get('/affiliate/earnings'))).toEqual({
    pending: '0.00',
    approved: '0.00',
    paid: '2.63',
  });
  expect(await market.db.selectFrom('activities').select('id').execute()).toHaveLength(3);

  const rival = await market.workspace({ kind: 'affiliate' });
  for (const list of ['referrals', 'commissions', 'payouts']) {
    expect((await ok(rival.get(`/affiliate/${list}`))).items).toEqual([]);
  }
});
