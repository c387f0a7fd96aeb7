import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/common/Banner';
import { CopyableText } from '@/components/common/CopyableText';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { useApiForm } from '@/hooks/useApiForm';

export function SwitchKeySheet({ onClose }: { onClose: () => void }): ReactNode {
  const [key, setKey] = useState<string | null>(null);
  const form = useApiForm('createSwitchKey', {
    defaults: { name: '' },
    onSaved: (created) => setKey(created.key),
  });

  const outcome = key
    ? {
        title: 'Your switch key',
        content: (
          <>
            <Banner
              tone="amber"
              icon="key-outline"
              title="Copy it now"
              message="It is not shown again. Give it to your phone switch as SWITCH_KEY."
            />
            <CopyableText label="Switch key" value={key} />
          </>
        ),
      }
    : null;
  return (
    <FormSheet
      form={form}
      title="New switch key"
      submitLabel="Create key"
      onClose={onClose}
      outcome={outcome}
    >
      <TextField
        form={form}
        name="name"
        label="Name"
        placeholder="Main switch"
        autoFocus
        submitOnEnter
      />
    </FormSheet>
  );
}
