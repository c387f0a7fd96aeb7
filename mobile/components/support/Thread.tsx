import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Stack } from '@/components/common/Stack';
import { useApiQuery } from '@/hooks/useApiQuery';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { Bubble } from './Bubble';
import { SUPPORT_POLL_MS, type Desk } from './desks';
import { ReplyCard } from './ReplyCard';

const POLLED = { pollMs: SUPPORT_POLL_MS };

export function Thread({ desk }: { desk: Desk }): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useApiQuery(desk.ticket, { params: { id } }, POLLED);
  const thread = usePagedQuery(desk.messages, { params: { id } }, POLLED);
  return (
    <Screen title="Ticket" subtitle={query.data?.workspaceName} back>
      <QueryState query={query}>
        {(ticket) => (
          <Stack style={{ maxWidth: 760 }}>
            <Card title={ticket.subject} aside={<Pill {...desk.pills[ticket.status]} />} />
            {thread.hasNextPage && (
              <Button
                variant="link"
                label="Show earlier messages"
                pending={thread.isFetchingNextPage}
                onPress={thread.fetchNextPage}
              />
            )}
            <QueryState query={{ ...thread, data: thread.items }}>
              {(newestFirst) =>
                [...newestFirst]
                  .reverse()
                  .map((message) => (
                    <Bubble
                      key={message.id}
                      message={message}
                      isOwnSide={message.fromStaff === desk.isStaff}
                    />
                  ))
              }
            </QueryState>
            <ReplyCard desk={desk} ticket={ticket} />
          </Stack>
        )}
      </QueryState>
    </Screen>
  );
}
