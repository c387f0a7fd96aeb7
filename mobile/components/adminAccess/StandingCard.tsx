import type { Workspace } from '@ppc/core/contract/identity';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Pill } from '@/components/common/Pill';
import { KIND_LABELS, WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { formatZone } from '@/lib/dates';
import { confirm } from '@/lib/feedback';

const SUSPENSION = {
  message: 'It gets no new calls and its paid tools lock. Calls in progress finish as usual.',
  confirmLabel: 'Suspend',
  danger: true,
};

export function StandingCard({ workspace }: { workspace: Workspace }): ReactNode {
  const { id, name, kind, status, brand } = workspace;
  const { mutate, isPending } = useApiMutation('updateAdminWorkspace');
  const setStatus = (next: 'approved' | 'suspended'): void =>
    mutate({ params: { id }, body: { status: next } });

  async function askToSuspend(): Promise<void> {
    if (await confirm({ title: `Suspend ${name}?`, ...SUSPENSION })) setStatus('suspended');
  }
  return (
    <Card title="Status" aside={<Pill {...WORKSPACE_STATUS_PILLS[status]} />}>
      <DetailRow label="Kind" value={KIND_LABELS[kind]} />
      {brand && <DetailRow label="Brand" value={brand.name} />}
      <DetailRow label="Country" value={workspace.country} />
      <DetailRow label="Time zone" value={formatZone(workspace.timeZone)} />
      {status === 'suspended' && (
        <Button label="Reinstate" pending={isPending} onPress={() => setStatus('approved')} />
      )}
      {status === 'approved' && kind !== 'platform' && (
        <Button variant="danger" label="Suspend" pending={isPending} onPress={askToSuspend} />
      )}
    </Card>
  );
}
