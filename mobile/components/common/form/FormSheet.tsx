import type { ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { useOnline } from '@/hooks/useOnline';
import { OfflineNotice } from '../OfflineNotice';
import { Sheet } from '../Sheet';
import { FormFailure } from './FormFailure';

interface Props {
  form: FormStatus;
  title: string;
  submitLabel: string;
  onClose: () => void;
  danger?: boolean;
  disabled?: boolean;
  children: ReactNode;
}

export function FormSheet({ form, submitLabel, danger, disabled, ...sheet }: Props): ReactNode {
  const online = useOnline();
  return (
    <Sheet
      {...sheet}
      dirty={form.dirty}
      notice={form.failure ? <FormFailure form={form} /> : !online && <OfflineNotice />}
      action={{ label: submitLabel, onPress: form.submit, pending: form.pending, danger, disabled }}
    />
  );
}
