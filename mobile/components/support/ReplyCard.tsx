import type { Ticket } from '@ppc/core/contract/support';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { Desk } from './desks';

export function ReplyCard({ desk, ticket }: { desk: Desk; ticket: Ticket }): ReactNode {
  const params = { id: ticket.id };
  const isClosed = ticket.status === 'closed';
  const form = useApiForm(desk.reply, {
    params,
    defaults: { body: '' },
    onSaved: (): void => form.reset(),
  });
  const close = useApiMutation('closeTicket', { success: 'Ticket closed' });
  return (
    <Card>
      <TextField
        form={form}
        name="body"
        label="Reply"
        kind="multiline"
        hint={isClosed ? 'Reopens the ticket' : undefined}
      />
      <SubmitButton form={form} label="Send" />
      {desk.isStaff && !isClosed && (
        <Button
          variant="grey"
          label="Close ticket"
          pending={close.isPending}
          onPress={() => close.mutate({ params })}
        />
      )}
    </Card>
  );
}
