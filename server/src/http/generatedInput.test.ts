import { contract } from '@ppc/core/contract/index';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { auditBooks } from '../ledger/audit';
import { openBusyMarket } from '../testing/busyMarket';

const REQUESTS_PER_ENDPOINT = 40;
const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

// As JSON text, so that it can hold what JSON.stringify would never write.
const HOSTILE = [
  ...[
    'null',
    'true',
    '[]',
    '{}',
    '[null]',
    '0',
    '-1',
    '0.5',
    '1e999',
    '-1e999',
    '2147483648',
    '9007199254740993',
  ],
  ...[
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '%',
    '\\',
    "'; --",
    '__proto__',
    'constructor',
    '9'.repeat(30),
    'x'.repeat(6000),
    `9${UNKNOWN_ID}`,
    `${'9'.repeat(15)}_${UNKNOWN_ID}`,
    '0000-00-00',
    '2027-02-30',
    '9999-12-31',
    '0001-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
  ].map((text) => JSON.stringify(text)),
  '{"__proto__":{"admin":true}}',
  '["\\u0000"]',
  `${'['.repeat(20_000)}${']'.repeat(20_000)}`,
];

// What each text field would usually hold, so that a request gets past validation.
const USUAL_TEXT = [
  [/email/i, ['pat@example.com']],
  [/password/i, ['correct horse battery staple']],
  [/^(amount|price|minBid|payout|rate)$/, ['20.00', '60', '1000.00']],
  [/^(from|to)$/, ['2027-03-16', '1970-01-01', '2999-12-31', '+18005550100']],
  [/^(target|trackingNumber|search|caller)$/, ['(212) 555-0142', 'sip:desk@example.com']],
  [/^(country|geo|region)$/, ['US', 'US-TX']],
  [/^(start|end)$/, ['09:00']],
  [/timeZone/, ['Asia/Kathmandu']],
  [/website/, ['example.com']],
  [/color/, ['#0F766E']],
  [/code/, ['123456']],
  [/./, ['Text']],
];

let market;
beforeAll(async () => void (market = await openBusyMarket()));
afterAll(() => market.close());

const asJson = (arbitrary) => arbitrary.map((value) => JSON.stringify(value));
const objectText = (fields) =>
  `{${Object.entries(fields).map(([key, text]) => `"${key}":${text}`)}}`;

function usual(schema, name) {
  const [option] = schema.anyOf ?? schema.oneOf ?? [];
  if (option) return usual(option, name);
  if (schema.enum) return asJson(fc.constantFrom(...schema.enum));
  if (schema.format === 'uuid' || /campaignId/.test(name)) {
    const id = market.ids[`${name.replace(/Ids?$/, '')}s`] ?? market.ids.workspaces;
    return asJson(fc.constantFrom(id, id, UNKNOWN_ID));
  }
  if (name === 'events') return fc.array(events(), { maxLength: 3 }).map((list) => `[${list}]`);
  if (schema.type === 'array')
    return fc
      .array(usual(schema.items, name), { minLength: 1, maxLength: 2 })
      .map((list) => `[${list}]`);
  if (schema.type === 'object') return fields(schema).map(objectText);
  if (schema.type === 'boolean') return asJson(fc.boolean());
  if (schema.type !== 'string')
    return asJson(fc.constantFrom(schema.minimum ?? 1, 100, schema.maximum ?? 120));
  return asJson(fc.constantFrom(...USUAL_TEXT.find(([pattern]) => pattern.test(name))[1]));
}

/** Usual values, with one in six replaced by a hostile one. */
function fields({ properties = {}, required = [] }) {
  const mixed = Object.entries(properties).map(([name, schema]) => [
    name,
    fc.oneof(
      { weight: 5, arbitrary: usual(schema, name) },
      { weight: 1, arbitrary: fc.constantFrom(...HOSTILE) },
    ),
  ]);
  return fc.record(Object.fromEntries(mixed), { requiredKeys: required });
}

function events() {
  const properties = {
    type: { enum: ['answered', 'ended'] },
    callId: { enum: ['Text', market.switchCallId] },
    attempt: { type: 'integer' },
    at: { enum: ['2027-03-16T15:00:00Z'] },
    talkMs: { type: 'integer', maximum: 2 ** 31 - 1 },
  };
  return fields({ properties, required: ['type', 'callId', 'talkMs'] }).map(objectText);
}

const fieldsOf = (schema) =>
  fields(schema ? z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' }) : {});
const asParameter = (json) => (json.startsWith('"') ? JSON.parse(json) : json.slice(0, 100));

function requestsTo({ path, params, query, body }) {
  const hostile = fc.constantFrom(...HOSTILE);
  const mostly = (usually, otherwise) =>
    fc.oneof({ weight: 7, arbitrary: usually }, { weight: 1, arbitrary: otherwise });
  const oddPath = hostile.map((json) =>
    path.replace(/:\w+/g, () => encodeURIComponent(asParameter(json).toWellFormed()) || '%ff'),
  );
  return fc.record({
    path: params
      ? mostly(fc.constant(market.pathTo(path, UNKNOWN_ID)), oddPath)
      : fc.constant(path),
    query: fieldsOf(query).map(
      (given) =>
        new URLSearchParams(Object.entries(given).map(([key, json]) => [key, asParameter(json)])),
    ),
    body: mostly(
      fieldsOf(body).map(objectText),
      fc.oneof(hostile, fc.constant(`"${'x'.repeat(1_100_000)}"`)),
    ),
  });
}

async function callerOf({ path, access }) {
  if (access === 'signedIn') return market.user();
  const area = {
    admin: market.admin,
    switch: market.phoneSwitch,
    partner: market.partner,
    affiliate: market.affiliate,
  };
  return area[path.split('/')[1]] ?? market.buyer;
}

// Reading first and deleting last leaves the most rows for the others to find.
const ORDER = ['GET', 'PUT', 'POST', 'PATCH', 'DELETE'];
const endpoints = Object.entries(contract).sort(
  ([, a], [, b]) => ORDER.indexOf(a.method) - ORDER.indexOf(b.method),
);

test.each(endpoints)('%s never answers 500', async (_, endpoint) => {
  const { method, access } = endpoint;
  const caller = await callerOf(endpoint);
  const faults = [];
  for (const { path, query, body } of fc.sample(requestsTo(endpoint), {
    seed: 8,
    numRuns: REQUESTS_PER_ENDPOINT,
  })) {
    const url =
      access === 'signedUrl'
        ? market.ctx.signedUrls.create('', path, Object.fromEntries(query))
        : `${path}?${query}`;
    const payload = method === 'GET' ? undefined : body;
    const { status } = await caller.request(method, url, payload, {
      'content-type': 'application/json',
    });
    if (status >= 500) faults.push(`${status} ${url.slice(0, 300)} ${payload?.slice(0, 300)}`);
  }
  expect(faults).toEqual([]);
});

test('the books are whole afterwards', async () => {
  expect(await auditBooks(market.db)).toEqual([]);
});
