import type { Offer } from '@ppc/core/contract/adminOffers';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { STATUSES } from '@/components/adminCampaigns/statuses';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatPhone } from '@/lib/format';
import { OfferSheet } from './OfferSheet';

export function OfferTable({ campaign }: { campaign: Campaign }): ReactNode {
  const format = useFormat();
  const [editing, setEditing] = useState<{ offer?: Offer } | null>(null);
  const offers = usePagedQuery('listOffers', { query: { campaignId: campaign.id } });
  const columns: Column<Offer>[] = [
    { title: 'Tracking number', cell: (offer) => formatPhone(offer.trackingNumber) },
    {
      title: 'Publisher',
      cell: (offer) => offer.publisherName ?? 'Your own number',
      role: 'subtitle',
    },
    { title: 'Payout', cell: (offer) => format.money(offer.payout) },
    { title: 'Status', cell: (offer) => <Pill {...STATUSES[offer.status]} />, role: 'badge' },
    {
      title: 'Actions',
      role: 'actions',
      cell: (offer) => (
        <Button
          small
          variant="outline"
          label="Edit"
          accessibilityLabel={`Edit offer ${formatPhone(offer.trackingNumber)}`}
          onPress={() => setEditing({ offer })}
        />
      ),
    },
  ];

  return (
    <>
      <DataTable
        query={offers}
        columns={columns}
        header={
          <Row between>
            <Text grow>The numbers that callers dial.</Text>
            <Button small icon="add" label="New offer" onPress={() => setEditing({})} />
          </Row>
        }
        empty={{
          icon: 'call-outline',
          title: 'No offers yet',
          hint: "Add a tracking number, your own or a publisher's.",
        }}
      />
      {editing && (
        <OfferSheet campaign={campaign} offer={editing.offer} onClose={() => setEditing(null)} />
      )}
    </>
  );
}
