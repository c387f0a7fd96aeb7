import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { NumberField, type Spelling, type NumberFieldProps } from './NumberField';

const DIGITS = /^(\d{1,12}|[1-9]\d{0,2}([.,\s]\d{3}){1,3})$/;

const WHOLE: Spelling = {
  inputMode: 'numeric',
  read: (typed) => (DIGITS.test(typed.trim()) ? Number(typed.replace(/\D/g, '')) : null),
  show: String,
  toWire: (units) => units,
  fromWire: (value) => (typeof value === 'number' ? value : null),
};

export function IntegerField<Values extends FieldValues>(
  props: NumberFieldProps<Values>,
): ReactNode {
  return <NumberField {...props} spelling={WHOLE} />;
}
