import type { ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import { HeroCard } from '@/components/common/HeroCard';
import { Screen } from '@/components/common/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { commissionColumns, NO_COMMISSIONS } from './commissionColumns';

export function CommissionsScreen(): ReactNode {
  const commissions = usePagedQuery('listCommissions', {});
  const earnings = useApiQuery('getEarnings', {}).data;
  const format = useFormat();
  const summary = earnings && (
    <HeroCard
      label="Approved, to be paid"
      value={format.money(earnings.approved)}
      figures={[
        { label: 'Waiting for approval', value: format.money(earnings.pending) },
        { label: 'Paid so far', value: format.money(earnings.paid) },
      ]}
    />
  );
  return (
    <Screen title="Commissions" scroll={false}>
      <DataTable
        query={commissions}
        columns={commissionColumns(format)}
        header={summary}
        empty={NO_COMMISSIONS}
      />
    </Screen>
  );
}
