import type { Overview } from '@ppc/core/contract/adminOverview';
import type { ReactNode } from 'react';
import { HeroCard } from '@/components/common/HeroCard';
import { Pill } from '@/components/common/Pill';
import { StatGrid } from '@/components/common/StatGrid';
import { useFormat } from '@/hooks/useFormat';
import { formatCount } from '@/lib/format';

export function LiveBoard({
  overview,
  isPaused,
}: {
  overview: Overview;
  isPaused: boolean;
}): ReactNode {
  const format = useFormat();
  return (
    <>
      <HeroCard
        label="Revenue today"
        value={format.money(overview.revenueToday)}
        aside={
          isPaused ? <Pill label="Paused" tone="grey" /> : <Pill label="Live" tone="green" dot />
        }
        figures={[
          { label: 'Calls today', value: formatCount(overview.callsToday) },
          { label: 'Qualified', value: formatCount(overview.qualifiedToday) },
          { label: 'Unsold', value: formatCount(overview.unsoldToday) },
        ]}
      />
      <StatGrid
        stats={[
          {
            icon: 'call-outline',
            tone: 'blue',
            label: 'Active calls',
            value: formatCount(overview.activeCalls),
          },
          {
            icon: 'pulse-outline',
            tone: 'violet',
            label: 'Calls per minute',
            value: formatCount(overview.callsPerMinute),
          },
        ]}
      />
    </>
  );
}
