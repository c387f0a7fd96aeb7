import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { session } from '@/lib/session';
import { renderScreen } from '@/testing/renderScreen';
import { AuthenticatorScreen } from './AuthenticatorScreen';

test('enrolment draws the QR code and the key, and keeps the new token with its time', async () => {
  await renderScreen(<AuthenticatorScreen />, {
    role: 'admin',
    replies: {
      getInstallation: { needsSetup: false, magicLinks: false, currency: 'USD', standIn: null },
      enrollMfa: { otpauthUri: 'otpauth://totp/dana?secret=JBSWY3DP', secret: 'JBSWY3DP' },
      verifyMfa: { token: 'rotated', mfaVerifiedAt: 0 },
    },
  });
  await screen.findByLabelText('QR code for your authenticator');
  expect(screen.getByText('JBSWY3DP')).toBeTruthy();

  fireEvent.changeText(screen.getByLabelText('6-digit code'), '481 516');
  fireEvent.press(screen.getByRole('button', { name: 'Verify' }));
  await waitFor(() =>
    expect(session.get()).toMatchObject({ token: 'rotated', mfaVerifiedAtMs: expect.any(Number) }),
  );
});
