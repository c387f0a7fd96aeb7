import type { Destination } from '@ppc/core/contract/destinations';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Divider } from '@/components/common/Divider';
import { ListRow } from '@/components/common/ListRow';
import { Pill } from '@/components/common/Pill';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import { countOf, formatPhone } from '@/lib/format';
import { describeHours } from './hours';

const STATES = {
  paused_by_workspace: { label: 'Paused by workspace', tone: 'amber' },
  off: { label: 'Off', tone: 'grey' },
  closed: { label: 'Closed', tone: 'blue' },
  lines_busy: { label: 'Lines busy', tone: 'orange' },
  receiving: { label: 'Receiving', tone: 'green' },
} as const;

export function DestinationCard({
  destination,
  onEdit,
}: {
  destination: Destination;
  onEdit: () => void;
}): ReactNode {
  const { id, name, target, hours, state, linesInUse, concurrencyCap } = destination;
  const mayChange = useCan('receiving.write');
  const update = useApiMutation('updateDestination');
  return (
    <Card style={styles.card}>
      <ListRow
        icon={target.startsWith('+') ? 'call-outline' : 'server-outline'}
        tone={STATES[state].tone}
        title={name}
        subtitle={formatPhone(target)}
        trailing={
          <Toggle
            label={`Send calls to ${name}`}
            value={destination.enabled}
            disabled={!mayChange || update.isPending}
            onChange={(enabled) => update.mutate({ params: { id }, body: { enabled } })}
          />
        }
      />
      <Stack gap={0} style={{ flexGrow: 1 }}>
        <Text variant="caption">{describeHours(hours)}</Text>
        <Text variant="caption">{`${linesInUse} of ${countOf(concurrencyCap, 'line')} in use`}</Text>
      </Stack>
      <Stack gap={6}>
        <Divider />
        <Row between>
          <Pill {...STATES[state]} />
          <Button
            small
            variant="outline"
            label="Edit"
            accessibilityLabel={`Edit ${name}`}
            disabled={!mayChange}
            onPress={onEdit}
          />
        </Row>
      </Stack>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, paddingTop: 12, paddingBottom: 8 } });
