import type { QueuedDispute } from '@ppc/core/contract/disputes';
import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Field } from '@/components/common/form/Field';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { RecordingPlayer } from '@/components/recordings/RecordingPlayer';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { refresh } from '@/lib/queryClient';
import { DisputedCall } from './DisputedCall';

interface Props {
  dispute: QueuedDispute;
  onClose: () => void;
}

const DECISIONS = [
  { value: 'accepted', label: 'Accept' },
  { value: 'rejected', label: 'Reject' },
];

export function DecisionSheet({ dispute, onClose }: Props): ReactNode {
  const { money } = useFormat();
  const form = useApiForm('decideDispute', {
    params: { id: dispute.id },
    defaults: { decision: 'accepted', note: '' },
    success: 'Decision saved',
    onSaved: onClose,
    // Another admin may have decided it first.
    onRefused: () => refresh(['listAdminDisputes']),
  });
  const rejecting = useFormValues(form).decision === 'rejected';
  return (
    <FormSheet
      form={form}
      title="Review dispute"
      submitLabel={rejecting ? 'Reject dispute' : `Credit ${money(dispute.call.charge)}`}
      danger={rejecting}
      onClose={onClose}
    >
      <DisputedCall dispute={dispute} />
      <RecordingPlayer asAdmin callId={dispute.callId} {...dispute.call} />
      <Field form={form} name="decision" label="Decision">
        {(field) => <ChipGroup label="Decision" options={DECISIONS} {...field} />}
      </Field>
      <TextField
        form={form}
        name="note"
        label="Note to the buyer"
        hint={rejecting ? undefined : 'Optional'}
        kind="multiline"
      />
    </FormSheet>
  );
}
