import type { HoursRange } from '@ppc/core/rules/hours';
import type { ReactNode } from 'react';
import { TimeInput } from '@/components/common/form/TimeInput';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { OFFICE_HOURS } from './hours';

interface Props {
  name: string;
  range: HoursRange | undefined;
  onChange: (range: HoursRange | undefined) => void;
}

export function DayHours({ name, range, onChange }: Props): ReactNode {
  return (
    <Stack gap={2}>
      <Row>
        <Text grow weight="medium" color="ink">
          {name}
        </Text>
        <Text variant="caption">{range ? 'Open' : 'Closed'}</Text>
        <Toggle
          label={`Open ${name}`}
          value={Boolean(range)}
          onChange={(open) => onChange(open ? OFFICE_HOURS : undefined)}
        />
      </Row>
      {range && (
        <Row>
          <Stack grow>
            <TimeInput
              bare
              label={`${name} opens`}
              value={range.start}
              onChange={(start) => onChange({ ...range, start })}
            />
          </Stack>
          <Stack grow>
            <TimeInput
              bare
              label={`${name} closes`}
              value={range.end}
              onChange={(end) => onChange({ ...range, end })}
            />
          </Stack>
        </Row>
      )}
      {range && range.end <= range.start && <Text variant="caption">Closes the next day.</Text>}
    </Stack>
  );
}
