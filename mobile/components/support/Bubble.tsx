import type { TicketMessage } from '@ppc/core/contract/support';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/common/Text';
import { colors, radii, tints } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export function Bubble({
  message,
  isOwnSide,
}: {
  message: TicketMessage;
  isOwnSide: boolean;
}): ReactNode {
  const { authorName, fromStaff, body, createdAt } = message;
  const format = useFormat();
  return (
    <View style={[styles.bubble, isOwnSide ? styles.own : styles.other]}>
      <Text selectable color={isOwnSide ? 'white' : 'ink'}>
        {body}
      </Text>
      <Text variant="caption" color={isOwnSide ? 'onNavy' : 'grey'}>
        {authorName}
        {fromStaff && ' (support)'} · {format.dayAndTime(createdAt)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: { maxWidth: '86%', gap: 4, padding: 12, borderRadius: radii.card },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: 4, backgroundColor: colors.primary },
  other: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: tints.blue.fill,
  },
});
