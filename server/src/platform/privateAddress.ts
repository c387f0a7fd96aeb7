import { BlockList, isIPv4 } from 'node:net';

const privateV4 = new BlockList();
privateV4.addSubnet('0.0.0.0', 8);
privateV4.addSubnet('10.0.0.0', 8);
privateV4.addSubnet('100.64.0.0', 10);
privateV4.addSubnet('127.0.0.0', 8);
privateV4.addSubnet('169.254.0.0', 16);
privateV4.addSubnet('172.16.0.0', 12);
privateV4.addSubnet('192.168.0.0', 16);
privateV4.addSubnet('224.0.0.0', 3);

const globalV6 = new BlockList();
globalV6.addSubnet('2000::', 3, 'ipv6');

/** Loopback, private, link-local or multicast: an IP address that is not on the open internet. */
export function isPrivateAddress(ip: string): boolean {
  return isIPv4(ip) ? privateV4.check(ip) : !globalV6.check(ip, 'ipv6');
}
