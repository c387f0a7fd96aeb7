import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { session } from '@/lib/session';
import { meWith } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';
import { MagicLinkScreen } from './MagicLinkScreen';

test("a deep link is redeemed on a tap, inside the phone's current sign-in", async () => {
  const { requests } = await renderScreen(<MagicLinkScreen />, {
    params: { code: 'from-the-mail' },
    replies: { redeemMagicLink: { token: 'fresh', user: meWith([]).user } },
  });
  expect(requests).toEqual([]);
  expect(screen.queryByText('Open in the phone app')).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Continue' }));
  await waitFor(() => expect(router.replace).toHaveBeenCalledWith('/'));
  expect(requests).toMatchObject([
    { body: { code: 'from-the-mail' }, headers: { Authorization: 'Bearer test-token' } },
  ]);
  expect(session.get().token).toBe('fresh');
});
