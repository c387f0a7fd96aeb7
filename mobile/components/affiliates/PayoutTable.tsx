import type { Payout } from '@ppc/core/contract/affiliates';
import type { ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useFormat } from '@/hooks/useFormat';
import type { ListSource } from '@/hooks/usePagedQuery';

interface Props {
  query: ListSource<Payout>;
  emptyHint: string;
  namesAffiliate?: boolean;
  header?: ReactNode;
}

const AFFILIATE: Column<Payout> = { title: 'Affiliate', cell: (payout) => payout.affiliateName };

export function PayoutTable({ query, emptyHint, namesAffiliate, header }: Props): ReactNode {
  const { money, date } = useFormat();
  const columns: Column<Payout>[] = [
    ...(namesAffiliate ? [AFFILIATE] : []),
    { title: 'Paid on', role: 'subtitle', cell: (payout) => date(payout.paidAt) },
    { title: 'Amount', role: 'badge', right: true, cell: (payout) => money(payout.amount) },
  ];
  return (
    <DataTable
      query={query}
      columns={columns}
      header={header}
      empty={{ icon: 'cash-outline', title: 'No payouts yet', hint: emptyHint }}
    />
  );
}
