import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { DateInput } from '@/components/common/form/DateInput';
import { Labelled } from '@/components/common/form/Labelled';
import { Select } from '@/components/common/form/Select';
import { Sheet } from '@/components/common/Sheet';
import { useCallGroups } from '@/hooks/useCallGroups';
import { countFilters, NO_FILTERS, OUTCOMES, PERIODS, type CallChoices } from '@/lib/calls/choices';
import { addDays } from '@/lib/dates';

interface Props {
  choices: CallChoices;
  today: string;
  onChoose: (choices: CallChoices) => void;
  onClose: () => void;
}

export function FilterSheet({ choices, today, onChoose, onClose }: Props): ReactNode {
  const [draft, setDraft] = useState(choices);
  const change = (part: Partial<CallChoices>): void => setDraft({ ...draft, ...part });
  const range = draft.range ?? { from: addDays(today, -6), to: today };
  const withCalls = useCallGroups({}, 'campaign').data?.groups ?? [];
  const campaigns = withCalls
    .map(({ key, name }) => ({ id: key, name }))
    .sort((a, b) => a.name.localeCompare(b.name));

  function apply(): void {
    const [from = today, to = from] = [range.from, range.to].filter(Boolean).sort();
    onChoose({ ...draft, range: draft.period === 'range' ? { from, to } : null });
    onClose();
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      action={{ label: 'Show calls', onPress: apply, worksOffline: true }}
    >
      <Labelled label="Date">
        <ChipGroup
          wrap
          label="Date"
          options={PERIODS}
          value={draft.period}
          onChange={(period) => change({ period })}
        />
      </Labelled>
      {draft.period === 'range' && (
        <>
          <DateInput
            label="From"
            value={range.from}
            onChange={(from) => change({ range: { ...range, from } })}
          />
          <DateInput
            label="To"
            value={range.to}
            onChange={(to) => change({ range: { ...range, to } })}
          />
        </>
      )}
      <Select
        label="Campaign"
        options={[
          { value: '', label: 'All campaigns' },
          ...campaigns.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={draft.campaign?.id ?? ''}
        placeholder={draft.campaign?.name}
        onChange={(chosen) =>
          change({ campaign: campaigns.find(({ id }) => id === chosen) ?? null })
        }
      />
      <Labelled label="Result">
        <ChipGroup
          wrap
          label="Result"
          options={OUTCOMES}
          value={draft.outcome}
          onChange={(outcome) => change({ outcome })}
        />
      </Labelled>
      <Button
        worksOffline
        variant="link"
        label="Clear filters"
        disabled={countFilters(draft) === 0}
        onPress={() => change(NO_FILTERS)}
      />
    </Sheet>
  );
}
