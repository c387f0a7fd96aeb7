import type { Destination } from '@ppc/core/contract/destinations';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { PagedList } from '@/components/common/PagedList';
import { Screen } from '@/components/common/Screen';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useCan } from '@/hooks/useCan';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { DestinationCard } from './DestinationCard';
import { DestinationSheet } from './DestinationSheet';
import { MasterSwitch } from './MasterSwitch';

const STATE_POLL_MS = 5000;

export function ReceivingScreen(): ReactNode {
  const destinations = usePagedQuery('listDestinations', {}, { pollMs: STATE_POLL_MS });
  const [sheet, setSheet] = useState<{ destination: Destination | null } | null>(null);
  const add = {
    label: 'Add destination',
    disabled: !useCan('receiving.write'),
    onPress: () => setSheet({ destination: null }),
  };
  const header = (
    <>
      <MasterSwitch />
      {Boolean(destinations.items?.length) && (
        <SectionTitle title="Destinations" aside={<Button small icon="add" {...add} />} />
      )}
    </>
  );
  return (
    <Screen title="Receiving" scroll={false}>
      <PagedList<Destination>
        grid
        query={destinations}
        header={header}
        renderItem={(destination) => (
          <DestinationCard destination={destination} onEdit={() => setSheet({ destination })} />
        )}
        empty={{
          icon: 'call-outline',
          title: 'No destinations yet',
          hint: 'Add the phone number or SIP address that your team answers.',
          action: add,
        }}
      />
      {sheet && <DestinationSheet destination={sheet.destination} onClose={() => setSheet(null)} />}
    </Screen>
  );
}
