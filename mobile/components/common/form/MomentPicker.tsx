import DateTimePicker from '@react-native-community/datetimepicker';
import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { colors } from '@/constants/theme';
import { formatClock, formatLocalDate } from '@/lib/dates';
import { twoDigits } from '@/lib/format';
import { fieldStyles } from './fieldStyles';
import { Opener } from './Opener';

export interface MomentProps {
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, with no zone; `''` for none. */
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
}

const MODES = {
  date: {
    icon: 'calendar-outline',
    show: formatLocalDate,
    toDate: (value: string) => new Date(`${value}T12:00:00`),
    fromDate: (date: Date) =>
      `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`,
  },
  time: {
    icon: 'time-outline',
    show: formatClock,
    toDate: (value: string) => new Date(`2000-01-01T${value}:00`),
    fromDate: (date: Date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`,
  },
} as const;

export function MomentPicker(props: MomentProps & { mode: 'date' | 'time' }): ReactNode {
  const { label, value, onChange, invalid, mode } = props;
  const [open, setOpen] = useState(false);
  const { icon, show, toDate, fromDate } = MODES[mode];

  const picker = (
    <DateTimePicker
      mode={mode}
      accessibilityLabel={label}
      themeVariant="light"
      accentColor={colors.primary}
      value={value ? toDate(value) : new Date()}
      onChange={(event, date) => {
        setOpen(false);
        if (event.type === 'set' && date) onChange(fromDate(date));
      }}
    />
  );
  // On iOS the picker is a button with its own popover, and cannot be blank. Android's is a dialog.
  if (Platform.OS === 'ios' && value) {
    const centred = { alignItems: 'center', justifyContent: 'center' } as const;
    return <View style={[fieldStyles.box, centred, invalid && fieldStyles.invalid]}>{picker}</View>;
  }
  return (
    <>
      <Opener
        {...{ label, icon, open, invalid }}
        shown={value ? show(value) : 'Choose…'}
        onToggle={Platform.OS === 'ios' ? () => onChange(fromDate(new Date())) : setOpen}
      />
      {open && picker}
    </>
  );
}
