import type { ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TimeZoneField } from '@/components/workspaces/TimeZoneField';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';

export function TimeZoneSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { timeZone } = useWorkspace();
  const form = useApiForm('updateWorkspace', {
    defaults: { timeZone },
    success: 'Time zone saved',
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Workspace time zone" submitLabel="Save" onClose={onClose}>
      <TimeZoneField
        form={form}
        name="timeZone"
        help="Days, daily caps, hours and invoices follow it, on everyone's device."
      />
    </FormSheet>
  );
}
