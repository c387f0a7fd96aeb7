import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/common/AuthScreen';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { useApiMutation } from '@/hooks/useApiMutation';
import { messageOf } from '@/lib/apiError';
import { session } from '@/lib/session';
import { enterApp } from './enterApp';
import { OpenInApp } from './OpenInApp';

/** Waits for a tap, because mail scanners open links and this one works once. */
export function MagicLinkScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const redeem = useApiMutation('redeemMagicLink', {
    quiet: true,
    refreshes: [],
    onSuccess: ({ token }) => session.signIn(token),
  });
  const signInTo = (next: '/' | '/new-password'): void =>
    redeem.mutate({ body: { code } }, { onSuccess: () => router.replace(next) });

  return (
    <AuthScreen
      title="Your sign-in link"
      subtitle="It works once."
      footer={<Button worksOffline variant="link" label="Sign in another way" onPress={enterApp} />}
    >
      {redeem.error && (
        <Banner
          tone="red"
          icon="alert-circle-outline"
          title="Couldn't sign in"
          message={messageOf(redeem.error)}
        />
      )}
      <Button label="Continue" pending={redeem.isPending} onPress={() => signInTo('/')} />
      <Button
        variant="outline"
        label="Set a new password"
        disabled={redeem.isPending}
        onPress={() => signInTo('/new-password')}
      />
      <OpenInApp path={`magic-link?code=${encodeURIComponent(code)}`} />
    </AuthScreen>
  );
}
