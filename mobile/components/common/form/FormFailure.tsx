import type { ReactNode } from 'react';
import type { FormStatus } from '@/hooks/useApiForm';
import { Banner } from '../Banner';

export function FormFailure({ form }: { form: FormStatus }): ReactNode {
  if (!form.failure) return null;
  const retry = { label: 'Retry', onPress: form.submit, worksOffline: true };
  return (
    <Banner
      tone="red"
      icon="alert-circle-outline"
      title={form.failure.message}
      action={form.failure.canRetry ? retry : undefined}
    />
  );
}
