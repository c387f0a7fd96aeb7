import type { Affiliate } from '@ppc/core/contract/affiliates';
import { centsToDecimal } from '@ppc/core/rules/money';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { confirm } from '@/lib/feedback';
import { formatRate } from '../affiliates/formatRate';
import { RateSheet } from './RateSheet';

export function AffiliateList({ header }: { header: ReactNode }): ReactNode {
  const affiliates = usePagedQuery('listAffiliates', {});
  const [rating, setRating] = useState<Affiliate | null>(null);
  const payout = useApiMutation('recordPayout', { success: 'Payout recorded' });
  const { money } = useFormat();

  async function recordPayout({ id, name, approved }: Affiliate): Promise<void> {
    const sure = await confirm({
      title: `Have you paid ${money(approved)}?`,
      message: `This marks the approved commissions of ${name} as paid. It sends no money.`,
      confirmLabel: 'Record payout',
    });
    if (sure) payout.mutate({ params: { id }, body: { amount: centsToDecimal(approved) } });
  }

  const columns: Column<Affiliate>[] = [
    { title: 'Affiliate', flex: 2, cell: (affiliate) => affiliate.name },
    { title: 'Rate', right: true, cell: (affiliate) => formatRate(affiliate.rate) },
    { title: 'To approve', right: true, cell: (affiliate) => money(affiliate.pending) },
    { title: 'To pay', right: true, cell: (affiliate) => money(affiliate.approved) },
    { title: 'Paid', right: true, cell: (affiliate) => money(affiliate.paid) },
    {
      title: 'Actions',
      role: 'actions',
      flex: 2.5,
      cell: (affiliate) => (
        <>
          <Button
            small
            variant="quiet"
            label="Set rate"
            accessibilityLabel={`Set rate of ${affiliate.name}`}
            onPress={() => setRating(affiliate)}
          />
          <Button
            small
            variant="outline"
            label="Record payout"
            accessibilityLabel={`Record payout to ${affiliate.name}`}
            disabled={affiliate.approved === 0 || payout.isPending}
            onPress={() => recordPayout(affiliate)}
          />
        </>
      ),
    },
  ];
  return (
    <>
      <DataTable
        query={affiliates}
        columns={columns}
        header={header}
        empty={{
          icon: 'share-social-outline',
          title: 'No affiliates',
          hint: 'Invite one under Access.',
        }}
      />
      {rating && <RateSheet affiliate={rating} onClose={() => setRating(null)} />}
    </>
  );
}
