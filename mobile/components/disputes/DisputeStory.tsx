import type { Dispute } from '@ppc/core/contract/disputes';
import type { ReactNode } from 'react';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { REASON_LABELS } from '@/lib/disputes';

/** What the buyer claimed, and what the admin answered. */
export function DisputeStory({ dispute }: { dispute: Dispute }): ReactNode {
  return (
    <Stack gap={2}>
      <Text variant="label">{REASON_LABELS[dispute.reason]}</Text>
      {dispute.note ? <Text>“{dispute.note}”</Text> : null}
      {dispute.decisionNote ? (
        <Text color="muted">Admin’s note: {dispute.decisionNote}</Text>
      ) : null}
    </Stack>
  );
}
