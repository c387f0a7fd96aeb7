import type { Invitation } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { invitationOutcome } from '@/components/team/invitationOutcome';
import { KIND_LABELS } from '@/constants/accountLabels';
import { useApiForm } from '@/hooks/useApiForm';

const KINDS = (['partner', 'affiliate'] as const).map((value) => ({
  value,
  label: KIND_LABELS[value],
}));

export function NewWorkspaceSheet({ onClose }: { onClose: () => void }): ReactNode {
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useApiForm('createAdminWorkspace', {
    defaults: { kind: 'partner', name: '', email: '' },
    onSaved: (workspace) => setInvitation(workspace.invitation),
  });

  return (
    <FormSheet
      form={form}
      title="New partner or affiliate"
      submitLabel="Create and invite"
      onClose={onClose}
      outcome={invitation && invitationOutcome(invitation)}
    >
      <SelectField form={form} name="kind" label="Kind" options={KINDS} />
      <TextField form={form} name="name" label="Business name" kind="name" />
      <TextField
        form={form}
        name="email"
        label="Email"
        kind="email"
        help="This person is invited to run it."
      />
    </FormSheet>
  );
}
