import type { ReactNode } from 'react';
import { PasswordFields } from '@/components/auth/PasswordFields';
import { FormSheet } from '@/components/common/form/FormSheet';
import { usePasswordForm } from '@/hooks/usePasswordForm';

export function PasswordSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = usePasswordForm(onClose);
  return (
    <FormSheet form={form} title="Password" submitLabel="Save password" onClose={onClose}>
      <PasswordFields form={form} />
    </FormSheet>
  );
}
