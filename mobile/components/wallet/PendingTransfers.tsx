import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { CopyableText } from '@/components/common/CopyableText';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { WALLET_POLLING } from './polling';

export function PendingTransfers(): ReactNode {
  const { data } = useApiQuery('listFundings', { query: { status: 'pending' } }, WALLET_POLLING);
  const { money, date } = useFormat();
  const [latest] = data?.items ?? [];
  if (!data || !latest) return null;
  return (
    <Card title="Waiting for your transfer">
      <Text selectable>{latest.instructions}</Text>
      {data.items.map(({ id, amount, createdAt, reference }) => (
        <Stack key={id} gap={4}>
          <Text variant="label">{`${money(amount)}, requested ${date(createdAt)}`}</Text>
          <CopyableText label="Reference" value={reference} />
        </Stack>
      ))}
      <Text variant="caption">Your balance rises once we confirm that the money has arrived.</Text>
    </Card>
  );
}
