import type { Bid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { Pill } from '@/components/common/Pill';

const LOOKS = {
  active: { label: 'Active', tone: 'green' },
  capped: { label: 'Capped', tone: 'amber' },
  paused: { label: 'Paused', tone: 'grey' },
} as const;

export function BidStatusPill({ status }: Pick<Bid, 'status'>): ReactNode {
  return <Pill {...LOOKS[status]} />;
}
