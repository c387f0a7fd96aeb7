import type { Invitation } from '@ppc/core/contract/team';
import { useState, type ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';
import { invitationOutcome } from './invitationOutcome';
import { ROLE_HELP, roleOptions, type Management } from './management';

export function InviteSheet({
  management,
  onClose,
}: {
  management: Management;
  onClose: () => void;
}): ReactNode {
  const { workspace, invite } = management;
  const roles = roleOptions(workspace);
  const [invitation, setInvitation] = useState<Invitation>();
  const form = useApiForm(invite, {
    params: { id: workspace.id },
    defaults: { email: '', role: roles.at(-1)?.value },
    onSaved: setInvitation,
  });

  return (
    <FormSheet
      form={form}
      title={`Invite to ${workspace.name}`}
      submitLabel="Invite"
      onClose={onClose}
      outcome={invitation && invitationOutcome(invitation)}
    >
      <TextField form={form} name="email" label="Email" kind="email" />
      <SelectField
        form={form}
        name="role"
        label="Role"
        options={roles}
        help={roles.length > 1 ? ROLE_HELP : undefined}
      />
    </FormSheet>
  );
}
