import { afterAll, beforeAll, expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { openMarket } from '../../testing/market';

let market;
beforeAll(async () => void (market = await openMarket()));
afterAll(() => market.close());

async function apply(fields = {}) {
  const owner = await market.user();
  const application = await ok(
    owner.post('/applications', {
      legalName: 'Harbor Roofing',
      country: 'US',
      website: 'harbor.example.com',
      expectedDailyCalls: 40,
      verticals: ['Roofing'],
      ...fields,
    }),
  );
  const decide = (body) =>
    market.admin.post(`/admin/applications/${application.id}/decision`, body);
  const status = async () => (await ok(owner.get('/workspace'))).status;
  return { owner, application, decide, status };
}

const activitiesOf = ({ workspaceId }) =>
  market.db.selectFrom('activities').selectAll().where('workspaceId', '=', workspaceId).execute();

test('the queue shows buyers and publishers until they are decided', async () => {
  const buyer = await apply();
  const publisher = await apply({ kind: 'publisher' });
  const waiting = async () =>
    (await ok(market.admin.get('/admin/applications?decision=pending'))).items;
  expect(await waiting()).toMatchObject([
    { id: publisher.application.id, kind: 'publisher', ownerEmail: publisher.owner.email },
    { id: buyer.application.id, kind: 'buyer', country: 'US' },
  ]);

  await ok(buyer.decide({ decision: 'approved' }));
  expect(await waiting()).toMatchObject([{ id: publisher.application.id }]);
  expect(await ok(market.admin.get('/admin/queues'))).toMatchObject({ applications: 1 });
});

test('approval opens the workspace and is recorded once, however often it is sent', async () => {
  const { application, decide, status } = await apply();
  await Promise.all([ok(decide({ decision: 'approved' })), ok(decide({ decision: 'approved' }))]);
  expect(await status()).toBe('approved');
  expect(await activitiesOf(application)).toMatchObject([
    { summary: 'Approved the application', actorUserId: market.admin.userId },
  ]);
});

test('a rejection needs a reason, which the applicant sees', async () => {
  const { owner, decide, status } = await apply();
  expect(await decide({ decision: 'rejected', reason: '  ' })).toMatchObject({
    status: 422,
    body: { fields: { reason: 'Give the applicant a reason.' } },
  });
  expect(await status()).toBe('pending_review');

  await ok(decide({ decision: 'rejected', reason: 'No licence' }));
  expect(await status()).toBe('rejected');
  expect((await ok(owner.get('/applications'))).items).toMatchObject([{ reason: 'No licence' }]);
});

test('approval after a request for information drops the question', async () => {
  const { decide, status } = await apply();
  await ok(decide({ decision: 'info_requested', reason: 'Which states?' }));
  expect(await status()).toBe('info_requested');
  expect(await ok(decide({ decision: 'approved' }))).toMatchObject({ reason: null });
});

test('a decision neither undoes an approval nor lifts a suspension', async () => {
  const approved = await apply();
  await ok(approved.decide({ decision: 'approved' }));
  const late = await approved.decide({ decision: 'rejected', reason: 'Changed my mind' });
  expect(late.body.code).toBe('already_approved');

  const { application, decide, status } = await apply();
  await market.db
    .updateTable('workspaces')
    .set({ status: 'suspended' })
    .where('id', '=', application.workspaceId)
    .execute();
  expect((await decide({ decision: 'approved' })).body.code).toBe('suspended');
  expect(await status()).toBe('suspended');
});
