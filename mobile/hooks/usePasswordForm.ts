import { refresh } from '@/lib/queryClient';
import { useApiForm, type ApiForm } from './useApiForm';

export type PasswordForm = ApiForm<{ currentPassword: string; password: string }>;

export function usePasswordForm(onSaved: () => void): PasswordForm {
  return useApiForm('changePassword', {
    defaults: { currentPassword: '', password: '' },
    success: 'Password saved',
    onSaved,
    // A link's leave to skip the current password may have run out meanwhile.
    onRefused: () => refresh(['getMe']),
  });
}
