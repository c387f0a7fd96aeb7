import { isIP } from 'node:net';
import { resolve } from 'node:path';
import { isSupportedCountry, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';
import { OperatorError } from './operatorError';

export interface Settings {
  port: number;
  host: string;
  dataDir: string;
  databaseUrl: string | undefined;
  secretKey: string | undefined;
  setupCode: string | undefined;
  rateLimitPerMin: number;
  allowPrivateSipTargets: boolean;
  /** An origin, with no slash at the end. */
  publicUrl: string | undefined;
  /** All proxies, none, or their addresses. */
  trustProxy: boolean | string;
  smtpUrl: string | undefined;
  mailFrom: string | undefined;
  currency: string;
  defaultCountry: CountryCode;
}

const wholeNumber = (min: number, max: number) => {
  const error = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number({ error }).int({ error }).min(min, { error }).max(max, { error });
};
const longEnough = (length: number) =>
  z.string().min(length, `must have ${length} characters or more`);
export const urlOf = (protocol: RegExp, example: string): z.ZodString =>
  z.string().refine((text) => protocol.test(text) && URL.canParse(text), {
    error: `must be a URL like ${example}`,
    abort: true,
  });
const flag = z.stringbool({ error: 'must be true or false' });

const isAddressList = (text: string): boolean =>
  text.split(',').every((range) => isIP(range.trim().replace(/\/\d{1,3}$/, '')));

const hasTwoDecimals = (currency: string): boolean =>
  Intl.supportedValuesOf('currency').includes(currency) &&
  new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
    .maximumFractionDigits === 2;

/** The server and the phone switch both read these. */
export const sharedVariables = {
  DATA_DIR: z.string().default('data'),
  ALLOW_PRIVATE_SIP_TARGETS: flag.default(false),
};

const variables = z
  .object({
    PORT: wholeNumber(0, 65_535).default(4000),
    HOST: z
      .string()
      .refine((host) => isIP(host) || z.regexes.hostname.test(host), 'must be an address or a name')
      .default('127.0.0.1'),
    ...sharedVariables,
    DATABASE_URL: urlOf(/^postgres(ql)?:\/\//, 'postgres://user:password@host/name').optional(),
    SECRET_KEY: longEnough(32).optional(),
    SETUP_CODE: longEnough(16).optional(),
    RATE_LIMIT_PER_MIN: wholeNumber(1, 1_000_000_000).default(1200),
    PUBLIC_URL: urlOf(/^https?:\/\//i, 'https://calls.example.com')
      .transform((text) => new URL(text))
      .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or login')
      .transform((url) => url.origin)
      .optional(),
    TRUST_PROXY: z
      .string()
      .transform((text) => flag.safeParse(text).data ?? text)
      .refine(
        (trust) => typeof trust === 'boolean' || isAddressList(trust),
        "must be true, false or the proxies' addresses, separated by commas",
      )
      .default(false),
    SMTP_URL: urlOf(/^smtps?:\/\//, 'smtps://user:password@mail.example.com').optional(),
    MAIL_FROM: z
      .string()
      .regex(/^[^\r\n@]+@[^\s@]+$/, 'must be an email address')
      .optional(),
    CURRENCY: z
      .string()
      .toUpperCase()
      .refine(hasTwoDecimals, 'must be the code of a currency with two decimals, like USD')
      .default('USD'),
    DEFAULT_COUNTRY: z
      .string()
      .toUpperCase()
      .refine(isSupportedCountry, 'must be a two-letter country code, like US')
      .default('US'),
  })
  .refine((env) => !env.DATABASE_URL || env.SECRET_KEY, {
    path: ['SECRET_KEY'],
    error: 'is required with DATABASE_URL (32 characters or more)',
  })
  .refine((env) => !env.SMTP_URL || env.PUBLIC_URL, {
    path: ['PUBLIC_URL'],
    error: 'is required with SMTP_URL, for the links in mail',
  });

/** Reads environment variables by a schema. A blank one counts as unset. */
export function readVariables<Values>(schema: z.ZodType<Values>, env: NodeJS.ProcessEnv): Values {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  const problems = error.issues.map(({ path, message }) => `${path.join('.')} ${message}.`);
  throw new OperatorError([...new Set(problems)].join('\n'));
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const values = readVariables(variables, env);
  return {
    port: values.PORT,
    host: values.HOST,
    dataDir: resolve(values.DATA_DIR),
    databaseUrl: values.DATABASE_URL,
    secretKey: values.SECRET_KEY,
    setupCode: values.SETUP_CODE,
    rateLimitPerMin: values.RATE_LIMIT_PER_MIN,
    allowPrivateSipTargets: values.ALLOW_PRIVATE_SIP_TARGETS,
    publicUrl: values.PUBLIC_URL,
    trustProxy: values.TRUST_PROXY,
    smtpUrl: values.SMTP_URL,
    mailFrom: values.MAIL_FROM,
    currency: values.CURRENCY,
    defaultCountry: values.DEFAULT_COUNTRY as CountryCode,
  };
}
