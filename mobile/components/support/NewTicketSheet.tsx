import type { ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';

export function NewTicketSheet({ onClose }: { onClose: () => void }): ReactNode {
  const form = useApiForm('openTicket', {
    defaults: { subject: '', body: '' },
    success: 'Ticket sent',
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="New ticket" submitLabel="Send" onClose={onClose}>
      <TextField form={form} name="subject" label="Subject" />
      <TextField form={form} name="body" label="Message" kind="multiline" />
    </FormSheet>
  );
}
