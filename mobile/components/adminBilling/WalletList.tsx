import type { AdminWallet } from '@ppc/core/contract/adminBilling';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import { SearchField } from '@/components/common/SearchField';
import type { Column } from '@/components/common/TableRow';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { AdjustmentSheet, type Adjusting } from './AdjustmentSheet';

export function WalletList(): ReactNode {
  const [typed, setTyped] = useState('');
  const [adjusting, setAdjusting] = useState<Adjusting | null>(null);
  const search = useDebounced(typed);
  const wallets = usePagedQuery('listAdminWallets', { query: { search } }, { keepPrevious: true });
  const { money } = useFormat();

  const columns: Column<AdminWallet>[] = [
    { title: 'Workspace', flex: 2, cell: (wallet) => wallet.name },
    { title: 'Balance', right: true, cell: (wallet) => money(wallet.balance) },
    { title: 'Held for calls', right: true, cell: (wallet) => money(wallet.held) },
    {
      title: 'Adjust',
      role: 'actions',
      flex: 1.5,
      cell: (wallet) => (
        <>
          <Button
            small
            variant="quiet"
            label="Refund"
            accessibilityLabel={`Refund ${wallet.name}`}
            disabled={wallet.balance === wallet.held}
            onPress={() => setAdjusting({ wallet, type: 'refund' })}
          />
          <Button
            small
            variant="quiet"
            label="Credit"
            accessibilityLabel={`Credit ${wallet.name}`}
            onPress={() => setAdjusting({ wallet, type: 'credit' })}
          />
        </>
      ),
    },
  ];
  return (
    <>
      <DataTable
        query={wallets}
        columns={columns}
        header={<SearchField label="Find a buyer" value={typed} onChange={setTyped} />}
        empty={{
          icon: 'wallet-outline',
          title: 'No buyers found',
          hint: search ? 'Try another part of the name.' : 'Buyers show here once they apply.',
        }}
      />
      {adjusting && <AdjustmentSheet {...adjusting} onClose={() => setAdjusting(null)} />}
    </>
  );
}
