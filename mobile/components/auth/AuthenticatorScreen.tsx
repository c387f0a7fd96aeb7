import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Text } from '@/components/common/Text';
import { useMe } from '@/hooks/useMe';
import { Enrolment } from './Enrolment';
import { enterApp } from './enterApp';
import { SignedInScreen } from './SignedInScreen';
import { VerifyCode } from './VerifyCode';

const SWITCH = { label: 'Switch workspace', onPress: () => router.replace('/workspaces') };

export function AuthenticatorScreen(): ReactNode {
  const { user, memberships = [] } = useMe().data ?? {};
  return (
    <SignedInScreen
      title={user?.mfaEnrolled === false ? 'Set up your authenticator' : 'Enter your code'}
      subtitle="Admin and partner tools ask for a code from an authenticator app every 12 hours."
      leave={memberships.length > 1 ? SWITCH : undefined}
    >
      {(me) =>
        me.user.mfaEnrolled ? (
          <>
            <VerifyCode autoFocus onVerified={enterApp} />
            <Text variant="caption" align="center">
              Lost your authenticator? An admin can reset it.
            </Text>
          </>
        ) : (
          <Enrolment replaces={false} onEnrolled={enterApp} />
        )
      }
    </SignedInScreen>
  );
}
