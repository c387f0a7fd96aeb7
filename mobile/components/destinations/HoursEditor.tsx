import { WEEKDAYS, type Weekday, type WeeklyHours } from '@ppc/core/rules/hours';
import { useState, type ReactNode } from 'react';
import { Row } from '@/components/common/Row';
import { Stack } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Toggle } from '@/components/common/Toggle';
import { DayHours } from './DayHours';
import { DAY_NAMES, isSameRange, withRange, WORKDAYS } from './hours';

interface Props {
  hours: WeeklyHours;
  onChange: (hours: WeeklyHours) => void;
}

export function HoursEditor({ hours, onChange }: Props): ReactNode {
  const [same, setSame] = useState(() =>
    WORKDAYS.every((day) => isSameRange(hours[day], hours.mon)),
  );

  function chooseSame(value: boolean): void {
    setSame(value);
    if (value)
      onChange(withRange(hours, WORKDAYS, WORKDAYS.map((day) => hours[day]).find(Boolean)));
  }
  const row = (name: string, first: Weekday, days = [first]): ReactNode => (
    <DayHours
      key={name}
      name={name}
      range={hours[first]}
      onChange={(range) => onChange(withRange(hours, days, range))}
    />
  );
  return (
    <Stack gap={2}>
      <Row>
        <Text grow>Same every weekday</Text>
        <Toggle label="Same every weekday" value={same} onChange={chooseSame} />
      </Row>
      {same && row('Monday to Friday', 'mon', WORKDAYS)}
      {WEEKDAYS.slice(same ? WORKDAYS.length : 0).map((day) => row(DAY_NAMES[day], day))}
    </Stack>
  );
}
