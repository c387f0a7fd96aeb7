import { expect, test } from 'vitest';
import { BLOCKERS, findBlocker, type BidTerms, type BidUsage } from './blockers';

test('mending one fault at a time meets every blocker, in order', () => {
  const bid: BidTerms & BidUsage = {
    workspaceApproved: false,
    campaignActive: false,
    paused: true,
    receivingEnabled: false,
    amountCents: 1999,
    minimumCents: 2000,
    bufferSec: 181,
    maxBufferSec: 180,
    dailyCap: 2,
    callsToday: 2,
    inFlightToday: 1,
    lines: ['off'],
    availableCents: 1999,
  };
  const mends: Partial<typeof bid>[] = [
    {},
    { workspaceApproved: true },
    { campaignActive: true },
    { paused: false },
    { receivingEnabled: true },
    { amountCents: 2000 },
    { bufferSec: 180 },
    { callsToday: 1 },
    { inFlightToday: 0 },
    { lines: ['off', 'closed'] },
    { lines: ['off', 'closed', 'lines_busy'] },
    { lines: ['off', 'closed', 'lines_busy', 'receiving'] },
    { availableCents: 2000 },
  ];
  const found = mends.map((mend) => findBlocker(Object.assign(bid, mend), bid));
  expect(found).toEqual([...BLOCKERS, null]);
});
