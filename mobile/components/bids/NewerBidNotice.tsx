import type { OwnBid } from '@ppc/core/contract/bids';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { radii, tints } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { countOf } from '@/lib/format';
import { describeScope, describeTerms } from './describe';

export function NewerBidNotice({ bid, onTake }: { bid: OwnBid; onTake: () => void }): ReactNode {
  const { money } = useFormat();
  const saved = [
    describeTerms(bid, money),
    `${countOf(bid.dailyCap, 'call')} a day`,
    bid.geo.length + bid.destinationIds.length > 0 && describeScope(bid),
    bid.status === 'paused' && 'paused',
  ];
  return (
    <Stack role="status" gap={0} style={styles.panel}>
      <Text variant="caption" weight="semibold" color="amber">
        The bid is now
      </Text>
      <Text variant="label">{saved.filter(Boolean).join(' · ')}</Text>
      <Row>
        <Text grow variant="caption" color="body">
          Your own changes are kept below. Save again to apply them.
        </Text>
        <Button small worksOffline variant="outline" label="Use theirs" onPress={onTake} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: 12,
    paddingBottom: 8,
    borderRadius: radii.button,
    backgroundColor: tints.amber.fill,
  },
});
