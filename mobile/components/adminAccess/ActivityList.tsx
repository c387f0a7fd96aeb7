import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { PagedList } from '@/components/common/PagedList';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { formatZone } from '@/lib/dates';

export function ActivityList({ workspaceId }: { workspaceId: string }): ReactNode {
  const query = usePagedQuery('listWorkspaceActivity', { params: { id: workspaceId } });
  const format = useFormat();
  return (
    <PagedList
      query={query}
      header={<Text variant="caption">Times are in {formatZone(format.timeZone)}.</Text>}
      empty={{
        icon: 'time-outline',
        title: 'No activity yet',
        hint: 'What admins and partners do to its money or access is listed here.',
      }}
      renderItem={({ summary, actorName, at }) => (
        <Card>
          <ListRow title={summary} subtitle={`${actorName} · ${format.dateTime(at)}`} />
        </Card>
      )}
    />
  );
}
