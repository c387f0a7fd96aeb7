import { callSchema, type Call } from '@ppc/core/contract/calls';
import { act } from '@testing-library/react-native';

const listeners = new Set<(call: unknown) => void>();

/**
 * Stands in for socket.io-client.
 * @public Only the mock in setup.ts loads it.
 */
export function io(): object {
  let listener: (call: unknown) => void;
  return {
    active: true,
    on: (_event: 'call:update', heard: typeof listener) => listeners.add((listener = heard)),
    disconnect: () => listeners.delete(listener),
  };
}

export const openSockets = (): number => listeners.size;

export function emitCall(call: Call): Promise<void> {
  return act(async () => listeners.forEach((listener) => listener(callSchema.encode(call))));
}
