import type { CampaignBid } from '@ppc/core/contract/adminCampaigns';
import type { Campaign } from '@ppc/core/contract/campaigns';
import { BLOCKER_LABELS } from '@ppc/core/rules/blockerText';
import { effectiveBufferSec } from '@ppc/core/rules/qualification';
import type { ReactNode } from 'react';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatCount } from '@/lib/format';

export function BidTable({ campaign }: { campaign: Campaign }): ReactNode {
  const format = useFormat();
  const bids = usePagedQuery('listCampaignBids', { params: { id: campaign.id } });
  const columns: Column<CampaignBid>[] = [
    { title: 'Buyer', cell: (bid) => bid.workspaceName, flex: 2 },
    { title: 'Bid', cell: (bid) => format.money(bid.amount) },
    {
      title: 'Buffer',
      cell: (bid) => `${effectiveBufferSec(campaign.bufferSec, bid.bufferSecOverride)} s`,
    },
    {
      title: 'Today',
      cell: (bid) => `${formatCount(bid.callsToday)} of ${formatCount(bid.dailyCap)}`,
    },
    {
      title: 'Standing',
      role: 'subtitle',
      flex: 2,
      cell: ({ blocker }) => (
        <Text color={blocker ? 'amber' : 'green'}>
          {blocker ? BLOCKER_LABELS[blocker] : 'Receiving'}
        </Text>
      ),
    },
  ];

  return (
    <DataTable
      query={bids}
      columns={columns}
      empty={{
        icon: 'pricetags-outline',
        title: 'No bids yet',
        hint: 'Approved buyers can bid while the campaign is active.',
      }}
    />
  );
}
