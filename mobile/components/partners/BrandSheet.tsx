import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/common/ChipGroup';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { Text } from '@/components/common/Text';
import { useApiForm, useFormValues } from '@/hooks/useApiForm';
import { useWorkspace } from '@/hooks/useWorkspace';

const SUGGESTED_COLORS = [
  { value: '#151D4F', label: 'Navy' },
  { value: '#115E59', label: 'Teal' },
  { value: '#14532D', label: 'Green' },
  { value: '#581C87', label: 'Purple' },
  { value: '#7F1D1D', label: 'Red' },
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
      <TextField form={form} name="color" kind="verbatim" label="Colour" placeholder="#115E59" />
      <ChipGroup
        label="Suggestions"
        options={SUGGESTED_COLORS}
        value={color}
        onChange={(suggested) => form.setValue('color', suggested)}
      />
    </FormSheet>
  );
}
