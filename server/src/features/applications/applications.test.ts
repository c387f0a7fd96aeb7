import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket();
const FORM = {
  legalName: 'Acme Ltd',
  country: 'US',
  website: 'https://acme.example',
  expectedDailyCalls: 40,
  verticals: ['Insurance'],
};

async function apply(changes = {}) {
  const owner = await market.user();
  return { owner, application: await ok(owner.post('/applications', { ...FORM, ...changes })) };
}

test('applying makes a pending workspace with every service, owned by the applicant', async () => {
  const { owner, application } = await apply();
  expect(application).toMatchObject({ decision: 'pending', reason: null, termsVersion: 1 });
  const [membership] = (await ok(owner.get('/memberships'))).items;
  expect(membership).toMatchObject({
    role: 'owner',
    status: 'active',
    workspaceId: application.workspaceId,
  });
  expect(membership.workspace).toMatchObject({
    kind: 'buyer',
    status: 'pending_review',
    timeZone: 'UTC',
    currency: 'USD',
  });
  expect(membership.workspace.enabledServices).toHaveLength(8);
  expect((await owner.patch('/workspace', { receivingEnabled: false })).status).toBe(403);
});

test('a publisher gets only Team and Support, and an agency what a buyer gets', async () => {
  const servicesOf = async (kind) =>
    (await ok((await apply({ kind })).owner.get('/workspace'))).enabledServices;
  expect(await servicesOf('publisher')).toEqual(['team', 'support']);
  expect(await servicesOf('agency')).toEqual(await servicesOf('buyer'));
});

test('input as people type it gives the same application', async () => {
  const { owner, application } = await apply({
    legalName: ' Acme Ltd ',
    country: ' us',
    website: ' Acme.Example/ ',
    timeZone: 'america/chicago',
    referralCode: ' ',
  });
  expect(application).toMatchObject({ legalName: FORM.legalName, website: FORM.website });
  expect(await ok(owner.get('/workspace'))).toMatchObject({
    country: 'US',
    timeZone: 'America/Chicago',
  });
});

test.each([
  ['country', 'UK'],
  ['website', 'javascript://acme.example/%0Aalert(1)'],
  ['website', 'ada@acme.example'],
  ['website', 'acme'],
  ['timeZone', 'Mars/Olympus'],
  ['timeZone', '+05:00'],
  ['verticals', []],
  ['kind', 'platform'],
  ['referralCode', 'NOBODY'],
])('a %s of %j is refused beside its field, and nothing is kept', async (field, value) => {
  const owner = await market.user();
  const { status, body } = await owner.post('/applications', { ...FORM, [field]: value });
  expect([status, Object.keys(body.fields)]).toEqual([422, [field]]);
  expect((await ok(owner.get('/memberships'))).items).toEqual([]);
});

test('only a request for information lets the owner edit and resubmit', async () => {
  const { owner, application } = await apply();
  const path = `/applications/${application.id}`;
  const decide = (decision) =>
    ok(market.admin.post(`/admin${path}/decision`, { decision, reason: 'Your licence?' }));
  expect((await owner.patch(path, { legalName: 'Other' })).status).toBe(422);

  await decide('info_requested');
  expect((await ok(owner.get('/applications'))).items).toMatchObject([{ reason: 'Your licence?' }]);
  expect((await (await market.workspace()).patch(path, {})).status).toBe(404);
  const resubmitted = await ok(owner.patch(path, { legalName: 'Acme Licensed Ltd' }));
  expect(resubmitted).toMatchObject({
    id: application.id,
    decision: 'pending',
    website: FORM.website,
  });
  expect(await ok(owner.get('/workspace'))).toMatchObject({
    name: 'Acme Licensed Ltd',
    status: 'pending_review',
  });

  await decide('rejected');
  expect((await owner.patch(path, {})).status).toBe(422);
});
