import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { UnderlineTabs } from '@/components/common/UnderlineTabs';
import { useFormat } from '@/hooks/useFormat';
import { formatZone } from '@/lib/dates';
import { AffiliateTools } from './AffiliateTools';
import { AllInvoices } from './AllInvoices';
import { FundingQueue } from './FundingQueue';
import { OperatorTexts } from './OperatorTexts';
import { WalletList } from './WalletList';

const TABS = [
  { value: 'fundings', label: 'Fundings' },
  { value: 'wallets', label: 'Wallets' },
  { value: 'invoices', label: 'Invoices' },
  { value: 'affiliates', label: 'Affiliates' },
  { value: 'texts', label: 'Texts' },
] as const;

export function AdminBillingScreen(): ReactNode {
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('fundings');
  const { timeZone } = useFormat();
  return (
    <Screen
      title="Billing"
      subtitle={`${formatZone(timeZone)} time`}
      scroll={tab === 'texts'}
      top={<UnderlineTabs tabs={TABS} value={tab} onChange={setTab} />}
    >
      {tab === 'fundings' && <FundingQueue />}
      {tab === 'wallets' && <WalletList />}
      {tab === 'invoices' && <AllInvoices />}
      {tab === 'affiliates' && <AffiliateTools />}
      {tab === 'texts' && <OperatorTexts />}
    </Screen>
  );
}
