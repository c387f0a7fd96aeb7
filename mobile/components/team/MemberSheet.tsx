import type { TeamMember } from '@ppc/core/contract/team';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/form/FormSheet';
import { SelectField } from '@/components/common/form/SelectField';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { confirm } from '@/lib/feedback';
import { ROLE_HELP, roleOptions, type Management } from './management';

interface Props {
  management: Management;
  member: TeamMember;
  onClose: () => void;
}

export function MemberSheet({ management, member, onClose }: Props): ReactNode {
  const { workspace } = management;
  const params = { id: member.id };
  const roles = roleOptions(workspace);
  const form = useApiForm(management.change, {
    params,
    defaults: { role: member.role },
    success: 'Role saved',
    onSaved: onClose,
  });
  const remove = useApiMutation(management.remove, { onSuccess: onClose });
  const removal =
    member.status === 'invited'
      ? {
          confirmLabel: 'Revoke invitation',
          message: `The link sent to ${member.email} stops working.`,
        }
      : {
          confirmLabel: 'Remove member',
          message: `${member.email} loses access to ${workspace.name} at once.`,
        };

  async function askToRemove(): Promise<void> {
    if (await confirm({ ...removal, title: `${removal.confirmLabel}?`, danger: true }))
      remove.mutate({ params });
  }
  return (
    <FormSheet
      form={form}
      title={member.name ?? member.email}
      submitLabel="Save role"
      onClose={onClose}
    >
      <SelectField
        form={form}
        name="role"
        label="Role"
        options={roles}
        help={roles.length > 1 ? ROLE_HELP : undefined}
      />
      <Button
        small
        variant="danger"
        label={removal.confirmLabel}
        pending={remove.isPending}
        onPress={askToRemove}
      />
    </FormSheet>
  );
}
