import { expect, test } from 'vitest';
import { readSettings } from './settings';

test('with nothing set, it listens on loopback and trusts no proxy', () => {
  expect(readSettings({ PORT: '', DATABASE_URL: ' ' })).toMatchObject({
    port: 4000,
    host: '127.0.0.1',
    databaseUrl: undefined,
    rateLimitPerMin: 1200,
    allowPrivateSipTargets: false,
    trustProxy: false,
    currency: 'USD',
    defaultCountry: 'US',
  });
});

test('takes values as people type them', () => {
  const settings = readSettings({
    PORT: ' 8080 ',
    CURRENCY: 'eur',
    DEFAULT_COUNTRY: 'de',
    ALLOW_PRIVATE_SIP_TARGETS: 'YES',
    PUBLIC_URL: 'https://Calls.Example.com/',
    TRUST_PROXY: '10.0.0.0/8, ::1',
    MAIL_FROM: 'Calls <calls@example.com>',
  });
  expect(settings).toMatchObject({
    port: 8080,
    currency: 'EUR',
    defaultCountry: 'DE',
    allowPrivateSipTargets: true,
    publicUrl: 'https://calls.example.com',
    trustProxy: '10.0.0.0/8, ::1',
  });
});

test.each([
  ['PORT', { PORT: 'eighty' }],
  ['PORT', { PORT: '70000' }],
  ['HOST', { HOST: 'http://localhost' }],
  ['DATABASE_URL', { DATABASE_URL: 'mysql://db/calls', SECRET_KEY: 'k'.repeat(32) }],
  ['SECRET_KEY', { DATABASE_URL: 'postgres://db/calls' }],
  ['SECRET_KEY', { SECRET_KEY: 'short' }],
  ['SETUP_CODE', { SETUP_CODE: 'short' }],
  ['RATE_LIMIT_PER_MIN', { RATE_LIMIT_PER_MIN: '0' }],
  ['ALLOW_PRIVATE_SIP_TARGETS', { ALLOW_PRIVATE_SIP_TARGETS: 'maybe' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'calls.example.com' }],
  ['PUBLIC_URL', { PUBLIC_URL: 'https://example.com/calls' }],
  ['PUBLIC_URL', { SMTP_URL: 'smtp://mail.example.com' }],
  ['TRUST_PROXY', { TRUST_PROXY: 'nginx' }],
  ['MAIL_FROM', { MAIL_FROM: 'calls' }],
  ['CURRENCY', { CURRENCY: 'JPY' }],
  ['CURRENCY', { CURRENCY: 'dollars' }],
  ['DEFAULT_COUNTRY', { DEFAULT_COUNTRY: 'USA' }],
])('names %s when given %o', (name, env) => {
  expect(() => readSettings(env)).toThrow(new RegExp(`^${name} (must|is required)`));
});
