import type { ReviewedApplication } from '@ppc/core/contract/adminApplications';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { DetailRow } from '@/components/common/DetailRow';
import { Divider } from '@/components/common/Divider';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { KIND_LABELS } from '@/constants/accountLabels';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import { confirm } from '@/lib/feedback';
import { formatCount } from '@/lib/format';
import { DECISIONS } from './decisions';
import type { ExplainedDecision } from './ReasonSheet';

interface Props {
  application: ReviewedApplication;
  onExplain: (decision: ExplainedDecision) => void;
}

export function ApplicationCard({ application, onExplain }: Props): ReactNode {
  const { id, legalName, kind, decision, reason, ownerEmail } = application;
  const format = useFormat();
  const approval = useApiMutation('decideApplication', { success: `${legalName} is approved` });

  async function approve(): Promise<void> {
    const message =
      kind === 'publisher' ? 'It can then send calls.' : 'It can then bid and buy calls.';
    if (await confirm({ title: `Approve ${legalName}?`, message, confirmLabel: 'Approve' })) {
      approval.mutate({ params: { id }, body: { decision: 'approved' } });
    }
  }

  return (
    <Card title={legalName} aside={<Pill {...DECISIONS[decision]} />}>
      <DetailRow label="Applying as" value={`${KIND_LABELS[kind]} · ${application.country}`} />
      <DetailRow label="Owner" value={ownerEmail ?? 'Invited'} />
      <DetailRow label="Website" value={application.website.replace(/^https?:\/\//, '')} />
      <DetailRow label="Verticals" value={application.verticals.join(', ')} />
      <DetailRow label="Calls a day" value={formatCount(application.expectedDailyCalls)} />
      <DetailRow label="Submitted" value={format.dayAndTime(application.submittedAt)} />
      {reason !== null && <DetailRow label="Your message" value={reason} />}
      {decision !== 'approved' && (
        <>
          <Divider />
          <Row wrap>
            <Button
              small
              grow
              label="Approve"
              accessibilityLabel={`Approve ${legalName}`}
              pending={approval.isPending}
              onPress={approve}
            />
            <Button
              small
              variant="outline"
              label="Request info"
              accessibilityLabel={`Request info from ${legalName}`}
              onPress={() => onExplain('info_requested')}
            />
            {decision !== 'rejected' && (
              <Button
                small
                variant="quiet"
                label="Reject"
                accessibilityLabel={`Reject ${legalName}`}
                onPress={() => onExplain('rejected')}
              />
            )}
          </Row>
        </>
      )}
    </Card>
  );
}
