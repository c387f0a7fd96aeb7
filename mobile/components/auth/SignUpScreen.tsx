import { Redirect, router } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/common/AuthScreen';
import { Button } from '@/components/common/Button';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useSession } from '@/hooks/useSession';
import { session } from '@/lib/session';
import { InvitedBanner } from './InvitedBanner';
import { NewPasswordField } from './NewPasswordField';

export function SignUpScreen(): ReactNode {
  const { token } = useSession();
  const form = useApiForm('signUp', {
    defaults: { name: '', email: '', password: '' },
    refreshes: [],
    onSaved: (reply) => session.signIn(reply.token),
  });
  if (token) return <Redirect href="/" />;

  return (
    <AuthScreen
      title="Create a login"
      subtitle="Then apply for a workspace, or join your team's."
      footer={
        <Button
          worksOffline
          variant="link"
          label="Sign in instead"
          onPress={() => router.replace('/sign-in')}
        />
      }
    >
      <InvitedBanner />
      <TextField form={form} name="name" label="Your name" kind="name" />
      <TextField form={form} name="email" label="Email" kind="email" />
      <NewPasswordField form={form} name="password" label="Password" />
      <SubmitButton form={form} label="Create login" />
    </AuthScreen>
  );
}
