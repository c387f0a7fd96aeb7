import type { ReactNode } from 'react';
import { Labelled } from './Labelled';
import { MomentPicker, type MomentProps } from './MomentPicker';

export function DateInput(props: MomentProps): ReactNode {
  return (
    <Labelled label={props.label}>
      <MomentPicker {...props} mode="date" />
    </Labelled>
  );
}
