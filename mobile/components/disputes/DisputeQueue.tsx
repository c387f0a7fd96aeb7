import type { QueuedDispute } from '@ppc/core/contract/disputes';
import type { DisputeStatus } from '@ppc/core/rules/disputes';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { ChipGroup } from '@/components/common/ChipGroup';
import { PagedList } from '@/components/common/PagedList';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { STATUS_PILLS } from '@/lib/disputes';
import { DecisionSheet } from './DecisionSheet';
import { DisputedCall } from './DisputedCall';

const STATUSES = [
  { value: 'open', label: 'Open' },
  { value: 'accepted', label: 'Accepted' },
  { value: 'rejected', label: 'Rejected' },
] as const;

/** The admins' queue. It scrolls by itself, so it goes in a `Screen` with `scroll={false}`. */
export function DisputeQueue(): ReactNode {
  const [status, setStatus] = useState<DisputeStatus>('open');
  const [reviewed, setReviewed] = useState<QueuedDispute | null>(null);
  const disputes = usePagedQuery('listAdminDisputes', { query: { status } });
  return (
    <>
      <PagedList
        grid
        query={disputes}
        header={<ChipGroup label="Status" options={STATUSES} value={status} onChange={setStatus} />}
        empty={{
          icon: 'shield-checkmark-outline',
          title: `No ${status} disputes`,
          hint: 'Buyers can dispute a charged call for 7 days. Their disputes come here.',
        }}
        renderItem={(dispute) => (
          <Card>
            <DisputedCall dispute={dispute} />
            <Row between>
              <Pill {...STATUS_PILLS[dispute.status]} />
              {dispute.status === 'open' && (
                <Button
                  small
                  variant="outline"
                  label="Review"
                  accessibilityLabel={`Review the dispute from ${dispute.workspaceName}`}
                  onPress={() => setReviewed(dispute)}
                />
              )}
            </Row>
          </Card>
        )}
      />
      {reviewed && <DecisionSheet dispute={reviewed} onClose={() => setReviewed(null)} />}
    </>
  );
}
