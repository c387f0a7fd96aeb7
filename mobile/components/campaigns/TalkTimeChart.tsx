import { shareOutlasting, type TalkTimes } from '@ppc/core/rules/talkTimes';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';

const MOST_BARS = 24;

/** The open-ended last step is left out: it would dwarf the rest. */
function toBars({
  stepSec,
  counts,
}: TalkTimes): { middleSec: number; toSec: number; calls: number }[] {
  const closed = counts.slice(0, -1);
  const stepsPerBar = Math.ceil(closed.length / MOST_BARS);
  return Array.from({ length: Math.floor(closed.length / stepsPerBar) }, (_, bar) => ({
    middleSec: (bar + 0.5) * stepsPerBar * stepSec,
    toSec: (bar + 1) * stepsPerBar * stepSec,
    calls: closed
      .slice(bar * stepsPerBar, (bar + 1) * stepsPerBar)
      .reduce((sum, calls) => sum + calls),
  }));
}

interface Props {
  talkTimes: TalkTimes;
  bufferSec: number;
  /** Taller, with its scale. */
  large?: boolean;
}

/** Recent calls by length, with those that would be charged drawn dark. */
export function TalkTimeChart({ talkTimes, bufferSec, large }: Props): ReactNode {
  const height = large ? 64 : 40;
  const bars = toBars(talkTimes);
  const peak = Math.max(1, ...bars.map(({ calls }) => calls));
  const percent = Math.round(100 * shareOutlasting(talkTimes, bufferSec));
  const about = bufferSec % talkTimes.stepSec === 0 ? '' : 'About ';
  return (
    <Stack gap={4}>
      <Row aria-hidden gap={3} align="flex-end" style={{ height }}>
        {bars.map(({ middleSec, calls }) => (
          <View
            key={middleSec}
            style={[
              styles.bar,
              middleSec >= bufferSec && styles.charged,
              { height: (height * calls) / peak },
            ]}
          />
        ))}
      </Row>
      {large && (
        <Row aria-hidden between>
          {[0, 0.5, 1].map((part) => (
            <Text
              key={part}
              variant="caption"
            >{`${Math.round(part * (bars.at(-1)?.toSec ?? 0))} s`}</Text>
          ))}
        </Row>
      )}
      <Text
        variant="caption"
        color={large ? 'body' : 'muted'}
      >{`${about}${percent}% of this campaign's calls last ${bufferSec} s or more`}</Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: {
    flex: 1,
    minHeight: 2,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.onNavy,
  },
  charged: { backgroundColor: colors.primary },
});
