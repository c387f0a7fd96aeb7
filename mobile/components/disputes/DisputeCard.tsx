import type { Call } from '@ppc/core/contract/calls';
import type { Dispute } from '@ppc/core/contract/disputes';
import { DISPUTE_WINDOW_MS, whyNotDisputable } from '@ppc/core/rules/disputes';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useCan } from '@/hooks/useCan';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { STATUS_PILLS } from '@/lib/disputes';
import { DisputeSheet } from './DisputeSheet';
import { DisputeStory } from './DisputeStory';

/** The Dispute button with its deadline, or the dispute's status in its place. */
export function DisputeCard({ call }: { call: Call }): ReactNode {
  const [writing, setWriting] = useState(false);
  const { dateTime } = useFormat();
  const allowed = useCan('disputes.use');
  const refusal = whyNotDisputable(call, useServerNow(30_000));
  if (call.dispute) return <Status dispute={call.dispute} chargeCents={call.charge} />;
  if (!allowed || refusal === 'not_charged') return null;

  const deadline = dateTime(call.startedAt + DISPUTE_WINDOW_MS);
  return (
    <Card>
      <Row>
        <Stack grow gap={0}>
          <Text variant="title">Something wrong?</Text>
          <Text variant="caption">
            {refusal
              ? `The time to dispute ended ${deadline}`
              : `You can dispute until ${deadline}`}
          </Text>
        </Stack>
        {!refusal && (
          <Button small variant="outline" label="Dispute" onPress={() => setWriting(true)} />
        )}
      </Row>
      {writing && <DisputeSheet call={call} onClose={() => setWriting(false)} />}
    </Card>
  );
}

function Status({ dispute, chargeCents }: { dispute: Dispute; chargeCents: number }): ReactNode {
  const charge = useFormat().money(chargeCents);
  const meaning = {
    open: 'An admin will review the call.',
    accepted: `${charge} was credited to your wallet.`,
    rejected: `The ${charge} charge stands.`,
  };
  return (
    <Card title="Your dispute" aside={<Pill {...STATUS_PILLS[dispute.status]} />}>
      <DisputeStory dispute={dispute} />
      <Text variant="label" color={STATUS_PILLS[dispute.status].tone}>
        {meaning[dispute.status]}
      </Text>
    </Card>
  );
}
