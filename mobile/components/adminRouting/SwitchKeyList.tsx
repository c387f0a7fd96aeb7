import type { SwitchKey } from '@ppc/core/contract/adminRouting';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import type { Column } from '@/components/common/TableRow';
import { Text } from '@/components/common/Text';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { confirm } from '@/lib/feedback';
import { SwitchKeySheet } from './SwitchKeySheet';

export function SwitchKeyList(): ReactNode {
  const format = useFormat();
  const [isAdding, setAdding] = useState(false);
  const keys = usePagedQuery('listSwitchKeys', {});
  const revocation = useApiMutation('revokeSwitchKey', { success: 'Key revoked' });

  async function revoke({ id, name }: SwitchKey): Promise<void> {
    const message = 'A switch that uses it can route no more calls. This cannot be undone.';
    if (
      await confirm({ title: `Revoke ${name}?`, message, confirmLabel: 'Revoke', danger: true })
    ) {
      revocation.mutate({ params: { id } });
    }
  }

  const columns: Column<SwitchKey>[] = [
    { title: 'Name', cell: (key) => key.name, flex: 2 },
    { title: 'Created', cell: (key) => format.dateTime(key.createdAt), role: 'subtitle', flex: 2 },
    {
      title: 'Status',
      role: 'badge',
      cell: (key) =>
        key.revokedAt ? <Pill label="Revoked" tone="grey" /> : <Pill label="Active" tone="green" />,
    },
    {
      title: 'Actions',
      role: 'actions',
      cell: (key) =>
        !key.revokedAt && (
          <Button
            small
            variant="quiet"
            label="Revoke"
            accessibilityLabel={`Revoke ${key.name}`}
            onPress={() => revoke(key)}
          />
        ),
    },
  ];

  return (
    <>
      <DataTable
        query={keys}
        columns={columns}
        header={
          <Row between>
            <Text grow>What your phone switches sign in with.</Text>
            <Button small icon="add" label="New key" onPress={() => setAdding(true)} />
          </Row>
        }
        empty={{
          icon: 'key-outline',
          title: 'No switch keys',
          hint: 'Create one, and give it to your phone switch as SWITCH_KEY.',
        }}
      />
      {isAdding && <SwitchKeySheet onClose={() => setAdding(false)} />}
    </>
  );
}
