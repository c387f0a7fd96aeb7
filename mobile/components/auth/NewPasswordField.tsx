import { PASSWORD_MIN } from '@ppc/core/contract/identityFields';
import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/common/form/Field';
import { TextField } from '@/components/common/form/TextField';

export function NewPasswordField<Values extends FieldValues>(props: FieldProps<Values>): ReactNode {
  return (
    <TextField
      {...props}
      kind="newPassword"
      hint={`${PASSWORD_MIN} characters or more`}
      submitOnEnter
    />
  );
}
