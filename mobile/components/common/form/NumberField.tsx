import { useRef, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet, View, type TextInput } from 'react-native';
import { fonts } from '@/constants/theme';
import { IconButton } from '../IconButton';
import { Row } from '../Row';
import { Text } from '../Text';
import { Field, type FieldProps } from './Field';
import { Input } from './Input';

export interface NumberFieldProps<Values extends FieldValues> extends FieldProps<Values> {
  /** Adds − and + buttons. From a blank they move from `start`, or go to `min`. */
  stepper?: { step: number; min: number; max: number; start?: number };
  placeholder?: string;
  unit?: string;
  autoFocus?: boolean;
}

/** How one kind of number passes between the keyboard, whole units and the form. */
export interface Spelling {
  inputMode: 'decimal' | 'numeric';
  read: (typed: string) => number | null;
  show: (units: number) => string;
  toWire: (units: number) => string | number;
  fromWire: (value: unknown) => number | null;
}

/** The form holds what was meant or, if that is unclear, what was typed, for the schema to explain. */
export function NumberField<Values extends FieldValues>(
  props: NumberFieldProps<Values> & { spelling: Spelling },
): ReactNode {
  const { spelling, stepper, placeholder, unit, autoFocus, ...field } = props;
  const input = useRef<TextInput>(null);
  const [draft, setDraft] = useState<{ typed: string; value: unknown }>();

  return (
    <Field {...field} inputRef={input}>
      {({ value, onChange, invalid }) => {
        const units = spelling.fromWire(value);
        const tidy = units === null ? String(value ?? '') : spelling.show(units);

        function type(typed: string): void {
          const read = spelling.read(typed);
          const next = read === null ? typed.trim() : spelling.toWire(read);
          setDraft({ typed, value: next });
          onChange(next);
        }
        function stepButton(direction: 1 | -1): ReactNode {
          if (!stepper) return null;
          const { step, min, max, start } = stepper;
          const from = units ?? start;
          const next = Math.min(
            max,
            Math.max(min, from === undefined ? min : from + direction * step),
          );
          return (
            <IconButton
              size={52}
              icon={direction > 0 ? 'add' : 'remove'}
              label={`${direction > 0 ? 'Increase' : 'Decrease'} ${field.label.toLowerCase()}`}
              disabled={next === units}
              onPress={() => onChange(spelling.toWire(next))}
            />
          );
        }
        return (
          <Row>
            {stepButton(-1)}
            <View style={styles.box}>
              <Input
                ref={input}
                aria-label={field.label}
                inputMode={spelling.inputMode}
                value={draft && draft.value === value ? draft.typed : tidy}
                onChangeText={type}
                onBlur={() => setDraft(undefined)}
                selectTextOnFocus
                invalid={invalid}
                placeholder={placeholder}
                autoFocus={autoFocus}
                style={stepper && styles.stepped}
              />
              {unit ? (
                <View style={styles.unit}>
                  <Text variant="caption" color="grey">
                    {unit}
                  </Text>
                </View>
              ) : null}
            </View>
            {stepButton(1)}
          </Row>
        );
      }}
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, justifyContent: 'center' },
  stepped: { textAlign: 'center', fontFamily: fonts.semibold, fontSize: 18 },
  unit: { position: 'absolute', right: 12, pointerEvents: 'none' },
});
