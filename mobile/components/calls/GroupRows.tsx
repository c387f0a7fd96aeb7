import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Meter } from '@/components/common/Meter';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { useIsWide } from '@/hooks/useIsWide';
import type { FeedItem } from '@/lib/calls/sections';
import { countOf, formatCount } from '@/lib/format';

export function PeriodRow({ title, totals }: Extract<FeedItem, { kind: 'period' }>): ReactNode {
  const { money } = useFormat();
  return (
    <Row between testID="group" style={useIsWide() ? styles.band : styles.heading}>
      <Text variant="label" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text variant="caption" color="grey" style={styles.totals}>
        {totals && `${countOf(totals.calls, 'call')} · ${money(totals.charge)}`}
      </Text>
    </Row>
  );
}

type FolderProps = Extract<FeedItem, { kind: 'folder' }> & { onPress: () => void };

export function FolderRow({ totals, open, most, onPress }: FolderProps): ReactNode {
  const { money } = useFormat();
  const counts = `${countOf(totals.calls, 'call')} · ${formatCount(totals.qualified)} qualified`;
  const action = open ? 'Back to all groups' : 'Show its calls';
  return (
    <Card
      testID="group"
      highlight={open}
      label={`${totals.name}, ${counts}, ${money(totals.charge)}. ${action}`}
      onPress={onPress}
    >
      <Row gap={10}>
        {open && <Icon name="chevron-back" size={20} color="primary" />}
        <Stack grow gap={0}>
          <Text variant="title">{totals.name}</Text>
          <Text variant="caption">{counts}</Text>
        </Stack>
        <Text variant="title" style={styles.totals}>
          {money(totals.charge)}
        </Text>
        {!open && <Icon name="chevron-forward" size={18} color="muted" />}
      </Row>
      {!open && <Meter label="Spend beside the largest group" value={totals.charge} max={most} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 2 },
  totals: { flexShrink: 0 },
  band: {
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.border,
  },
});
