import type { MarketDay } from '@ppc/core/contract/adminOverview';
import { StyleSheet, View } from 'react-native';
// The package's index would bundle every kind of chart.
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { useState, type ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { formatWeekday } from '@/lib/dates';
import { colors, fonts } from '@/constants/theme';

const SECTIONS = 4;
const HEIGHT = 140;
const END_GAP = 10;
const AXIS_CHARACTER_WIDTH = 8;

/** The smallest of 1, 2, 3, 5, 10, 20… whose sections reach the peak. */
function roundStep(peak: number, smallest: number): number {
  const least = Math.max(peak / SECTIONS, smallest);
  const power = 10 ** Math.floor(Math.log10(least));
  return power * ([1, 2, 3, 5].find((factor) => factor * power >= least) ?? 10);
}

interface Props {
  title: string;
  days: MarketDay[];
  measure: 'calls' | 'revenue';
  show: (value: number) => string;
  color: string;
}

export function DayBars({ title, days, measure, show, color }: Props): ReactNode {
  const [width, setWidth] = useState(0);
  const bars = days.map((day) => ({ value: day[measure], label: formatWeekday(day.date) }));
  const values = bars.map((bar) => bar.value);
  const step = roundStep(Math.max(...values), measure === 'revenue' ? 100 : 1);
  const marks = Array.from({ length: SECTIONS + 1 }, (_, index) =>
    show(index * step).replace(/[.,]00(?!\d)/, ''),
  );
  const axisWidth = AXIS_CHARACTER_WIDTH * (Math.max(...marks.map((mark) => mark.length)) + 1);
  const slot = (width - axisWidth - END_GAP) / days.length;

  return (
    <Card title={title} aside={show(values.reduce((sum, value) => sum + value, 0))}>
      <View
        accessible
        role="img"
        aria-label={`${title}: ${bars.map((bar) => `${bar.label} ${show(bar.value)}`).join(', ')}`}
        style={styles.frame}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <BarChart
            data={bars}
            width={width - axisWidth}
            height={HEIGHT}
            barWidth={slot * 0.6}
            spacing={slot * 0.4}
            initialSpacing={slot * 0.1}
            endSpacing={0}
            frontColor={color}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            maxValue={step * SECTIONS}
            noOfSections={SECTIONS}
            yAxisLabelTexts={marks}
            yAxisLabelWidth={axisWidth}
            yAxisThickness={0}
            yAxisTextStyle={styles.label}
            xAxisLabelTextStyle={styles.label}
            xAxisColor={colors.border}
            rulesColor={colors.border}
            disableScroll
            disablePress
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { minHeight: HEIGHT + 40, overflow: 'hidden' },
  label: { color: colors.muted, fontFamily: fonts.regular, fontSize: 12 },
});
