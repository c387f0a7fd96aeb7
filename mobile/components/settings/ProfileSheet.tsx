import type { User } from '@ppc/core/contract/identity';
import type { ReactNode } from 'react';
import { DetailRow } from '@/components/common/DetailRow';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';

export function ProfileSheet({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const form = useApiForm('updateProfile', {
    defaults: { name: user.name },
    success: 'Profile saved',
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Profile" submitLabel="Save" onClose={onClose}>
      <TextField form={form} name="name" label="Your name" kind="name" submitOnEnter />
      <DetailRow label="Email" value={user.email} />
    </FormSheet>
  );
}
