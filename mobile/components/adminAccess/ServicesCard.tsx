import { SERVICES_OF_KIND, type Service } from '@ppc/core/access/workspaces';
import type { Workspace } from '@ppc/core/contract/identity';
import type { ReactNode } from 'react';
import { Card } from '@/components/common/Card';
import { ListRow } from '@/components/common/ListRow';
import { Stack } from '@/components/common/Stack';
import { Toggle } from '@/components/common/Toggle';
import { useApiMutation } from '@/hooks/useApiMutation';

export function ServicesCard({ workspace }: { workspace: Workspace }): ReactNode {
  const { id, kind, enabledServices } = workspace;
  const { mutate, isPending } = useApiMutation('updateAdminWorkspace');
  const offered = SERVICES_OF_KIND[kind];
  if (offered.length === 0) return null;

  function turn(service: Service, isOn: boolean): void {
    const others = enabledServices.filter((other) => other !== service);
    mutate({ params: { id }, body: { enabledServices: isOn ? [...others, service] : others } });
  }
  return (
    <Card title="Services">
      <Stack gap={0}>
        {offered.map((service) => {
          const label = service.charAt(0).toUpperCase() + service.slice(1);
          const toggle = (
            <Toggle
              label={label}
              value={enabledServices.includes(service)}
              disabled={isPending}
              onChange={(isOn) => turn(service, isOn)}
            />
          );
          return <ListRow key={service} title={label} trailing={toggle} />;
        })}
      </Stack>
    </Card>
  );
}
