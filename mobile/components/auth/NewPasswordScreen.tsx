import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { usePasswordForm } from '@/hooks/usePasswordForm';
import { enterApp } from './enterApp';
import { PasswordFields } from './PasswordFields';
import { SignedInScreen } from './SignedInScreen';

export function NewPasswordScreen(): ReactNode {
  const form = usePasswordForm(enterApp);
  return (
    <SignedInScreen title="Set a new password" leave={{ label: 'Not now', onPress: enterApp }}>
      {() => (
        <>
          <PasswordFields form={form} />
          <SubmitButton form={form} label="Save password" />
        </>
      )}
    </SignedInScreen>
  );
}
