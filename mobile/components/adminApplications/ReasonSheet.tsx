import type { Application } from '@ppc/core/contract/applications';
import type { ReactNode } from 'react';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';

const WORDS = {
  rejected: { action: 'Reject', field: 'Reason', done: 'Application rejected' },
  info_requested: { action: 'Request info', field: 'Question', done: 'Question sent' },
};
export type ExplainedDecision = keyof typeof WORDS;

export interface Explanation {
  application: Application;
  decision: ExplainedDecision;
}

interface Props extends Explanation {
  onClose: () => void;
}

export function ReasonSheet({ application, decision, onClose }: Props): ReactNode {
  const words = WORDS[decision];
  const form = useApiForm('decideApplication', {
    params: { id: application.id },
    defaults: { decision, reason: '' },
    check: ({ reason }) => (reason ? {} : { reason: 'Say what you need to know.' }),
    success: words.done,
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={`${words.action} · ${application.legalName}`}
      submitLabel={words.action}
      danger={decision === 'rejected'}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="reason"
        label={words.field}
        kind="multiline"
        help="The applicant sees this."
        autoFocus
      />
    </FormSheet>
  );
}
