import type { ReactNode } from 'react';
import { TextField } from '@/components/common/form/TextField';
import type { ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

interface Props {
  form: ApiForm<{ code: string }>;
  label: string;
  autoFocus?: boolean;
}

export function CodeField(props: Props): ReactNode {
  const standIn = useApiQuery('getInstallation', {}).data?.standIn;
  const hint = standIn ? `In the demo: ${standIn.mfaCode}` : undefined;
  return <TextField {...props} name="code" kind="code" hint={hint} submitOnEnter />;
}
