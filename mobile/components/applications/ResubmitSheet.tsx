import type { Application } from '@ppc/core/contract/applications';
import type { ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { FormSheet } from '@/components/common/form/FormSheet';
import { useApiForm } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';
import { applicationBody, ApplicationFields, type ApplicationValues } from './ApplicationFields';

export function ResubmitSheet({
  application,
  onClose,
}: {
  application: Application;
  onClose: () => void;
}): ReactNode {
  const { country, timeZone } = useWorkspace();
  const { id, legalName, website, expectedDailyCalls, verticals, reason } = application;
  const form = useApiForm<'resubmitApplication', ApplicationValues>('resubmitApplication', {
    params: { id },
    defaults: {
      legalName,
      country,
      website,
      expectedDailyCalls,
      verticals: verticals.join(', '),
      timeZone,
    },
    toBody: applicationBody,
    success: 'Application sent back for review',
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title="Edit application" submitLabel="Resubmit" onClose={onClose}>
      {reason && (
        <Banner tone="blue" icon="help-circle-outline" title="The reviewer asks" message={reason} />
      )}
      <ApplicationFields form={form} />
    </FormSheet>
  );
}
