import { useState, type ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateInput } from '@/components/common/form/DateInput';
import { SearchField } from '@/components/common/SearchField';
import { Stack } from '@/components/common/Stack';
import { useDebounced } from '@/hooks/useDebounced';
import { useFormat } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { MarketCallTable } from './MarketCallTable';

const KINDS = [
  { value: 'all' as const, label: 'All' },
  { value: 'active' as const, label: 'Ringing or live' },
  { value: 'unsold' as const, label: 'Unsold' },
];

export function CallFinder(): ReactNode {
  const [typed, setTyped] = useState('');
  const [kind, setKind] = useState<(typeof KINDS)[number]['value']>('all');
  const [lastDay, setLastDay] = useState<string>();
  const today = useFormat().localDate(useNow(60_000));
  const search = useDebounced(typed);

  return (
    <MarketCallTable
      filter={{ search, only: kind === 'all' ? undefined : kind, to: lastDay }}
      header={
        <Stack>
          <SearchField label="Caller's number or call id" value={typed} onChange={setTyped} />
          <ChipGroup label="Calls shown" options={KINDS} value={kind} onChange={setKind} />
          <DateInput label="On or before" value={lastDay ?? today} onChange={setLastDay} />
        </Stack>
      }
      empty={{
        icon: 'search-outline',
        title: 'No calls match',
        hint: "Search by a caller's whole number, a call's id or the switch's id for it.",
      }}
    />
  );
}
