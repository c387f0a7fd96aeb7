import { useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Chip } from '@/components/common/Chip';
import { IconButton } from '@/components/common/IconButton';
import { PauseUpdatesChip } from '@/components/common/PauseUpdatesChip';
import { Row } from '@/components/common/Row';
import { SearchField } from '@/components/common/SearchField';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { countFilters, type CallChoices } from '@/lib/calls/choices';
import { FilterSheet } from './FilterSheet';
import { GroupingSheet } from './GroupingSheet';

interface Props {
  choices: CallChoices;
  paused: boolean;
  search: string;
  today: string;
  onChoose: (choices: CallChoices) => void;
  onPause: (paused: boolean) => void;
  onSearch: (search: string) => void;
}

// Narrower phones reach Today through Filters, and keep the controls on one line.
const FULL_TOOLBAR_WIDTH = 384;

export function FeedControls(props: Props): ReactNode {
  const { choices, paused, search, today, onChoose, onPause, onSearch } = props;
  const [sheet, setSheet] = useState<'filters' | 'grouping' | null>(null);
  const [searching, setSearching] = useState(false);
  const hasRoomForToday = useWindowDimensions().width >= FULL_TOOLBAR_WIDTH;
  const onlyToday = choices.period === 'today';
  const sheetProps = { choices, onChoose, onClose: () => setSheet(null) };

  function toggleSearch(): void {
    onSearch('');
    setSearching(!searching);
  }
  return (
    <Stack gap={6}>
      <Row between wrap gap={4}>
        <Row gap={6}>
          {hasRoomForToday && (
            <Chip
              role="checkbox"
              label="Today"
              selected={onlyToday}
              onPress={() => onChoose({ ...choices, period: onlyToday ? 'all' : 'today' })}
            />
          )}
          <PauseUpdatesChip paused={paused} onChange={onPause} />
        </Row>
        <Row gap={4}>
          <IconButton
            icon="search-outline"
            label="Search"
            active={searching}
            onPress={toggleSearch}
          />
          <IconButton icon="layers-outline" label="Grouping" onPress={() => setSheet('grouping')} />
          <IconButton
            icon="options-outline"
            label="Filters"
            count={countFilters(choices)}
            onPress={() => setSheet('filters')}
          />
        </Row>
      </Row>
      {searching && (
        <SearchField autoFocus label="Caller number" value={search} onChange={onSearch} />
      )}
      {/^\D*[a-z]\D*$/i.test(search) && (
        <Text variant="caption" color="red">
          Search by the digits of a phone number.
        </Text>
      )}
      {paused && (
        <Text variant="caption" role="status">
          Updates are paused. Calls still ring and are charged.
        </Text>
      )}
      {sheet === 'filters' && <FilterSheet {...sheetProps} today={today} />}
      {sheet === 'grouping' && <GroupingSheet {...sheetProps} />}
    </Stack>
  );
}
