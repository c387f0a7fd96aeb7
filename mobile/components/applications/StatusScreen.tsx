import type { WorkspaceStatus } from '@ppc/core/access/workspaces';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Columns } from '@/components/common/Columns';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { WORKSPACE_STATUS_PILLS } from '@/constants/accountLabels';
import type { IconName } from '@/constants/theme';
import { useCan } from '@/hooks/useCan';
import { useRefresh } from '@/hooks/useRefresh';
import { useWorkspace } from '@/hooks/useWorkspace';
import { ApplicationCard } from './ApplicationCard';

const EXPLANATIONS: Record<WorkspaceStatus, { icon: IconName; text: string }> = {
  draft: { icon: 'create-outline', text: 'This workspace has not applied yet.' },
  pending_review: {
    icon: 'time-outline',
    text: 'An admin is reviewing your application. You can look around and invite your team meanwhile.',
  },
  info_requested: {
    icon: 'help-circle-outline',
    text: 'The review continues once an owner has resubmitted the application.',
  },
  approved: { icon: 'checkmark-circle-outline', text: 'Your workspace is in good standing.' },
  rejected: {
    icon: 'close-circle-outline',
    text: 'Your application was not approved. You may apply again from the list of workspaces.',
  },
  suspended: {
    icon: 'pause-circle-outline',
    text: 'No calls are routed until an admin reinstates this workspace. Your records are kept.',
  },
};

export function StatusScreen(): ReactNode {
  const { status } = useWorkspace();
  const { refreshing, onRefresh } = useRefresh();
  const hasApplication = useCan('application.read');
  const hasSupport = useCan('support.use');
  const { label, tone } = WORKSPACE_STATUS_PILLS[status];
  const { icon, text } = EXPLANATIONS[status];
  return (
    <Screen title="Status" hideStatus>
      <Columns>
        <Card>
          <Row gap={12}>
            <IconTile icon={icon} tone={tone} size={46} />
            <Text role="heading" aria-level={2} variant="heading">
              {label}
            </Text>
          </Row>
          <Text>{text}</Text>
          <Row wrap>
            {status !== 'approved' && (
              <Button
                small
                variant="outline"
                label="Check again"
                pending={refreshing}
                onPress={onRefresh}
              />
            )}
            {hasSupport && (
              <Button
                small
                worksOffline
                variant="quiet"
                label="Contact support"
                onPress={() => router.navigate('/support')}
              />
            )}
          </Row>
        </Card>
        {hasApplication && <ApplicationCard />}
      </Columns>
    </Screen>
  );
}
