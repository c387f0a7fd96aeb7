import { TOTP, URI } from 'otpauth';
import { newId } from '../db/ids';
import { ok } from './client';

export const PASSWORD = 'correct horse battery';

export const newAddress = () => `${newId()}@example.com`;

/** Someone who went through the real sign-up, so their address is not proven. */
export async function signUp(market, email = newAddress()) {
  const body = { email, password: PASSWORD, name: 'Ada Park' };
  const { token, user } = await ok(market.anonymous.post('/auth/signup', body));
  return market.as({ token, email, userId: user.id });
}

export const logIn = (market, { email }, password = PASSWORD, headers = {}) =>
  market.anonymous.post('/auth/login', { email, password }, headers);

export const isSignedIn = async (person) => (await person.get('/auth/me')).status === 200;

/** The codes of an enrolment's authenticator, by the market's clock. */
export const codesOf =
  (market, { otpauthUri }) =>
  () =>
    (URI.parse(otpauthUri) as TOTP).generate({ timestamp: market.clock.nowMs() });

/** Sets up an authenticator, and moves the clock on to its next code. */
export async function enrol(market, person) {
  const code = codesOf(market, await ok(person.post('/auth/mfa/enroll')));
  const { token } = await ok(person.post('/auth/mfa/verify', { code: code() }));
  market.clock.advance(30_000);
  const { email, userId, workspaceId } = person;
  return { ...market.as({ token, email, userId, workspaceId }), code };
}

export const codeOf = (link) => new URL(link, 'http://localhost').searchParams.get('code');
