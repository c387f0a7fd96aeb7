import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { TextInput, TextInputProps } from 'react-native';
import { IconButton } from '../IconButton';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false } as const;

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  verbatim: VERBATIM,
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: { ...VERBATIM, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM, autoComplete: 'new-password' },
  code: { ...VERBATIM, inputMode: 'numeric', autoComplete: 'one-time-code' },
  url: { ...VERBATIM, inputMode: 'url' },
  phone: { inputMode: 'tel' },
  multiline: { multiline: true },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues> extends FieldProps<Values> {
  kind?: keyof typeof KINDS;
  placeholder?: string;
  autoFocus?: boolean;
  submitOnEnter?: boolean;
}

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactNode {
  const { kind = 'text', placeholder, autoFocus, submitOnEnter, ...field } = props;
  const input = useRef<TextInput>(null);
  const [revealed, setRevealed] = useState(false);
  const secret = kind === 'password' || kind === 'newPassword';
  return (
    <Field {...field} inputRef={input}>
      {({ value, onChange, invalid }) => (
        <Input
          {...KINDS[kind]}
          ref={input}
          aria-label={field.label}
          value={value ?? ''}
          onChangeText={onChange}
          invalid={invalid}
          placeholder={placeholder}
          autoFocus={autoFocus}
          secureTextEntry={secret && !revealed}
          enterKeyHint={submitOnEnter ? 'go' : undefined}
          onSubmitEditing={submitOnEnter ? field.form.submit : undefined}
          after={
            secret && (
              <IconButton
                variant="plain"
                icon={revealed ? 'eye-off-outline' : 'eye-outline'}
                label={revealed ? 'Hide what is typed' : 'Show what is typed'}
                onPress={() => setRevealed(!revealed)}
              />
            )
          }
        />
      )}
    </Field>
  );
}
