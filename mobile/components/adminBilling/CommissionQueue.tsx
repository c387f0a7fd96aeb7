import type { Commission, CommissionStatus } from '@ppc/core/contract/affiliates';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatMonth } from '@/lib/dates';
import { commissionColumns, NO_COMMISSIONS } from '../affiliates/commissionColumns';

interface Props {
  header: ReactNode;
  status?: CommissionStatus;
}

export function CommissionQueue({ header, status }: Props): ReactNode {
  const commissions = usePagedQuery('listAdminCommissions', { query: { status } });
  const approve = useApiMutation('approveCommission', { success: 'Commission approved' });
  const format = useFormat();

  const columns: Column<Commission>[] = [
    { title: 'Affiliate', flex: 1.5, cell: (commission) => commission.affiliateName },
    ...commissionColumns(format),
    {
      title: 'Approve',
      role: 'actions',
      cell: (commission) =>
        commission.status === 'pending' && (
          <Button
            small
            variant="outline"
            label="Approve"
            accessibilityLabel={`Approve ${commission.workspaceName}, ${formatMonth(commission.period)}`}
            disabled={approve.isPending}
            onPress={() => approve.mutate({ params: { id: commission.id } })}
          />
        ),
    },
  ];
  const empty = status ? { ...NO_COMMISSIONS, title: 'Nothing to approve' } : NO_COMMISSIONS;
  return <DataTable query={commissions} columns={columns} header={header} empty={empty} />;
}
