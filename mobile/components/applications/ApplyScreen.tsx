import { APPLICANT_KINDS } from '@ppc/core/contract/applications';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { SignedInScreen } from '@/components/auth/SignedInScreen';
import { SelectField } from '@/components/common/form/SelectField';
import { SubmitButton } from '@/components/common/form/SubmitButton';
import { TextField } from '@/components/common/form/TextField';
import { openNewWorkspace } from '@/components/workspaces/openWorkspace';
import { KIND_LABELS } from '@/constants/accountLabels';
import { useApiForm } from '@/hooks/useApiForm';
import { devicePlace } from '@/lib/device';
import { confirm } from '@/lib/feedback';
import { applicationBody, ApplicationFields, type ApplicationValues } from './ApplicationFields';

const KINDS = APPLICANT_KINDS.map((kind) => ({ value: kind, label: KIND_LABELS[kind] }));
const DISCARD = {
  title: 'Discard this application?',
  message: 'What you entered has not been sent.',
  confirmLabel: 'Discard',
  danger: true,
};

export function ApplyScreen(): ReactNode {
  const blank = { legalName: '', website: '', expectedDailyCalls: '', verticals: '' } as const;
  const form = useApiForm<'submitApplication', ApplicationValues>('submitApplication', {
    defaults: { ...blank, ...devicePlace(), kind: 'buyer', referralCode: '' },
    toBody: applicationBody,
    onSaved: openNewWorkspace,
  });

  async function leave(): Promise<void> {
    if (!form.dirty || (await confirm(DISCARD))) router.replace('/workspaces');
  }
  return (
    <SignedInScreen
      title="Apply for a workspace"
      subtitle="An admin reviews every business before it buys or sends calls."
      leave={{ label: 'Back to workspaces', onPress: leave }}
    >
      {() => (
        <>
          <SelectField
            form={form}
            name="kind"
            label="Kind of business"
            options={KINDS}
            help="Buyers and agencies buy calls. Publishers send them."
          />
          <ApplicationFields form={form}>
            <TextField
              form={form}
              name="referralCode"
              label="Referral code"
              kind="verbatim"
              hint="Optional"
            />
          </ApplicationFields>
          <SubmitButton form={form} label="Submit application" />
        </>
      )}
    </SignedInScreen>
  );
}
