import type { Application } from '@ppc/core/contract/applications';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { QueryState } from '@/components/common/QueryState';
import { KIND_LABELS } from '@/constants/accountLabels';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatCount } from '@/lib/format';
import { ResubmitSheet } from './ResubmitSheet';

const REASON_BANNERS = {
  info_requested: { tone: 'blue', icon: 'help-circle-outline', title: 'The reviewer asks' },
  rejected: { tone: 'red', icon: 'close-circle-outline', title: 'Reason' },
  pending: null,
  approved: null,
} as const;

export function ApplicationCard(): ReactNode {
  const query = useApiQuery('listApplications', {});
  return (
    <QueryState query={query}>
      {({ items: [first] }) => first && <Answers application={first} />}
    </QueryState>
  );
}

function Answers({ application }: { application: Application }): ReactNode {
  const { decision, reason } = application;
  const { kind, country } = useWorkspace();
  const format = useFormat();
  const canEdit = useCan('application.write') && decision === 'info_requested';
  const [isEditing, setIsEditing] = useState(false);
  const banner = REASON_BANNERS[decision];
  return (
    <Card title="Your application">
      {banner && reason && <Banner {...banner} message={reason} />}
      {canEdit && <Button label="Edit and resubmit" onPress={() => setIsEditing(true)} />}
      <DetailRow label="Legal name" value={application.legalName} />
      <DetailRow label="Kind" value={KIND_LABELS[kind]} />
      <DetailRow label="Country" value={country} />
      <DetailRow label="Website" value={application.website} />
      <DetailRow label="Expected daily calls" value={formatCount(application.expectedDailyCalls)} />
      <DetailRow label="Verticals" value={application.verticals.join(', ')} />
      <DetailRow label="Submitted" value={format.dateTime(application.submittedAt)} />
      {isEditing && <ResubmitSheet application={application} onClose={() => setIsEditing(false)} />}
    </Card>
  );
}
