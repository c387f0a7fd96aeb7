import type { AdminFunding } from '@ppc/core/contract/adminBilling';
import type { FundingStatus } from '@ppc/core/contract/wallet';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { confirm } from '@/lib/feedback';
import { fundingColumns } from '../wallet/fundingColumns';
import { WALLET_POLLING } from '../wallet/polling';
import { ConfirmFundingSheet } from './ConfirmFundingSheet';

const FILTERS = [
  { value: 'pending', label: 'Pending' },
  { value: 'confirmed', label: 'Confirmed' },
  { value: 'declined', label: 'Declined' },
] as const;

export function FundingQueue(): ReactNode {
  const [status, setStatus] = useState<FundingStatus>('pending');
  const [confirming, setConfirming] = useState<AdminFunding | null>(null);
  const fundings = usePagedQuery('listAdminFundings', { query: { status } }, WALLET_POLLING);
  const decide = useApiMutation('decideFunding', { success: 'Funding declined' });
  const format = useFormat();

  async function decline({ id, amount, workspaceName }: AdminFunding): Promise<void> {
    const sure = await confirm({
      title: 'Decline this funding?',
      message: `${workspaceName} will not get the ${format.money(amount)}. This cannot be undone.`,
      confirmLabel: 'Decline',
      danger: true,
    });
    if (sure) decide.mutate({ params: { id }, body: { decision: 'declined' } });
  }

  const decision: Column<AdminFunding> = {
    title: 'Decision',
    role: 'actions',
    flex: 1.5,
    cell: (funding) => (
      <>
        <Button
          small
          variant="quiet"
          label="Decline"
          accessibilityLabel={`Decline funding from ${funding.workspaceName}`}
          onPress={() => decline(funding)}
        />
        <Button
          small
          variant="outline"
          label="Confirm"
          accessibilityLabel={`Confirm funding from ${funding.workspaceName}`}
          onPress={() => setConfirming(funding)}
        />
      </>
    ),
  };
  const columns: Column<AdminFunding>[] = [
    { title: 'Workspace', flex: 1.5, cell: (funding) => funding.workspaceName },
    ...fundingColumns(format),
    ...(status === 'pending' ? [decision] : []),
  ];
  return (
    <>
      <DataTable
        query={fundings}
        columns={columns}
        header={<ChipGroup label="Status" options={FILTERS} value={status} onChange={setStatus} />}
        empty={{
          icon: 'cash-outline',
          title: `No ${status} fundings`,
          hint: 'When a buyer adds funds, match the reference on your bank statement here.',
        }}
      />
      {confirming && (
        <ConfirmFundingSheet funding={confirming} onClose={() => setConfirming(null)} />
      )}
    </>
  );
}
