import type { ReactNode } from 'react';
import { useWatch, type FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/common/form/Field';
import { SelectField } from '@/components/common/form/SelectField';
import { usePlaces } from '@/hooks/usePlaces';

export function TimeZoneField<Values extends FieldValues>(
  props: Omit<FieldProps<Values>, 'label'>,
): ReactNode {
  const { timeZones } = usePlaces();
  const chosen: string = useWatch({ control: props.form.control, name: props.name });
  // A device may know its zone by a name that the server's list lacks.
  const zones = timeZones.includes(chosen) ? timeZones : [chosen, ...timeZones];
  const options = zones.map((zone) => ({ value: zone, label: zone.replaceAll('_', ' ') }));
  return <SelectField {...props} label="Time zone" options={options} />;
}
