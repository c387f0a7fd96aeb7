import type { Call } from '@ppc/core/contract/calls';
import { DISPUTE_REASONS } from '@ppc/core/rules/disputes';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { Text } from '@/components/common/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useFormat } from '@/hooks/useFormat';
import { REASON_LABELS } from '@/lib/disputes';
import { refresh } from '@/lib/queryClient';

const REASONS = DISPUTE_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));

export function DisputeSheet({ call, onClose }: { call: Call; onClose: () => void }): ReactNode {
  const { money } = useFormat();
  const form = useApiForm('submitDispute', {
    params: { id: call.id },
    defaults: { reason: call.repeatOfCallId ? 'duplicate' : '', note: '' },
    refreshes: [],
    success: 'Dispute sent',
    onSaved: () => refresh(['getCall']).then(onClose),
  });
  return (
    <FormSheet form={form} title="Dispute this call" submitLabel="Send dispute" onClose={onClose}>
      <Text>
        An admin reviews the call. If they agree, {money(call.charge)} goes back to your wallet. A
        call can be disputed once.
      </Text>
      <SelectField form={form} name="reason" label="Reason" options={REASONS} />
      <TextField
        form={form}
        name="note"
        label="Note"
        hint="Optional"
        kind="multiline"
        placeholder="What happened on the call?"
      />
    </FormSheet>
  );
}
