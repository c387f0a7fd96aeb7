import type { EntryType, WalletEntry } from '@ppc/core/contract/wallet';
import { useState, type ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { WALLET_POLLING } from './polling';

const NAMES: Record<EntryType, string> = {
  funding: 'Funding',
  charge: 'Charge',
  credit: 'Credit',
  refund: 'Refund',
};

const FILTERS = [
  { value: 'all', label: 'All' },
  { value: 'funding', label: 'Fundings' },
  { value: 'charge', label: 'Charges' },
  { value: 'credit', label: 'Credits' },
  { value: 'refund', label: 'Refunds' },
] as const;

const EMPTY_HINTS: Record<EntryType | 'all', string> = {
  all: 'Add funds to start receiving calls.',
  funding: 'Money that you add shows here once it is confirmed.',
  charge: 'Each qualified call shows here with its price.',
  credit: 'Accepted disputes and corrections show here.',
  refund: 'Ask under Support to have unspent money returned.',
};

export function EntryList({ header }: { header: ReactNode }): ReactNode {
  const [filter, setFilter] = useState<EntryType | 'all'>('all');
  const type = filter === 'all' ? undefined : filter;
  const entries = usePagedQuery('listWalletEntries', { query: { type } }, WALLET_POLLING);
  const { money, dayAndTime } = useFormat();

  const columns: Column<WalletEntry>[] = [
    { title: 'Type', cell: (entry) => NAMES[entry.type] },
    { title: 'For', role: 'subtitle', flex: 2, cell: (entry) => entry.description },
    { title: 'When', role: 'subtitle', flex: 1.5, cell: (entry) => dayAndTime(entry.createdAt) },
    {
      title: 'Amount',
      role: 'badge',
      right: true,
      cell: ({ amount }) => (
        <Text weight="semibold" color={amount > 0 ? 'green' : 'ink'}>
          {amount > 0 ? `+${money(amount)}` : money(amount)}
        </Text>
      ),
    },
    {
      title: 'Balance after',
      role: 'badge',
      right: true,
      cell: (entry) => <Text variant="caption">{money(entry.balanceAfter)}</Text>,
    },
  ];
  return (
    <DataTable
      query={entries}
      columns={columns}
      header={
        <>
          {header}
          <ChipGroup label="History" options={FILTERS} value={filter} onChange={setFilter} />
        </>
      }
      empty={{ icon: 'wallet-outline', title: 'Nothing here yet', hint: EMPTY_HINTS[filter] }}
    />
  );
}
