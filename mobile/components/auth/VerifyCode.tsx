import type { ReactNode } from 'react';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { useApiForm } from '@/hooks/useApiForm';
import { session } from '@/lib/session';
import { CodeField } from './CodeField';

export function VerifyCode({
  autoFocus,
  onVerified,
}: {
  autoFocus?: boolean;
  onVerified: () => void;
}): ReactNode {
  const form = useApiForm('verifyMfa', {
    defaults: { code: '' },
    onSaved: ({ token }) => {
      session.passMfa(token);
      onVerified();
    },
  });
  return (
    <>
      <CodeField form={form} label="6-digit code" autoFocus={autoFocus} />
      <SubmitButton form={form} label="Verify" />
    </>
  );
}
