import type { MarketDay } from '@ppc/core/contract/adminOverview';
import type { ReactNode } from 'react';
import { Columns } from '@/components/common/Columns';
import { useFormat } from '@/hooks/useFormat';
import { colors } from '@/constants/theme';
import { formatCount } from '@/lib/format';
import { DayBars } from './DayBars';

export function WeekChart({ days }: { days: MarketDay[] }): ReactNode {
  const { money } = useFormat();
  return (
    <Columns>
      <DayBars
        title="Calls, last 7 days"
        days={days}
        measure="calls"
        show={formatCount}
        color={colors.primary}
      />
      <DayBars
        title="Revenue, last 7 days"
        days={days}
        measure="revenue"
        show={money}
        color={colors.accent}
      />
    </Columns>
  );
}
