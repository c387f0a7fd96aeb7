import { useState, type ReactNode } from 'react';
import { Select } from '@/components/common/form/Select';
import { Sheet } from '@/components/common/Sheet';
import { Text } from '@/components/common/Text';
import type { CallChoices } from '@/lib/calls/choices';

interface Props {
  choices: CallChoices;
  onChoose: (choices: CallChoices) => void;
  onClose: () => void;
}

const OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'hour', label: 'Hour' },
  { value: 'day', label: 'Day' },
  { value: 'campaign', label: 'Campaign' },
  { value: 'destination', label: 'Destination' },
  { value: 'region', label: 'Region' },
] as const;

export function GroupingSheet({ choices, onChoose, onClose }: Props): ReactNode {
  const [grouping, setGrouping] = useState(choices.grouping);
  function apply(): void {
    onChoose({ ...choices, grouping });
    onClose();
  }
  return (
    <Sheet
      title="Grouping"
      onClose={onClose}
      action={{ label: 'Show calls', onPress: apply, worksOffline: true }}
    >
      <Select label="Group by" options={OPTIONS} value={grouping} onChange={setGrouping} />
      <Text variant="caption">Each group shows the total of all its calls.</Text>
    </Sheet>
  );
}
