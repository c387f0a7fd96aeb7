import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { AuthScreen } from '@/components/common/AuthScreen';
import { Button } from '@/components/common/Button';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { TimeZoneField } from '@/components/workspaces/TimeZoneField';
import { useApiForm } from '@/hooks/useApiForm';
import { devicePlace } from '@/lib/device';
import { session } from '@/lib/session';
import { enterApp } from './enterApp';
import { NewPasswordField } from './NewPasswordField';

export function SetupScreen(): ReactNode {
  const { code = '' } = useLocalSearchParams<{ code?: string }>();
  const form = useApiForm('setUp', {
    defaults: { code, name: '', email: '', password: '', timeZone: devicePlace().timeZone },
    refreshes: [],
    onSaved: ({ token }) => {
      session.signIn(token);
      enterApp();
    },
  });
  return (
    <AuthScreen
      title="Set up your marketplace"
      subtitle="Create its first admin."
      footer={<Button worksOffline variant="link" label="Sign in instead" onPress={enterApp} />}
    >
      <TextField
        form={form}
        name="code"
        label="Setup code"
        kind="verbatim"
        hint="Printed by the server"
      />
      <TextField form={form} name="name" label="Your name" kind="name" />
      <TextField form={form} name="email" label="Email" kind="email" />
      <NewPasswordField form={form} name="password" label="Password" />
      <TimeZoneField
        form={form}
        name="timeZone"
        help="Admin screens and reports count days in it."
      />
      <SubmitButton form={form} label="Create admin" />
    </AuthScreen>
  );
}
