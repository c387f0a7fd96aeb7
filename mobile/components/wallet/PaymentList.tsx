import type { ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { fundingColumns } from './fundingColumns';

export function PaymentList(): ReactNode {
  const fundings = usePagedQuery('listFundings', {});
  const format = useFormat();
  return (
    <DataTable
      query={fundings}
      columns={fundingColumns(format)}
      empty={{
        icon: 'card-outline',
        title: 'No payments yet',
        hint: 'Add funds under Balance, then follow the payment here.',
      }}
    />
  );
}
