import type { RoutedDestination } from '@ppc/core/contract/adminRouting';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { RoutingSheet } from './RoutingSheet';

export function RoutingTable({ campaignId }: { campaignId: string }): ReactNode {
  const [editing, setEditing] = useState<RoutedDestination | null>(null);
  const destinations = usePagedQuery('listRoutedDestinations', { params: { id: campaignId } });
  const columns: Column<RoutedDestination>[] = [
    { title: 'Destination', cell: (row) => row.destinationName, flex: 2 },
    { title: 'Buyer', cell: (row) => row.workspaceName, role: 'subtitle', flex: 2 },
    { title: 'Priority', cell: (row) => String(row.priority) },
    { title: 'Weight', cell: (row) => String(row.weight) },
    { title: 'Concurrency cap', cell: (row) => String(row.concurrencyCap ?? 'None') },
    {
      title: 'Actions',
      role: 'actions',
      cell: (row) => (
        <Button
          small
          variant="outline"
          label="Edit"
          accessibilityLabel={`Edit routing of ${row.destinationName}, ${row.workspaceName}`}
          onPress={() => setEditing(row)}
        />
      ),
    },
  ];

  return (
    <>
      <DataTable
        query={destinations}
        columns={columns}
        keyOf={(row) => row.destinationId}
        header={
          <Text>
            A call goes to the lowest priority number, then to the best bid. Weight settles ties.
          </Text>
        }
        empty={{
          icon: 'git-branch-outline',
          title: 'No destinations yet',
          hint: "A buyer's destinations appear here once it bids.",
        }}
      />
      {editing && <RoutingSheet destination={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
