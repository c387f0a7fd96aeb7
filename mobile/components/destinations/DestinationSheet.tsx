import {
  DEFAULT_CONCURRENCY_CAP,
  MAX_CONCURRENCY_CAP,
  type Destination,
} from '@ppc/core/contract/destinations';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { ChipGroup } from '@/components/common/ChipGroup';
import { Field } from '@/components/common/form/Field';
import { FormSheet } from '@/components/common/form/FormSheet';
import { IntegerField } from '@/components/common/form/IntegerField';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useWorkspace } from '@/hooks/useWorkspace';
import { confirm } from '@/lib/feedback';
import { formatPhone } from '@/lib/format';
import { OFFICE_HOURS, withRange, WORKDAYS } from './hours';
import { HoursEditor } from './HoursEditor';

const HOURS_CHOICES = [
  { value: 'set', label: 'Set hours' },
  { value: 'always', label: 'Always open' },
] as const;

interface Props {
  /** Null adds one. */
  destination: Destination | null;
  onClose: () => void;
}

export function DestinationSheet({ destination, onClose }: Props): ReactNode {
  const { timeZone } = useWorkspace();
  const remove = useApiMutation('deleteDestination', {
    success: 'Destination deleted',
    onSuccess: onClose,
  });
  const form = useApiForm(destination ? 'updateDestination' : 'createDestination', {
    params: destination ? { id: destination.id } : undefined,
    defaults: {
      name: destination?.name ?? '',
      target: destination ? formatPhone(destination.target) : '',
      // No default: either guess costs the buyer, in lost calls or in billed voicemail.
      opening: destination ? (destination.hours ? 'set' : 'always') : '',
      hours: destination?.hours ?? withRange({}, WORKDAYS, OFFICE_HOURS),
      concurrencyCap: destination?.concurrencyCap ?? DEFAULT_CONCURRENCY_CAP,
    },
    toBody: ({ opening, hours, ...rest }) => ({
      ...rest,
      hours: { set: hours, always: null }[opening],
    }),
    check: ({ hours }) => ({
      opening: hours === undefined ? 'Choose when this line is answered.' : null,
    }),
    success: destination ? 'Destination saved' : 'Destination added',
    onSaved: onClose,
  });
  const values = useFormValues(form);

  async function askToDelete({ id, name }: Destination): Promise<void> {
    const message =
      'New calls stop going there. Calls in progress go on, and past calls keep its name.';
    if (
      await confirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', danger: true })
    ) {
      remove.mutate({ params: { id } });
    }
  }
  return (
    <FormSheet
      form={form}
      title={destination ? 'Edit destination' : 'Add destination'}
      submitLabel="Save"
      onClose={onClose}
    >
      <TextField form={form} name="name" label="Name" placeholder="Sales desk" />
      <TextField
        form={form}
        name="target"
        kind="verbatim"
        label="Phone number or SIP address"
        help="Such as (512) 555-0142 or sip:desk@pbx.example.com"
      />
      <Field
        form={form}
        name="opening"
        label="Hours"
        hint={`${timeZone.replaceAll('_', ' ')} time`}
        help="Voicemail that picks up after hours is billed like any answer."
      >
        {({ value: opening, onChange: setOpening }) => (
          <>
            <ChipGroup
              label="Hours"
              options={HOURS_CHOICES}
              value={opening as 'set' | 'always'}
              onChange={setOpening}
            />
            {opening === 'set' && (
              <HoursEditor
                hours={values.hours}
                onChange={(hours) => form.setValue('hours', hours)}
              />
            )}
          </>
        )}
      </Field>
      <IntegerField
        form={form}
        name="concurrencyCap"
        label="Calls at once"
        hint="How many your team can answer"
        stepper={{ step: 1, min: 1, max: MAX_CONCURRENCY_CAP }}
      />
      {destination && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete destination"
          pending={remove.isPending}
          onPress={() => askToDelete(destination)}
        />
      )}
    </FormSheet>
  );
}
