import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Chip, type Option } from './Chip';
import { Row } from './Row';

interface Props<Value extends string> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Keeps every option in view, where the row would otherwise scroll sideways. */
  wrap?: boolean;
}

export function ChipGroup<Value extends string>(props: Props<Value>): ReactNode {
  const { label, options, value, onChange, wrap } = props;
  const chips = (
    <Row role="radiogroup" aria-label={label} wrap={wrap} style={{ rowGap: 0 }}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ flexGrow: 0 }}
    >
      {chips}
    </ScrollView>
  );
}
