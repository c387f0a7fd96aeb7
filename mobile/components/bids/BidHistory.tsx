import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { QueryState } from '@/components/common/QueryState';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { describeChange } from './describe';

const CHANGES_AT_A_TIME = 5;

export function BidHistory({ bidId }: { bidId: string }): ReactNode {
  const { money, dayAndTime } = useFormat();
  const history = usePagedQuery('listBidChanges', {
    params: { id: bidId },
    query: { limit: CHANGES_AT_A_TIME },
  });
  return (
    <Card title="Bid history">
      <QueryState query={{ ...history, data: history.items }}>
        {(changes) =>
          changes.map((change) => (
            <Stack key={change.id} gap={0}>
              {describeChange(change, money).map((line) => (
                <Text key={line} variant="label" weight="medium">
                  {line}
                </Text>
              ))}
              <Text variant="caption">{`${change.userName} · ${dayAndTime(change.createdAt)}`}</Text>
            </Stack>
          ))
        }
      </QueryState>
      {history.hasNextPage && (
        <Button
          variant="link"
          label="Show earlier changes"
          pending={history.isFetchingNextPage}
          onPress={history.fetchNextPage}
        />
      )}
    </Card>
  );
}
