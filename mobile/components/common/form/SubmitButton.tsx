import type { ComponentProps, ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { Button } from '../Button';
import { FormFailure } from './FormFailure';

interface Props extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  form: FormStatus;
}

export function SubmitButton({ form, ...button }: Props): ReactNode {
  return (
    <>
      <FormFailure form={form} />
      <Button {...button} pending={form.pending} onPress={form.submit} />
    </>
  );
}
