import type { Report, ReportRow } from '@ppc/core/contract/adminReports';
import type { ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { HeroCard } from '@/components/common/HeroCard';
import { Table } from '@/components/common/Table';
import type { Column } from '@/components/common/TableRow';
import { useFormat } from '@/hooks/useFormat';
import { formatCount } from '@/lib/format';

export function ReportTables({ report: { rows, total } }: { report: Report }): ReactNode {
  const { money } = useFormat();
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title="Nothing on these days"
        hint="Choose a wider range of dates."
      />
    );
  }
  const columns: Column<ReportRow>[] = [
    { title: 'Name', cell: (row) => row.name, flex: 2 },
    { title: 'Calls', cell: (row) => formatCount(row.calls), right: true },
    { title: 'Qualified', cell: (row) => formatCount(row.qualified), right: true },
    { title: 'Unsold', cell: (row) => formatCount(row.unsold), right: true },
    { title: 'Revenue', cell: (row) => money(row.revenue), right: true, flex: 1.4 },
    { title: 'Credits', cell: (row) => money(row.credits), right: true, flex: 1.4 },
    { title: 'Payouts', cell: (row) => money(row.payouts), right: true, flex: 1.4 },
    { title: 'Margin', cell: (row) => money(row.margin), right: true, flex: 1.4 },
  ];

  return (
    <>
      <HeroCard
        label="Revenue"
        value={money(total.revenue)}
        side={{ label: 'Margin', value: money(total.margin) }}
        figures={[
          { label: 'Calls', value: formatCount(total.calls) },
          { label: 'Qualified', value: formatCount(total.qualified) },
          { label: 'Unsold', value: formatCount(total.unsold) },
        ]}
        note={`Margin is after ${money(total.credits)} of credits and ${money(total.payouts)} of publisher payouts.`}
      />
      <Table rows={rows} columns={columns} keyOf={(row) => row.id ?? 'none'} />
    </>
  );
}
