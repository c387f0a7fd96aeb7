import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Toggle } from '@/components/common/Toggle';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCan } from '@/hooks/useCan';
import { useWorkspace } from '@/hooks/useWorkspace';

export function MasterSwitch(): ReactNode {
  const { receivingEnabled: on } = useWorkspace();
  const mayChange = useCan('receiving.write');
  const update = useApiMutation('updateWorkspace');
  return (
    <Card>
      <ListRow
        icon="headset-outline"
        tone={on ? 'green' : 'amber'}
        title="Receive calls"
        subtitle={on ? 'On for your whole team' : 'Off: no destination gets new calls'}
        trailing={
          <Toggle
            label="Receive calls"
            value={on}
            disabled={!mayChange || update.isPending}
            onChange={(receivingEnabled) => update.mutate({ body: { receivingEnabled } })}
          />
        }
      />
    </Card>
  );
}
