import type { Attempt } from '@ppc/core/contract/adminCalls';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Text } from '@/components/common/Text';
import { useFormat } from '@/hooks/useFormat';
import { BID_OUTCOMES, REJECTIONS } from './callWords';
import { SalePill } from './SalePill';

export function AttemptCard({ attempt }: { attempt: Attempt }): ReactNode {
  const format = useFormat();
  const result = attempt.rejectReason
    ? REJECTIONS[attempt.rejectReason]
    : `Sent to ${attempt.buyerName}, ${attempt.destinationName}`;

  return (
    <Card title={`Attempt ${attempt.attempt}`} aside={<SalePill call={attempt} />}>
      <Text>
        {format.timeWithSeconds(attempt.startedAt)} · {result}
      </Text>
      {attempt.bids.length > 0 && <Text variant="caption">Leading bids and their rank values</Text>}
      {attempt.bids.map(({ bidId, workspaceName, outcome, rankValue }) => (
        <ListRow
          key={bidId}
          icon={outcome === 'won' ? 'checkmark' : 'remove'}
          tone={outcome === 'won' ? 'green' : 'grey'}
          title={workspaceName}
          subtitle={BID_OUTCOMES[outcome]}
          value={format.money(rankValue)}
        />
      ))}
    </Card>
  );
}
