import type { MarketCall } from '@ppc/core/contract/adminCalls';
import type { ReactNode } from 'react';
import { OutcomePill } from '@/components/calls/OutcomePill';
import { Pill } from '@/components/common/Pill';

export function SalePill({ call }: { call: MarketCall }): ReactNode {
  return call.buyerWorkspaceId ? <OutcomePill call={call} /> : <Pill label="Unsold" tone="amber" />;
}
