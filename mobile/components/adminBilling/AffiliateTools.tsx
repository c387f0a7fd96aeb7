import { useState, type ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { PayoutTable } from '../affiliates/PayoutTable';
import { AffiliateList } from './AffiliateList';
import { CommissionQueue } from './CommissionQueue';

const VIEWS = [
  { value: 'accounts', label: 'Accounts' },
  { value: 'pending', label: 'To approve' },
  { value: 'commissions', label: 'Commissions' },
  { value: 'payouts', label: 'Payouts' },
] as const;

export function AffiliateTools(): ReactNode {
  const [view, setView] = useState<(typeof VIEWS)[number]['value']>('accounts');
  const header = <ChipGroup label="Show" options={VIEWS} value={view} onChange={setView} />;
  if (view === 'accounts') return <AffiliateList header={header} />;
  if (view === 'payouts') return <AllPayouts header={header} />;
  return <CommissionQueue header={header} status={view === 'pending' ? view : undefined} />;
}

function AllPayouts({ header }: { header: ReactNode }): ReactNode {
  const payouts = usePagedQuery('listAdminPayouts', {});
  return (
    <PayoutTable
      query={payouts}
      header={header}
      namesAffiliate
      emptyHint="Approve commissions, pay them from your bank, then record it under Accounts."
    />
  );
}
