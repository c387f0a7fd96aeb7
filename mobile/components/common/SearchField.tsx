import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './form/Input';

interface Props {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: Props): ReactNode {
  return (
    <Input
      compact
      aria-label={label}
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      before={<Icon name="search-outline" size={18} color="muted" />}
      after={
        value !== '' && (
          <IconButton variant="plain" icon="close" label="Clear" onPress={() => onChange('')} />
        )
      }
    />
  );
}
