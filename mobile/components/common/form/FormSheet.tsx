import type { ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { useOnline } from '@/hooks/useOnline';
import { Button } from '../Button';
import { OfflineNotice } from '../OfflineNotice';
import { Sheet } from '../Sheet';
import { FormFailure } from './FormFailure';

export interface FormOutcome {
  title: string;
  content: ReactNode;
}

interface Props {
  form: FormStatus;
  title: string;
  submitLabel: string;
  onClose: () => void;
  danger?: boolean;
  disabled?: boolean;
  /** Replaces the form once it is saved. iOS cannot open one sheet while another closes. */
  outcome?: FormOutcome | null;
  children: ReactNode;
}

export function FormSheet(props: Props): ReactNode {
  const { form, submitLabel, danger, disabled, outcome, ...sheet } = props;
  const online = useOnline();
  if (outcome) {
    return (
      <Sheet title={outcome.title} onClose={sheet.onClose}>
        {outcome.content}
        <Button worksOffline label="Done" onPress={sheet.onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      notice={form.failure ? <FormFailure form={form} /> : !online && <OfflineNotice />}
      action={{ label: submitLabel, onPress: form.submit, pending: form.pending, danger, disabled }}
    />
  );
}
