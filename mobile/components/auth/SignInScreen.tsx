import { Redirect, router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { AuthScreen } from '@/components/common/AuthScreen';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { Text } from '@/components/common/Text';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useSession } from '@/hooks/useSession';
import { session } from '@/lib/session';
import { DemoLogins } from './DemoLogins';
import { InvitedBanner } from './InvitedBanner';
import { MagicLinkSheet } from './MagicLinkSheet';

export function SignInScreen(): ReactNode {
  const { token } = useSession();
  const { needsSetup, magicLinks, standIn } = useApiQuery('getInstallation', {}).data ?? {};
  const [asksForLink, setAsksForLink] = useState(false);
  const form = useApiForm('logIn', {
    defaults: { email: '', password: '' },
    refreshes: [],
    onSaved: (reply) => session.signIn(reply.token),
  });
  const { email } = useFormValues(form);
  if (token) return <Redirect href="/" />;

  return (
    <AuthScreen
      title="Sign in"
      subtitle="Your calls, bids and spending in one place."
      footer={
        <Button
          worksOffline
          variant="link"
          label="Create a login"
          onPress={() => router.replace('/sign-up')}
        />
      }
    >
      {needsSetup && (
        <Banner
          tone="amber"
          icon="construct-outline"
          title="This server has no admin yet"
          message="Use the setup code that it printed."
          action={{ label: 'Set up', onPress: () => router.replace('/setup') }}
        />
      )}
      <InvitedBanner />
      {standIn && <DemoLogins logins={standIn.logins} />}
      <TextField form={form} name="email" label="Email" kind="email" />
      <TextField form={form} name="password" label="Password" kind="password" submitOnEnter />
      <SubmitButton form={form} label="Sign in" />
      {magicLinks && (
        <Button
          variant="outline"
          label="Email me a sign-in link"
          onPress={() => setAsksForLink(true)}
        />
      )}
      {magicLinks !== undefined && (
        <Text variant="caption" align="center">
          Forgot your password?{' '}
          {magicLinks ? 'Use the link to reset it.' : 'Ask an admin for a reset link.'}
        </Text>
      )}
      {asksForLink && <MagicLinkSheet email={email} onClose={() => setAsksForLink(false)} />}
    </AuthScreen>
  );
}
