import { expect, vi } from 'vitest';

export const eventually = (check) => vi.waitFor(check, { timeout: 30_000, interval: 100 });

/** The buyer's calls, oldest first, with the wallet that they must leave from 1000.00. */
export function expectCalls({ buyer }, expected) {
  return eventually(async () => {
    const calls = (await buyer.call('listCalls')).items.reverse();
    expect(calls).toMatchObject(expected);
    const spent = expected.reduce((sum, { charge = 0 }) => sum + charge, 0);
    expect(await buyer.call('getWallet')).toMatchObject({ balance: 100_000 - spent, held: 0 });
    return calls;
  });
}

export const CHARGED = { state: 'completed', qualified: true, charge: 3500 };
export const MISSED = { state: 'missed', charge: 0 };
