import { centsToDecimal, readAmount, type DecimalMark } from '@ppc/core/rules/money';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useWorkspace } from '@/hooks/useWorkspace';
import { DECIMAL_MARK } from '@/lib/format';
import { NumberField, type Spelling, type NumberFieldProps } from './NumberField';

function centsOf(typed: string, mark?: DecimalMark): number | null {
  const reading = readAmount(typed, mark);
  return 'cents' in reading ? reading.cents : null;
}

const CENTS: Spelling = {
  inputMode: 'decimal',
  read: (typed) => centsOf(typed, DECIMAL_MARK),
  show: (cents) => centsToDecimal(cents).replace('.', DECIMAL_MARK),
  toWire: centsToDecimal,
  fromWire: (value) => centsOf(String(value)),
};

export function MoneyField<Values extends FieldValues>(props: NumberFieldProps<Values>): ReactNode {
  return <NumberField unit={useWorkspace().currency} {...props} spelling={CENTS} />;
}
