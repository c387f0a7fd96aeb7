import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { IntegerField } from '@/components/common/form/IntegerField';
import { SelectField } from '@/components/common/form/SelectField';
import { TextField } from '@/components/common/form/TextField';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { TimeZoneField } from '@/components/workspaces/TimeZoneField';
import type { ApiForm } from '@/hooks/useApiForm';
import { usePlaces } from '@/hooks/usePlaces';
import { openTerms } from '@/lib/openTerms';

export interface ApplicationValues {
  legalName: string;
  country: string;
  website: string;
  expectedDailyCalls: number | '';
  /** Separated by commas. */
  verticals: string;
  timeZone: string;
  kind?: string;
  referralCode?: string;
  ownerEmail?: string;
}

export function applicationBody<Values extends ApplicationValues>(values: Values): object {
  return { ...values, verticals: values.verticals.split(/[,;]/).filter((name) => name.trim()) };
}

export function ApplicationFields({
  form,
  children,
}: {
  form: ApiForm<ApplicationValues>;
  children?: ReactNode;
}): ReactNode {
  const countries = usePlaces().countries.map(({ code, name }) => ({ value: code, label: name }));
  return (
    <>
      <TextField form={form} name="legalName" label="Legal name" kind="name" />
      <SelectField form={form} name="country" label="Country" options={countries} />
      <TextField form={form} name="website" label="Website" kind="url" placeholder="example.com" />
      <IntegerField form={form} name="expectedDailyCalls" label="Expected daily calls" />
      <TextField
        form={form}
        name="verticals"
        label="Verticals"
        hint="Separate with commas"
        placeholder="Insurance, Home services"
      />
      <TimeZoneField
        form={form}
        name="timeZone"
        help="Daily caps reset at midnight in this zone."
      />
      {children}
      <Row between>
        <Text variant="caption">Submitting accepts the terms.</Text>
        <Button variant="link" label="Service terms" onPress={openTerms} />
      </Row>
    </>
  );
}
