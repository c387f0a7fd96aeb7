import { useState, type ReactNode } from 'react';
import { Screen } from '@/components/common/Screen';
import { useCallChoices } from '@/hooks/useCallChoices';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { useServerNow } from '@/hooks/useServerNow';
import { countFilters, filterOf, NO_FILTERS, type CallChoices } from '@/lib/calls/choices';
import { refresh } from '@/lib/queryClient';
import { FeedControls } from './FeedControls';
import { FeedList } from './FeedList';
import { FeedTotals } from './FeedTotals';
import { TodayAtAGlance } from './TodayAtAGlance';

export function CallsScreen(): ReactNode {
  const [choices, choose] = useCallChoices();
  return (
    <Screen title="Calls" scroll={false}>
      {choices && <Calls choices={choices} onChoose={choose} />}
    </Screen>
  );
}

interface Props {
  choices: CallChoices;
  onChoose: (choices: CallChoices) => void;
}

const NO_CALLS = {
  icon: 'call-outline',
  title: 'No calls yet',
  hint: 'Bid on a campaign and add a destination. Calls show up here as they ring.',
} as const;

function Calls({ choices, onChoose }: Props): ReactNode {
  const [paused, setPaused] = useState(false);
  const [search, setSearch] = useState('');
  const [openKey, setOpenKey] = useState<string | null>(null);
  const today = useFormat().localDate(useServerNow(30_000));
  const filter = filterOf(choices, useDebounced(search), today);

  function choose(next: CallChoices): void {
    setOpenKey(null);
    onChoose(next);
  }
  function pause(next: boolean): void {
    setPaused(next);
    if (!next) void refresh(['listCalls', 'getCallSummary']);
  }
  function clear(): void {
    setSearch('');
    choose({ ...choices, ...NO_FILTERS });
  }
  const noMatch = {
    icon: 'search-outline',
    title: 'No calls match',
    hint: 'Try other dates, or fewer filters.',
    action: { label: 'Clear filters', onPress: clear, worksOffline: true },
  } as const;

  return (
    <FeedList
      view={{ filter, grouping: choices.grouping, openKey, today }}
      paused={paused}
      onOpenFolder={setOpenKey}
      empty={filter.search || countFilters(choices) > 0 ? noMatch : NO_CALLS}
      header={
        <>
          <TodayAtAGlance />
          <FeedControls
            {...{ choices, paused, search, today }}
            onChoose={choose}
            onPause={pause}
            onSearch={setSearch}
          />
          <FeedTotals choices={choices} filter={filter} />
        </>
      }
    />
  );
}
