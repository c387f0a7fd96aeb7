import type { Customer } from '@ppc/core/contract/partners';
import type { Invitation } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { invitationOutcome } from '../team/invitationOutcome';

interface Props {
  customer: Customer;
  onClose: () => void;
}

export function InviteOwnerSheet({ customer, onClose }: Props): ReactNode {
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const form = useApiForm('inviteCustomerOwner', {
    params: { id: customer.id },
    defaults: { ownerEmail: customer.ownerEmail ?? '' },
    onSaved: setInvitation,
  });
  return (
    <FormSheet
      form={form}
      title="Invite the owner"
      submitLabel="Invite"
      onClose={onClose}
      outcome={invitation && invitationOutcome(invitation)}
    >
      <TextField
        form={form}
        name="ownerEmail"
        kind="email"
        label="Owner's email"
        help={`Earlier invitations to ${customer.name} stop working.`}
      />
    </FormSheet>
  );
}
