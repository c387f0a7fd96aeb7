import type { ReactNode } from 'react';
import { Dropdown, type DropdownProps } from './Dropdown';
import { Labelled } from './Labelled';

export function Select<Value extends string>(props: DropdownProps<Value>): ReactNode {
  return (
    <Labelled label={props.label}>
      <Dropdown {...props} />
    </Labelled>
  );
}
