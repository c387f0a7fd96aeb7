import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { callOf, SUMMARY } from '@/testing/calls';
import { emitCall, openSockets } from '@/testing/fakeEmitter';
import type { Replies } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';
import { CallsScreen } from './CallsScreen';

const HOUR = { key: '2027-03-16 15', name: '', calls: 900, qualified: 600, charge: 2_100_000 };

async function renderFeed(replies: Replies = {}) {
  await renderScreen(<CallsScreen />, {
    replies: {
      getCallSummary: SUMMARY,
      listCalls: { items: [callOf(1)], nextCursor: null },
      listCallChanges: { items: [], seq: 1, serverTime: Date.now() },
      listCallGroups: { items: [HOUR], nextCursor: null, cutFrom: null },
      ...replies,
    },
  });
  await screen.findByText('Area 1');
}

test("shows today's figures and whole-group totals, and opens a call", async () => {
  await renderFeed();
  await screen.findByText('$1,247.00');
  await screen.findByText('900 calls · $21,000.00');
  fireEvent.press(screen.getByText('Area 1'));
  expect(router.push).toHaveBeenCalledWith({
    pathname: '/call/[id]',
    params: { id: callOf(1).id },
  });
});

test('events add and change a row, and a late one changes nothing', async () => {
  await renderFeed();
  const live = callOf(2, { state: 'live', answeredAt: Date.now(), bufferSec: 900, version: 2 });
  await emitCall(live);
  await screen.findByText(/^Qualifies in \d+ s$/);

  await emitCall(callOf(2, { charge: 5400 }));
  await screen.findByText('$54.00');
  await emitCall(live);
  await emitCall(callOf(3));
  await screen.findByText('Area 3');
  expect(screen.getAllByText('Area 2')).toHaveLength(1);
  expect(screen.queryByText('Live')).toBeNull();
});

test('a new call waits behind the chip while a finger is on the list', async () => {
  await renderFeed();
  fireEvent(screen.getByText('Area 1'), 'touchStart');
  await emitCall(callOf(2));
  const chip = await screen.findByRole('button', { name: '1 new call' });
  expect(screen.queryByText('Area 2')).toBeNull();
  fireEvent.press(chip);
  await screen.findByText('Area 2');
});

test('Pause updates closes the socket, and resuming opens one again', async () => {
  await renderFeed();
  expect(openSockets()).toBe(1);
  fireEvent.press(screen.getByRole('button', { name: 'Pause updates' }));
  expect(openSockets()).toBe(0);
  fireEvent.press(screen.getByRole('button', { name: 'Resume updates' }));
  expect(openSockets()).toBe(1);
});

test('a reached cap leads straight to its bid editor', async () => {
  const { campaignId } = callOf(1);
  await renderFeed({
    getCallSummary: { ...SUMMARY, notReceiving: { reason: 'capped', campaignId } },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'Raise cap' }));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/campaign/[id]',
    params: { id: campaignId, edit: '1' },
  });
});
