import { expect, test } from 'vitest';
import { CallTracker } from './callTracker';
import { G711_SAMPLES } from './g711';

const DIAL = {
  action: 'dial',
  target: 'sip:desk@example.com',
  ringSec: 30,
  maxSec: 3600,
  record: false,
};

function trackerOn(route) {
  const events = [];
  const findHop = async (uri) => ({ uri, via: uri });
  return {
    events,
    tracker: new CallTracker({ api: { route }, findHop, emit: (event) => events.push(event) }),
  };
}

test.each([
  ['buyer', 89_999, { talkMs: 89_999, reason: 'buyer' }],
  ['timeout', 200_000, { talkMs: 125_000, reason: 'lost' }],
  ['timeout', 60_000, { talkMs: 1, reason: 'lost' }],
  ['timeout', 3_600_000, { talkMs: 3_600_000, reason: 'max_length' }],
])('an end by %s after %i ms is reported as %o', async (signal, afterMs, expected) => {
  const { tracker, events } = trackerOn(async () => DIAL);
  await tracker.nextDial('a', '', '+18005550100');
  await tracker.signal('a', 'answered', 1000);
  await tracker.signal('a', signal, 1000 + afterMs);
  expect(events).toMatchObject([{ type: 'answered' }, { type: 'ended', attempt: 1, ...expected }]);
});

test('when the answer to a failover is lost, both attempts are ended, the later one first', async () => {
  const { tracker, events } = trackerOn(async ({ attempt }) => {
    if (attempt === 2) throw new Error('timeout');
    return DIAL;
  });
  await tracker.nextDial('a', '', '+18005550100');
  await expect(tracker.nextDial('a', '', '+18005550100')).rejects.toThrow('timeout');
  await tracker.signal('a', 'cancelled', 1000);
  expect(events.map(({ attempt }) => attempt)).toEqual([2, 1]);
});

test('both G.711 laws expand to their published extremes', () => {
  expect([0x00, 0x80, 0xff].map((code) => G711_SAMPLES[0][code])).toEqual([-32124, 32124, 0]);
  expect([0x2a, 0xaa, 0xd5].map((code) => G711_SAMPLES[8][code])).toEqual([-32256, 32256, 8]);
});
