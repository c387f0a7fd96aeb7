import { isIPv4, isIPv6 } from 'node:net';
import { isPrivateAddress } from '../../platform/privateAddress';

// The switch writes a target into SIP messages, so only what is known to be harmless gets in:
// no password, headers, escapes or `maddr`, which would send the call to another host.
const PLAIN_URI =
  /^(sips?):([\w.+~*-]+@)?([a-z\d.-]+|\[[a-f\d:.]+\])(?::(\d{1,5}))?((?:;transport=(?:udp|tcp|tls)|;user=phone){0,2})$/i;

// Resolvers read `127.1`, `2130706433` and `0x7f.1` as addresses; a real name ends in a word.
const HOST_NAME = /^(?:[a-z\d](?:[a-z\d-]{0,61}[a-z\d])?\.)*[a-z](?:[a-z\d-]{0,61}[a-z\d])?$/;
const LOCAL_NAME = /^[^.]+$|\.(?:localhost|local|localdomain|internal|lan|home\.arpa)$/;

function reachOf(host: string): 'public' | 'private' | null {
  const bracketed = host.startsWith('[') ? host.slice(1, -1) : '';
  if (isIPv4(host) || isIPv6(bracketed)) {
    return isPrivateAddress(bracketed || host) ? 'private' : 'public';
  }
  if (!HOST_NAME.test(host)) return null;
  return LOCAL_NAME.test(host) ? 'private' : 'public';
}

/** A plain SIP URI in its usual spelling, or null for anything else. */
export function readSipTarget(typed: string): { uri: string; isPrivate: boolean } | null {
  const [, scheme = '', user = '', typedHost = '', port, options = ''] =
    PLAIN_URI.exec(typed) ?? [];
  const host = typedHost.toLowerCase().replace(/\.$/, '');
  const reach = reachOf(host);
  if (!reach || Number(port) < 1 || Number(port) > 65_535) return null;
  const address = port ? `${host}:${Number(port)}` : host;
  return {
    uri: `${scheme.toLowerCase()}:${user}${address}${options.toLowerCase()}`,
    isPrivate: reach === 'private',
  };
}
