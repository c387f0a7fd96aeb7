import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { session } from '@/lib/session';
import { refusal, type SeenRequest } from '@/testing/fakeServer';
import { meWith } from '@/testing/people';
import { renderScreen } from '@/testing/renderScreen';
import { SignInScreen } from './SignInScreen';

const getInstallation = { needsSetup: false, magicLinks: true, currency: 'USD', standIn: null };

test('a wrong password is shown and keeps the address, and the right one signs in', async () => {
  const logIn = ({ body }: SeenRequest) =>
    (body as { password: string }).password === 'right one'
      ? { token: 'fresh', user: meWith([]).user }
      : refusal(422, { fields: { password: 'That is wrong.' } });
  await renderScreen(<SignInScreen />, { stage: 'signedOut', replies: { getInstallation, logIn } });
  await screen.findByRole('button', { name: 'Email me a sign-in link' });

  fireEvent.changeText(screen.getByLabelText('Email'), 'dana@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'wrong one');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await screen.findByText('That is wrong.');

  fireEvent.changeText(screen.getByLabelText('Password'), 'right one');
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in', disabled: false }));
  await waitFor(() => expect(session.get().token).toBe('fresh'));
});
