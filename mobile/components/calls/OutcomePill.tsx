import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { Pill } from '@/components/common/Pill';
import { isInFlight, outcomeOf } from '@/lib/calls/outcome';

export function OutcomePill({ call }: { call: Pick<Call, 'state' | 'qualified'> }): ReactNode {
  const { label, tone } = outcomeOf(call);
  return <Pill label={label} tone={tone} dot={isInFlight(call)} />;
}
