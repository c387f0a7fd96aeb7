import type { CampaignInsights } from '@ppc/core/contract/campaigns';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/common/Card';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatWeekday } from '@/lib/dates';
import { countOf, formatCount } from '@/lib/format';

const BAR_HEIGHT = 72;

function Key({ color, label }: { color: string; label: string }): ReactNode {
  return (
    <Row gap={5}>
      <View style={[styles.swatch, { backgroundColor: color }]} />
      <Text variant="caption">{label}</Text>
    </Row>
  );
}

export function LastDaysCard({ days }: Pick<CampaignInsights, 'days'>): ReactNode {
  const { money } = useFormat();
  const total = (measure: 'calls' | 'qualified' | 'spent'): number =>
    days.reduce((sum, day) => sum + day[measure], 0);
  const [calls, qualified] = [total('calls'), total('qualified')];
  if (calls === 0) {
    return (
      <Card title="Last 7 days">
        <Text variant="caption">You have had no calls from this campaign in the last 7 days.</Text>
      </Card>
    );
  }

  const callHeight = BAR_HEIGHT / Math.max(...days.map((day) => day.calls));
  return (
    <Card
      title="Last 7 days"
      aside={`${Math.round((100 * qualified) / calls)}% qualified · ${money(total('spent'))}`}
    >
      <Row align="flex-end">
        {days.map((day) => (
          <Stack
            key={day.date}
            grow
            gap={2}
            accessible
            role="img"
            aria-label={`${formatWeekday(day.date)}: ${countOf(day.calls, 'call')}, ${day.qualified} qualified, ${money(day.spent)}`}
          >
            <Text variant="caption" weight="medium" color="body" align="center">
              {formatCount(day.calls)}
            </Text>
            <View style={[styles.bar, { height: day.calls * callHeight }]}>
              <View
                style={{ height: day.qualified * callHeight, backgroundColor: colors.primary }}
              />
            </View>
            <Text variant="caption" align="center" style={styles.day}>
              {formatWeekday(day.date)}
            </Text>
          </Stack>
        ))}
      </Row>
      <Row wrap gap={14} style={styles.keys}>
        <Key color={colors.primary} label={`${formatCount(qualified)} qualified`} />
        <Key color={colors.onNavy} label={`${formatCount(calls - qualified)} short or missed`} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: 2,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderTopLeftRadius: 5,
    borderTopRightRadius: 5,
    backgroundColor: colors.onNavy,
  },
  day: { marginHorizontal: -4 },
  keys: { justifyContent: 'center', rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
