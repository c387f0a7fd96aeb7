import type { MarketCall, MarketCallQuery } from '@ppc/core/contract/adminCalls';
import type { ComponentProps } from 'react';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatDuration } from '@/lib/format';
import { describeCaller, FLAGS } from './callWords';
import { SalePill } from './SalePill';

interface Props extends Pick<ComponentProps<typeof DataTable>, 'header' | 'empty'> {
  filter: Omit<MarketCallQuery, 'limit'>;
}

export function MarketCallTable({ filter, ...frame }: Props): ReactNode {
  const format = useFormat();
  const calls = usePagedQuery('listAdminCalls', { query: filter }, { keepPrevious: true });
  const columns: Column<MarketCall>[] = [
    { title: 'Campaign', cell: (call) => call.campaignName ?? 'Unknown number', flex: 1.3 },
    { title: 'Time', cell: (call) => format.dayAndTime(call.startedAt), role: 'subtitle' },
    { title: 'Buyer', cell: (call) => call.buyerName ?? 'None', flex: 1.3 },
    filter.only === 'flagged'
      ? { title: 'Flag', cell: (call) => FLAGS[call.flagReason ?? 'manual'], flex: 1.5 }
      : { title: 'Caller', cell: describeCaller, flex: 1.5 },
    {
      title: 'Talk and charge',
      cell: (call) => `${formatDuration(call.durationSec)} · ${format.money(call.charge)}`,
    },
    { title: 'Outcome', cell: (call) => <SalePill call={call} />, role: 'badge' },
  ];

  return (
    <DataTable
      {...frame}
      query={calls}
      columns={columns}
      onRowPress={({ id }) => router.push(`/admin-call/${id}`)}
    />
  );
}
