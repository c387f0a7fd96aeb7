import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Option } from '../Chip';
import { Dropdown } from './Dropdown';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
  placeholder?: string;
}

export function SelectField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { options, placeholder, ...field } = props;
  return (
    <Field {...field}>
      {(control) => (
        <Dropdown {...control} label={field.label} options={options} placeholder={placeholder} />
      )}
    </Field>
  );
}
