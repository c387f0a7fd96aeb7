import type { ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { PayoutTable } from './PayoutTable';

export function PayoutsScreen(): ReactNode {
  const payouts = usePagedQuery('listPayouts', {});
  return (
    <Screen title="Payouts" scroll={false}>
      <PayoutTable query={payouts} emptyHint="Approved commissions show here once they are paid." />
    </Screen>
  );
}
