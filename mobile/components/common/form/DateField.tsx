import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Field, type FieldProps } from './Field';
import { MomentPicker } from './MomentPicker';

export function DateField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <Field {...props}>
      {(control) => <MomentPicker {...control} label={props.label} mode="date" />}
    </Field>
  );
}
