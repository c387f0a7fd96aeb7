import type { Call } from '@ppc/core/contract/calls';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { IconTile } from '@/components/common/IconTile';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { colors, space } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { areaOf, isInFlight, lengthText, outcomeOf, progressText } from '@/lib/calls/outcome';
import { STATUS_PILLS } from '@/lib/disputes';
import { BufferMeter } from './BufferMeter';
import { openCall } from './openCall';
import { OutcomePill } from './OutcomePill';
import { Ticking } from './Ticking';

/** Ringing, live and ended calls are the same height, so that a change moves no other row. */
export function CallCard({ call, when }: { call: Call; when: string }): ReactNode {
  const { money } = useFormat();
  const { icon, tone } = outcomeOf(call);
  const { repeatOfCallId, dispute, bufferSec } = call;
  return (
    <Card testID="call" highlight={isInFlight(call)} style={styles.card}>
      <Touchable onPress={() => openCall(call.id)} style={styles.main}>
        <IconTile icon={icon} tone={tone} />
        <Ticking call={call}>
          {(talkSec) => (
            <>
              <Stack grow gap={0}>
                <Text weight="semibold" color="ink" numberOfLines={1}>
                  {areaOf(call)}
                </Text>
                <Text variant="caption" numberOfLines={1}>
                  {call.campaignName}
                </Text>
                <Text variant="caption">{`${when} · ${lengthText(call, talkSec)}`}</Text>
              </Stack>
              <Stack gap={3} align="flex-end">
                {!isInFlight(call) && <Text variant="title">{money(call.charge)}</Text>}
                <OutcomePill call={call} />
                {call.state === 'live' && (
                  <Stack gap={2}>
                    <Text variant="caption" color="body" align="right" style={styles.countdown}>
                      {progressText(talkSec, bufferSec)}
                    </Text>
                    <BufferMeter talkSec={talkSec} bufferSec={bufferSec} />
                  </Stack>
                )}
              </Stack>
            </>
          )}
        </Ticking>
      </Touchable>
      {dispute && (
        <Text variant="caption" color={STATUS_PILLS[dispute.status].tone} style={styles.dispute}>
          {STATUS_PILLS[dispute.status].label}
        </Text>
      )}
      {repeatOfCallId && (
        <Touchable role="link" onPress={() => openCall(repeatOfCallId)} style={styles.repeat}>
          <Icon name="repeat" size={16} color="amber" />
          <Text grow variant="caption" weight="semibold" color="amber">
            Repeat caller
          </Text>
          <Row gap={2}>
            <Text variant="caption">Earlier call</Text>
            <Icon name="chevron-forward" size={14} color="muted" />
          </Row>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0 },
  main: { flexDirection: 'row', alignItems: 'center', gap: 10, padding: 12, paddingVertical: 9 },
  countdown: { minWidth: 104 },
  dispute: { marginTop: -9, paddingBottom: 9, paddingLeft: 62 },
  repeat: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: space.target,
    marginHorizontal: 12,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
});
