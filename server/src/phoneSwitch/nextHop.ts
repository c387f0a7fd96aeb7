import { lookup, Resolver } from 'node:dns/promises';
import { BlockList, isIPv4 } from 'node:net';
import { isPrivateAddress } from '../platform/privateAddress';
import { SIP_PORT, type Address, type SwitchSettings } from './switchSettings';

export interface Hop {
  /** The request URI. */
  uri: string;
  /** The checked address to send it to, so that Kamailio never resolves a buyer's host itself. */
  via: string;
}

type HopSettings = Pick<SwitchSettings, 'listen' | 'trunks' | 'outbound' | 'allowPrivateTargets'>;

const SIP_URI = /^sip:(?:[^\s@]+@)?([a-z\d.-]+)(?::(\d+))?(;[^\s?]*)?$/i;
const resolver = new Resolver({ timeout: 1000, tries: 1 });

async function addressesOf(host: string): Promise<string[]> {
  return (await lookup(host, { family: 4, all: true })).map(({ address }) => address);
}

/** Without a port, a domain may name its SIP server in an SRV record. */
async function serverOf(host: string, transport: string): Promise<Address> {
  const isDomain = !isIPv4(host) && host.includes('.');
  const records = isDomain
    ? await resolver.resolveSrv(`_sip._${transport}.${host}`).catch(() => [])
    : [];
  const [best] = records.sort((a, b) => a.priority - b.priority);
  return { host: best?.name ?? host, port: best?.port ?? SIP_PORT };
}

/** A buyer who could reach the switch or a carrier could dial anywhere on the operator's bill. */
async function isOperators({ host, port }: Address, settings: HopSettings): Promise<boolean> {
  const { listen, outbound, trunks } = settings;
  const carriers = outbound ? await addressesOf(outbound.host) : [];
  // Kamailio and a local carrier also answer on the unspecified address.
  const isThisMachine = host.startsWith('127.') || host.startsWith('0.') || host === listen.host;
  if (isThisMachine) return port === listen.port || port === outbound?.port;

  const trunkRanges = new BlockList();
  for (const [network = '', prefix] of trunks.map((range) => range.split('/'))) {
    trunkRanges.addSubnet(network, Number(prefix));
  }
  return carriers.includes(host) || trunkRanges.check(host);
}

/** Throws, with the reason, for a target that must not or cannot be dialled. */
export async function findHop(target: string, settings: HopSettings): Promise<Hop> {
  const { outbound } = settings;
  if (target.startsWith('+')) {
    if (!outbound) throw new Error('a number target needs SIP_OUTBOUND');
    const trunk = `${outbound.host}:${outbound.port}`;
    return { uri: `sip:${target}@${trunk}`, via: `sip:${trunk}` };
  }

  const [, name, port, parameters = ''] = SIP_URI.exec(target) ?? [];
  const transport = /;transport=(\w+)/i.exec(parameters)?.[1]?.toLowerCase() ?? 'udp';
  if (!name || !['udp', 'tcp'].includes(transport)) {
    throw new Error('only sip: over UDP or TCP and IPv4 can be dialled');
  }
  const server = port ? { host: name, port: Number(port) } : await serverOf(name, transport);
  const [host = ''] = await addressesOf(server.host);
  if (!settings.allowPrivateTargets && isPrivateAddress(host)) {
    throw new Error(`${name} is a private address`);
  }
  if (await isOperators({ host, port: server.port }, settings)) {
    throw new Error(`${name} is this switch or one of its trunks`);
  }
  return { uri: target, via: `sip:${host}:${server.port};transport=${transport}` };
}
