import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { Chip, type Option } from '../Chip';
import { Row } from '../Row';
import { Field, type FieldProps } from './Field';

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  options: readonly Option[];
}

export function ChipsField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { options, ...field } = props;
  return (
    <Field {...field}>
      {({ value, onChange }) => {
        const chosen: string[] = value || [];
        const toggled = (one: string): string[] =>
          chosen.includes(one) ? chosen.filter((other) => other !== one) : [...chosen, one];
        return (
          <Row wrap gap={0} role="group" aria-label={field.label} style={{ columnGap: 8 }}>
            {options.map((option) => (
              <Chip
                key={option.value}
                role="checkbox"
                label={option.label}
                selected={chosen.includes(option.value)}
                onPress={() => onChange(toggled(option.value))}
              />
            ))}
          </Row>
        );
      }}
    </Field>
  );
}
