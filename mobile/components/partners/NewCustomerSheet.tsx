import type { Invitation } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import {
  applicationBody,
  ApplicationFields,
  type ApplicationValues,
} from '../applications/ApplicationFields';
import { invitationOutcome } from '../team/invitationOutcome';

export function NewCustomerSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { country, timeZone } = useWorkspace();
  const [invitation, setInvitation] = useState<Invitation | null>(null);
  const defaults: ApplicationValues = {
    legalName: '',
    country,
    website: '',
    expectedDailyCalls: '',
    verticals: '',
    timeZone,
    ownerEmail: '',
  };
  const form = useApiForm('createCustomer', {
    defaults,
    toBody: applicationBody,
    onSaved: (customer) => setInvitation(customer.invitation),
  });
  return (
    <FormSheet
      form={form}
      title="New customer"
      submitLabel="Create customer"
      onClose={onClose}
      outcome={invitation && invitationOutcome(invitation)}
    >
      <ApplicationFields form={form}>
        <TextField
          form={form}
          name="ownerEmail"
          kind="email"
          label="Owner's email"
          help="We invite them now. They can buy calls once an admin approves the business."
        />
      </ApplicationFields>
    </FormSheet>
  );
}
