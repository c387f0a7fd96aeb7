import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { Text } from '@/components/common/Text';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';

const SUGGESTED_COLORS = [
  { value: '#2563EB', label: 'Blue' },
  { value: '#0F766E', label: 'Teal' },
  { value: '#15803D', label: 'Green' },
  { value: '#7C3AED', label: 'Purple' },
  { value: '#DC2626', label: 'Red' },
];

export function BrandSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { brand, name } = useWorkspace();
  const form = useApiForm('setBrand', {
    defaults: brand ?? { name, color: '' },
    success: 'Brand saved',
    onSaved: onClose,
  });
  const { color } = useFormValues(form);
  return (
    <FormSheet form={form} title="Your brand" submitLabel="Save brand" onClose={onClose}>
      <Text>Your customers see this name and colour in their header and on their invoices.</Text>
      <TextField form={form} name="name" label="Brand name" />
      <TextField form={form} name="color" kind="verbatim" label="Colour" placeholder="#0F766E" />
      <ChipGroup
        label="Suggestions"
        options={SUGGESTED_COLORS}
        value={color}
        onChange={(suggested) => form.setValue('color', suggested)}
      />
    </FormSheet>
  );
}
