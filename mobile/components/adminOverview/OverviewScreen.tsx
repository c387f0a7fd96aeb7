import { useState, type ReactNode } from 'react';
import { PauseUpdatesChip } from '@/components/common/PauseUpdatesChip';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useWorkspace } from '@/hooks/useWorkspace';
import { formatZone } from '@/lib/dates';
import { LiveBoard } from './LiveBoard';
import { WeekChart } from './WeekChart';

const BOARD_POLL_MS = 5000;
const CHART_POLL_MS = 60_000;

export function OverviewScreen(): ReactNode {
  const { timeZone } = useWorkspace();
  const [isPaused, setPaused] = useState(false);
  const board = useApiQuery('getOverview', {}, { pollMs: isPaused ? undefined : BOARD_POLL_MS });
  const week = useApiQuery('getOverviewDays', {}, { pollMs: isPaused ? undefined : CHART_POLL_MS });

  return (
    <Screen title="Overview" subtitle={`${formatZone(timeZone)} time`}>
      <SectionTitle
        title="Live board"
        aside={<PauseUpdatesChip paused={isPaused} onChange={setPaused} />}
      />
      <QueryState query={board}>
        {(overview) => (
          <>
            <LiveBoard overview={overview} isPaused={isPaused} />
            <QueryState query={week}>{({ days }) => <WeekChart days={days} />}</QueryState>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
