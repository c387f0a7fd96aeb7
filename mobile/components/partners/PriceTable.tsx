import type { PricedCampaign } from '@ppc/core/contract/partners';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { PriceSheet } from './PriceSheet';

interface Props {
  customerId: string;
  header: ReactNode;
}

export function PriceTable({ customerId, header }: Props): ReactNode {
  const campaigns = usePagedQuery('listCustomerPrices', { params: { id: customerId } });
  const [editing, setEditing] = useState<PricedCampaign | null>(null);
  const { money } = useFormat();

  const columns: Column<PricedCampaign>[] = [
    { title: 'Campaign', flex: 2, cell: (campaign) => campaign.campaignName },
    { title: 'Minimum bid', right: true, cell: ({ minBid }) => money(minBid) },
    { title: 'Your price', right: true, cell: ({ price }) => (price ? money(price) : 'Not set') },
    { title: 'Their bid', right: true, cell: ({ bid }) => (bid ? money(bid) : 'None') },
    {
      title: 'Price',
      role: 'actions',
      cell: (campaign) => (
        <Button
          small
          variant="outline"
          label="Set price"
          accessibilityLabel={`Set price on ${campaign.campaignName}`}
          onPress={() => setEditing(campaign)}
        />
      ),
    },
  ];
  return (
    <>
      <DataTable
        query={campaigns}
        columns={columns}
        keyOf={(campaign) => campaign.campaignId}
        header={header}
        empty={{
          icon: 'megaphone-outline',
          title: 'No campaigns yet',
          hint: 'They show here as soon as the marketplace opens one.',
        }}
      />
      {editing && (
        <PriceSheet customerId={customerId} campaign={editing} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
