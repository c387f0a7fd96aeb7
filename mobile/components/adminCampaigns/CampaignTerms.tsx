import type { ManagedCampaign } from '@ppc/core/contract/adminCampaigns';
import { regionName } from '@ppc/core/rules/regions';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/lib/feedback';
import { CampaignSheet } from './CampaignSheet';
import { STATUSES } from './statuses';

export function CampaignTerms({ campaign }: { campaign: ManagedCampaign }): ReactNode {
  const { id, name, status } = campaign;
  const format = useFormat();
  const [isEditing, setEditing] = useState(false);
  const update = useApiMutation('updateCampaign', { success: 'Campaign saved' });
  const deletion = useApiMutation('deleteCampaign', {
    success: 'Campaign deleted',
    refreshes: ['listAdminCampaigns'],
    onSuccess: () => router.dismissTo('/marketplace'),
  });
  const setStatus = (next: ManagedCampaign['status']): void =>
    update.mutate({ params: { id }, body: { status: next } });

  async function archive(): Promise<void> {
    const message = 'It takes no more calls. Its bids and history are kept.';
    if (await confirm({ title: `Archive ${name}?`, message, confirmLabel: 'Archive' }))
      setStatus('archived');
  }

  async function remove(): Promise<void> {
    const message = 'Its offers are deleted with it. This cannot be undone.';
    if (
      await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true })
    ) {
      deletion.mutate({ params: { id } });
    }
  }

  return (
    <Card title="Terms" aside={<Pill {...STATUSES[status]} />}>
      <DetailRow label="Minimum bid" value={format.money(campaign.minBid)} />
      <DetailRow label="Buffer" value={`${campaign.bufferSec} s`} />
      <DetailRow label="Longest buffer" value={`${campaign.maxBufferSec} s`} />
      <DetailRow label="Regions" value={campaign.geo.map(regionName).join(', ') || 'Anywhere'} />
      <DetailRow label="Calls are recorded" value={campaign.record ? 'Yes' : 'No'} />
      <DetailRow label="Campaign ID" value={id} />
      <Divider />
      <Row wrap>
        <Button
          small
          label="Edit"
          accessibilityLabel="Edit campaign"
          onPress={() => setEditing(true)}
        />
        <Button
          small
          variant="outline"
          label={status === 'active' ? 'Pause' : 'Activate'}
          pending={update.isPending}
          onPress={() => setStatus(status === 'active' ? 'paused' : 'active')}
        />
        {status !== 'archived' && (
          <Button small variant="quiet" label="Archive" onPress={archive} />
        )}
        {campaign.bids === 0 && (
          <Button
            small
            variant="quiet"
            label="Delete"
            pending={deletion.isPending}
            onPress={remove}
          />
        )}
      </Row>
      {isEditing && <CampaignSheet campaign={campaign} onClose={() => setEditing(false)} />}
    </Card>
  );
}
