import type { ReactNode } from 'react';
import { TextField } from '@/components/common/form/TextField';
import { useMe } from '@/hooks/useMe';
import type { PasswordForm } from '@/hooks/usePasswordForm';
import { NewPasswordField } from './NewPasswordField';

export function PasswordFields({ form }: { form: PasswordForm }): ReactNode {
  const me = useMe();
  return (
    <>
      {me.data?.needsCurrentPassword && (
        <TextField form={form} name="currentPassword" label="Current password" kind="password" />
      )}
      <NewPasswordField
        form={form}
        name="password"
        label="New password"
        help="Your other devices will be signed out."
      />
    </>
  );
}
