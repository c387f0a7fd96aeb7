import { useContext, useEffect, useRef, type ReactNode, type RefObject } from 'react';
import { useController, type FieldValues, type Path, type PathValue } from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import type { ApiForm } from '@/hooks/useApiForm';
import { RevealContext } from '../ScrollArea';
import { Labelled, type Labels } from './Labelled';

export interface FieldProps<Values extends FieldValues> extends Labels {
  form: ApiForm<Values>;
  name: Path<Values>;
}

interface Props<Values extends FieldValues, Name extends Path<Values>> extends FieldProps<Values> {
  name: Name;
  /** Takes the focus when this field holds the first error. */
  inputRef?: RefObject<TextInput | null>;
  children: (control: {
    value: PathValue<Values, Name>;
    onChange: (value: unknown) => void;
    invalid: boolean;
  }) => ReactNode;
}

/** Ties any control to a form: its label, its error, and scrolling to it when it is wrong. */
export function Field<Values extends FieldValues, Name extends Path<Values>>(
  props: Props<Values, Name>,
): ReactNode {
  const { form, name, label, hint, help, inputRef, children } = props;
  const { control, shownFields } = form;
  const { field, fieldState } = useController({ control, name });
  const { value, onChange, ref: register } = field;
  const frame = useRef<View>(null);
  const reveal = useContext(RevealContext);

  useEffect(() => {
    shownFields.add(name);
    return () => void shownFields.delete(name);
  }, [name, shownFields]);
  useEffect(() => {
    register({
      focus() {
        inputRef?.current?.focus();
        if (frame.current) reveal(frame.current);
      },
    });
  });

  return (
    <Labelled ref={frame} label={label} hint={hint} help={help} error={fieldState.error?.message}>
      {children({ value, onChange, invalid: fieldState.invalid })}
    </Labelled>
  );
}
