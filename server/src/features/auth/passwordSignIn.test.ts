import { expect, test } from 'vitest';
import { ok } from '../../testing/client';
import { DAY_MS, MINUTE_MS } from '../../testing/clock';
import { isSignedIn, logIn, newAddress, PASSWORD, signUp } from '../../testing/logins';
import { freshMarket } from '../../testing/market';
import { sharedMarket } from '../../testing/sharedMarket';

const { market } = sharedMarket({ env: { TRUST_PROXY: 'true' } });
const from = (host) => ({ 'x-forwarded-for': `192.0.2.${host}` });
const statusesOf = async (count, attempt) =>
  (await Promise.all(Array.from({ length: count }, (_, index) => attempt(index)))).map(
    ({ status }) => status,
  );

test('an address ignores case and outer spaces, and has one login', async () => {
  await signUp(market, ' Ada@Example.COM ');
  expect((await ok(logIn(market, { email: 'ADA@example.com ' }))).user.email).toBe(
    'ada@example.com',
  );
  const again = await market.anonymous.post('/auth/signup', {
    email: 'ada@example.com',
    password: PASSWORD,
    name: 'A',
  });
  expect(again).toMatchObject({ status: 422, body: { fields: { email: expect.any(String) } } });
});

test('a wrong password and an unknown address get the same reply', async () => {
  const wrong = await logIn(market, await signUp(market), 'not the password');
  const unknown = await logIn(market, { email: newAddress() });
  expect(wrong.status).toBe(422);
  expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
});

test('neither passwords nor tokens are stored', async () => {
  const { token } = await signUp(market);
  const rows = await Promise.all(
    ['users', 'sessions'].map((table) => market.db.selectFrom(table).selectAll().execute()),
  );
  expect(JSON.stringify(rows)).not.toContain(token);
  expect(JSON.stringify(rows)).not.toContain(PASSWORD);
});

test('a token dies on sign-out, and after 30 days', async () => {
  const phone = await signUp(market);
  const laptop = market.as(await ok(logIn(market, phone)));
  await ok(phone.post('/auth/logout'));
  expect(await isSignedIn(phone)).toBe(false);
  market.clock.advance(30 * DAY_MS - 1);
  expect(await isSignedIn(laptop)).toBe(true);
  market.clock.advance(1);
  expect(await isSignedIn(laptop)).toBe(false);
});

test('a new password takes the old one, and signs out every other device', async () => {
  const phone = await signUp(market);
  const laptop = market.as(await ok(logIn(market, phone)));
  const password = 'caf\u00e9 au lait';
  expect((await phone.post('/auth/password', { password })).body.fields).toHaveProperty(
    'currentPassword',
  );
  await ok(phone.post('/auth/password', { currentPassword: PASSWORD, password }));

  expect([await isSignedIn(phone), await isSignedIn(laptop)]).toEqual([true, false]);
  expect((await logIn(market, phone)).status).toBe(422);
  expect((await logIn(market, phone, 'cafe\u0301 au lait')).status).toBe(200);
});

test('ten failures lock an address for 15 minutes, from any source, known or not', async () => {
  const person = await signUp(market);
  for (const who of [person, { email: newAddress() }]) {
    const statuses = await statusesOf(14, (index) =>
      logIn(market, who, 'a wrong guess', from(index)),
    );
    expect(statuses.sort()).toEqual([...Array(10).fill(422), ...Array(4).fill(429)]);
  }
  expect((await logIn(market, person)).status).toBe(429);
  market.clock.advance(15 * MINUTE_MS);
  expect((await logIn(market, person)).status).toBe(200);
});

test('fifty failures lock a source, and a success in between buys no more', async () => {
  const person = await signUp(market);
  const fail = () => logIn(market, { email: newAddress() }, PASSWORD, from(200));
  await statusesOf(49, fail);
  await ok(logIn(market, person, PASSWORD, from(200)));
  expect([(await fail()).status, (await fail()).status]).toEqual([422, 429]);
  await ok(logIn(market, person, PASSWORD, from(201)));
});

test('one source creates 60 logins a minute at most', async () => {
  const { anonymous } = await freshMarket({ env: { RATE_LIMIT_PER_MIN: '1200' } });
  const statuses = await statusesOf(61, () =>
    anonymous.post('/auth/signup', { email: newAddress(), password: PASSWORD, name: 'A' }),
  );
  expect(statuses.filter((status) => status !== 200)).toEqual([429]);
});

test('a name can be changed', async () => {
  const person = await signUp(market);
  await ok(person.patch('/auth/me', { name: ' Łucja Señor ' }));
  expect((await ok(person.get('/auth/me'))).user.name).toBe('Łucja Señor');
});
