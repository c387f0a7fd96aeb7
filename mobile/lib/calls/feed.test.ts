import { expect, test } from '@jest/globals';
import { callOf } from '@/testing/calls';
import { addPage, applyChanges, jumpLabel, makeRoom, showWaiting, startFeed } from './feed';

const callsDown = (from: number, count: number) =>
  Array.from({ length: count }, (_, index) => callOf(from - index));

test('scrolling through 100,000 calls keeps at most 350 of them', () => {
  let feed = startFeed(callsDown(100_000, 50), true, 0);
  let most = 0;
  for (let next = 99_950; next > 0; next -= 50) {
    feed = addPage(makeRoom(feed, 'older'), 'older', callsDown(next, 50), next > 50);
    most = Math.max(most, feed.calls.length);
  }
  expect(most).toBe(350);
  expect(feed).toMatchObject({ calls: callsDown(350, 350), hasNewer: true, hasOlder: false });
});

test('a changed call outside the window is not taken for a new one', () => {
  const feed = makeRoom(startFeed(callsDown(1000, 350), true, 0), 'older');
  const changed = applyChanges(feed, [callOf(990), callOf(5), callOf(1001)], {});
  expect(changed.waiting).toEqual([callOf(1001)]);
  expect(changed.calls).toEqual(feed.calls);
});

test('too many waiting calls are counted, and never joined to the list across a gap', () => {
  const feed = applyChanges(startFeed([callOf(1)], false, 0), callsDown(500, 499), {});
  expect(jumpLabel(feed)).toBe('99+ new calls');
  expect(showWaiting(feed, {}).calls).toEqual([callOf(1)]);
});

test('a call that leaves the filter stays in place until the reader is done', () => {
  const filter = { qualified: false };
  const live = callOf(1, { state: 'live', qualified: false, version: 2 });
  const feed = applyChanges(startFeed([live], false, 0), [callOf(1), callOf(2)], filter);
  expect(feed).toMatchObject({ calls: [callOf(1)], waiting: [] });
  expect(showWaiting(feed, filter).calls).toEqual([]);
});
