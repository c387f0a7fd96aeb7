import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { InvoiceList } from '../invoices/InvoiceList';
import { AddFundsSheet } from './AddFundsSheet';
import { BalanceCard } from './BalanceCard';
import { EntryList } from './EntryList';
import { PaymentList } from './PaymentList';

const TABS = [
  { value: 'balance', label: 'Balance' },
  { value: 'payments', label: 'Payments' },
  { value: 'invoices', label: 'Invoices' },
] as const;

export function WalletScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('balance');
  const [adding, setAdding] = useState(false);
  // Warnings about low funds link here with `?fund=1`.
  const { fund } = useLocalSearchParams<{ fund?: string }>();
  const canFund = useCan('wallet.fund');
  const installation = useApiQuery('getInstallation', {}).data;

  function stopAdding(): void {
    setAdding(false);
    setTab('balance');
    router.setParams({ fund: undefined });
  }

  return (
    <Screen
      title="Wallet"
      scroll={false}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'balance' && (
        <EntryList header={<BalanceCard onAddFunds={() => setAdding(true)} />} />
      )}
      {tab === 'payments' && <PaymentList />}
      {tab === 'invoices' && <InvoiceList />}
      {(adding || fund === '1') && canFund && installation && (
        <AddFundsSheet testCards={installation.standIn?.testCards ?? []} onClose={stopAdding} />
      )}
    </Screen>
  );
}
