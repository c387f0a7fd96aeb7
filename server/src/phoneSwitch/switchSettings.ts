import { isIPv4 } from 'node:net';
import { join, resolve } from 'node:path';
import { z } from 'zod';
import { readVariables, sharedVariables, urlOf } from '../settings';

export interface Address {
  host: string;
  port: number;
}

export interface SwitchSettings {
  apiUrl: string;
  switchKey: string;
  listen: Address;
  /** IPv4 ranges, each with its prefix length. */
  trunks: string[];
  outbound: Address | undefined;
  allowPrivateTargets: boolean;
  dir: string;
}

export const SIP_PORT = 5060;

const address = z
  .string()
  .regex(/^[a-z\d.-]+(:\d{1,5})?$/i, 'must be a host and port, like 203.0.113.5:5060')
  .transform((text): Address => {
    const [host = '', port = SIP_PORT] = text.split(':');
    return { host, port: Number(port) };
  })
  .refine(({ port }) => port >= 1 && port <= 65_535, 'must have a port from 1 to 65535');

const isRange = (range: string): boolean => isIPv4(range.replace(/\/([12]?\d|3[0-2])$/, ''));

const variables = z.object({
  ...sharedVariables,
  API_URL: urlOf(/^https?:\/\//i, 'http://127.0.0.1:4000').default('http://127.0.0.1:4000'),
  SWITCH_KEY: z.string('is required: an admin creates one under Campaigns & offers'),
  SIP_LISTEN: address
    .refine(
      ({ host }) => isIPv4(host) && host !== '0.0.0.0',
      'must be one IPv4 address of this machine',
    )
    .default({ host: '127.0.0.1', port: SIP_PORT }),
  SIP_TRUNKS: z
    .string('is required: the addresses that may send calls, separated by commas')
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .refine(
      (ranges) => ranges.length > 0 && ranges.every(isRange),
      'must list IPv4 addresses or ranges, like 203.0.113.5,198.51.100.0/24',
    ),
  SIP_OUTBOUND: address.optional(),
});

export function readSwitchSettings(env: NodeJS.ProcessEnv): SwitchSettings {
  const values = readVariables(variables, env);
  return {
    apiUrl: values.API_URL.replace(/\/+$/, ''),
    switchKey: values.SWITCH_KEY,
    listen: values.SIP_LISTEN,
    trunks: values.SIP_TRUNKS.map((range) => (range.includes('/') ? range : `${range}/32`)),
    outbound: values.SIP_OUTBOUND,
    allowPrivateTargets: values.ALLOW_PRIVATE_SIP_TARGETS,
    dir: join(resolve(values.DATA_DIR), 'switch'),
  };
}
