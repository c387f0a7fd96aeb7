import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { Text } from '@/components/common/Text';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';

export function MagicLinkSheet({
  email,
  onClose,
}: {
  email: string;
  onClose: () => void;
}): ReactNode {
  const [isSent, setIsSent] = useState(false);
  const form = useApiForm('requestMagicLink', {
    defaults: { email },
    refreshes: [],
    onSaved: () => setIsSent(true),
  });
  const typed = useFormValues(form);

  const outcome = isSent
    ? {
        title: 'Check your email',
        content: (
          <Text>A link is on its way to {typed.email.trim()}. It works once, for 10 minutes.</Text>
        ),
      }
    : null;
  return (
    <FormSheet
      form={form}
      title="Sign in by email"
      submitLabel="Send link"
      onClose={onClose}
      outcome={outcome}
    >
      <TextField form={form} name="email" label="Email" kind="email" submitOnEnter />
    </FormSheet>
  );
}
