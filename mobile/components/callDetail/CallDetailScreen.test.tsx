import { expect, jest, test } from '@jest/globals';
import type { Call } from '@ppc/core/contract/calls';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Audio } from 'expo-av';
import { callOf } from '@/testing/calls';
import { emitCall } from '@/testing/fakeEmitter';
import { refusal, type Replies } from '@/testing/fakeServer';
import { renderScreen } from '@/testing/renderScreen';
import { CallDetailScreen } from './CallDetailScreen';

const renderCall = (changes: Partial<Call>, replies: Replies = {}) =>
  renderScreen(<CallDetailScreen />, {
    params: { id: callOf(1).id },
    replies: { getCall: callOf(1, changes), ...replies },
  });
const FREE = { qualified: false, charge: 0 };

test.each<[Partial<Call>, string]>([
  [{ ...FREE, durationSec: 89 }, 'Talked 1:29, 1 s short of your 90 s buffer, so it was free.'],
  [{ ...FREE, state: 'missed' }, 'Nobody answered, so the call was free.'],
  [{ ...FREE, endReason: 'timed_out' }, 'The end of this call was never reported, so it was free.'],
  [{ startedAt: 1 }, 'Talked 2:00, past your 90 s buffer, so you paid your $35.00 bid.'],
])('explains a call that cannot be disputed: %j', async (changes, sentence) => {
  await renderCall(changes);
  await screen.findByText(sentence);
  expect(screen.queryByRole('button', { name: 'Dispute' })).toBeNull();
});

test('a live call becomes a charge that can be disputed', async () => {
  const startedAt = Date.now();
  await renderCall({ ...FREE, state: 'live', startedAt, version: 2 });
  await screen.findByText('Live');
  await emitCall(callOf(1, { startedAt }));
  await screen.findByRole('button', { name: 'Dispute' });
});

test('a recording that is gone is not available', async () => {
  await renderCall({ recordingKey: 'a.wav' }, { getRecording: refusal(404) });
  await screen.findByText('Recording not available');
});

test('after a failed load, Retry opens a new link, which plays at the chosen speed', async () => {
  const sound = { setStatusAsync: jest.fn(async (_status: object) => {}), unloadAsync: jest.fn() };
  jest.mocked(Audio.Sound.createAsync).mockResolvedValue({ sound } as never);
  const links = [refusal(503), { url: 'https://calls.example.com/fresh' }];
  await renderCall(
    { recordingKey: 'a.wav' },
    { getRecording: () => links.shift() ?? refusal(500) },
  );
  await screen.findByText("Couldn't load recording, retry");

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await waitFor(() => screen.getByRole('button', { name: 'Play', disabled: false }));
  fireEvent.press(screen.getByRole('button', { name: 'Play' }));
  fireEvent.press(screen.getByRole('button', { name: 'Speed 1×' }));
  expect(sound.setStatusAsync.mock.calls).toEqual([
    [{ shouldPlay: true }],
    [{ rate: 1.5, shouldCorrectPitch: true }],
  ]);
});
