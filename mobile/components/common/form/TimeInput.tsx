import type { ReactNode } from 'react';
import { Labelled } from './Labelled';
import { MomentPicker, type MomentProps } from './MomentPicker';

/** `bare` leaves the label to screen readers, for a row that already says what the time is. */
export function TimeInput({ bare, ...props }: MomentProps & { bare?: boolean }): ReactNode {
  const picker = <MomentPicker {...props} mode="time" />;
  return bare ? picker : <Labelled label={props.label}>{picker}</Labelled>;
}
