import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { FormSheet } from '@/components/common/form/FormSheet';
import { TextField } from '@/components/common/form/TextField';
import { QueryState } from '@/components/common/QueryState';
import { Row } from '@/components/common/Row';
import { Text } from '@/components/common/Text';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';

type TextName = 'bankInstructions' | 'serviceTerms';

const NAMES: TextName[] = ['bankInstructions', 'serviceTerms'];

const TEXTS: Record<TextName, { title: string; help: string }> = {
  bankInstructions: {
    title: 'Bank instructions',
    help: 'Buyers see this beside the reference of a pending transfer.',
  },
  serviceTerms: {
    title: 'Service terms',
    help: 'Saving publishes a new version. Each application records the one it agreed to.',
  },
};

export function OperatorTexts(): ReactNode {
  const texts = useApiQuery('getOperatorTexts', {});
  const [editing, setEditing] = useState<TextName | null>(null);
  return (
    <QueryState query={texts}>
      {(data) => (
        <>
          {NAMES.map((name) => (
            <Card
              key={name}
              title={TEXTS[name].title}
              aside={name === 'serviceTerms' ? `Version ${data.termsVersion}` : undefined}
            >
              <Text numberOfLines={8}>{data[name]}</Text>
              <Row>
                <Button
                  small
                  variant="outline"
                  label={`Edit ${TEXTS[name].title.toLowerCase()}`}
                  onPress={() => setEditing(name)}
                />
              </Row>
            </Card>
          ))}
          {editing && (
            <TextSheet name={editing} body={data[editing]} onClose={() => setEditing(null)} />
          )}
        </>
      )}
    </QueryState>
  );
}

function TextSheet(props: { name: TextName; body: string; onClose: () => void }): ReactNode {
  const { name, body, onClose } = props;
  const { title, help } = TEXTS[name];
  const form = useApiForm('updateOperatorTexts', {
    defaults: { [name]: body },
    success: `${title} saved`,
    onSaved: onClose,
  });
  return (
    <FormSheet form={form} title={title} submitLabel="Save" onClose={onClose}>
      <TextField form={form} name={name} kind="multiline" label="Text" help={help} />
    </FormSheet>
  );
}
