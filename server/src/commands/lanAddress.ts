import { networkInterfaces } from 'node:os';
import { OperatorError } from '../operatorError';

/** Where a phone on the same network finds this machine. */
export function lanAddress(): string {
  const found = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  if (!found) throw new OperatorError('This machine is on no network, so no phone can reach it.');
  return found.address;
}
