import type { ManagedCampaign } from '@ppc/core/contract/adminCampaigns';
import { CAMPAIGN_STATUSES } from '@ppc/core/contract/campaigns';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { countOf } from '@/lib/format';
import { CampaignSheet } from './CampaignSheet';
import { STATUSES, statusOptions } from './statuses';

const FILTERS = [{ value: 'all' as const, label: 'All' }, ...statusOptions(CAMPAIGN_STATUSES)];

export function CampaignTable(): ReactNode {
  const format = useFormat();
  const [status, setStatus] = useState<ManagedCampaign['status'] | 'all'>('all');
  const [isAdding, setAdding] = useState(false);
  const campaigns = usePagedQuery('listAdminCampaigns', {
    query: { status: status === 'all' ? undefined : status },
  });
  const columns: Column<ManagedCampaign>[] = [
    { title: 'Campaign', cell: (row) => row.name, flex: 2 },
    { title: 'Vertical', cell: (row) => row.vertical, role: 'subtitle' },
    {
      title: 'Terms',
      cell: (row) => `From ${format.money(row.minBid)} · ${row.bufferSec} s buffer`,
      flex: 2,
    },
    {
      title: 'Activity',
      cell: (row) => `${countOf(row.bids, 'bid')} · ${countOf(row.offers, 'offer')}`,
    },
    { title: 'Status', cell: (row) => <Pill {...STATUSES[row.status]} />, role: 'badge' },
  ];

  return (
    <>
      <DataTable
        query={campaigns}
        columns={columns}
        onRowPress={({ id }) => router.push(`/admin-campaign/${id}`)}
        header={
          <Stack>
            <Row between>
              <Text grow>What buyers bid on.</Text>
              <Button small icon="add" label="New campaign" onPress={() => setAdding(true)} />
            </Row>
            <ChipGroup label="Status" options={FILTERS} value={status} onChange={setStatus} />
          </Stack>
        }
        empty={{
          icon: 'megaphone-outline',
          title: 'No campaigns match',
          hint: 'Create a campaign, then give it a tracking number.',
        }}
      />
      {isAdding && <CampaignSheet onClose={() => setAdding(false)} />}
    </>
  );
}
