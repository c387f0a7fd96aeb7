import { WORKSPACE_KINDS, type WorkspaceKind } from '@ppc/core/access/workspaces';
import type { Workspace } from '@ppc/core/contract/identity';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import type { Column } from '@/components/common/TableRow';
import { KIND_LABELS, WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { NewWorkspaceSheet } from './NewWorkspaceSheet';

const KINDS = [
  { value: 'all' as const, label: 'All' },
  ...WORKSPACE_KINDS.filter((kind) => kind !== 'platform').map((kind) => ({
    value: kind,
    label: KIND_LABELS[kind],
  })),
];

const COLUMNS: Column<Workspace>[] = [
  { title: 'Workspace', flex: 2, cell: ({ name }) => name },
  { title: 'Kind', role: 'subtitle', cell: ({ kind }) => KIND_LABELS[kind] },
  {
    title: 'Status',
    role: 'badge',
    cell: ({ status }) => <Pill {...WORKSPACE_STATUS_PILLS[status]} />,
  },
];

const show = ({ id }: Workspace): void => router.push(`/admin-workspace/${id}`);

export function WorkspaceList({
  search,
  searchField,
}: {
  search: string;
  searchField: ReactNode;
}): ReactNode {
  const platform = useWorkspace();
  const [kind, setKind] = useState<WorkspaceKind | 'all'>('all');
  const [isCreating, setIsCreating] = useState(false);
  const filters = { search, kind: kind === 'all' ? undefined : kind };
  const query = usePagedQuery('listAdminWorkspaces', { query: filters }, { keepPrevious: true });
  return (
    <>
      <DataTable
        query={query}
        columns={COLUMNS}
        onRowPress={show}
        empty={{
          icon: 'business-outline',
          title: 'No workspaces match',
          hint: 'Try another name or kind.',
        }}
        header={
          <Stack gap={6}>
            <Row wrap>
              <Button
                small
                icon="add"
                label="Partner or affiliate"
                accessibilityLabel="New partner or affiliate"
                onPress={() => setIsCreating(true)}
              />
              <Button
                small
                worksOffline
                variant="outline"
                label="Admins"
                onPress={() => show(platform)}
              />
            </Row>
            {searchField}
            <ChipGroup label="Kind" options={KINDS} value={kind} onChange={setKind} />
          </Stack>
        }
      />
      {isCreating && <NewWorkspaceSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}
