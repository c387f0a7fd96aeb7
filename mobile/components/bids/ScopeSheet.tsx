import type { Campaign } from '@ppc/core/contract/campaigns';
import { MAX_DESTINATIONS } from '@ppc/core/contract/destinations';
import { narrowerRegions, regionName } from '@ppc/core/rules/regions';
import { useState, type ReactNode } from 'react';
import { ChipsField } from '@/components/common/form/ChipsField';
import { QueryState } from '@/components/common/QueryState';
import { Sheet } from '@/components/common/Sheet';
import { useFormValues, type ApiForm } from '@/hooks/useApiForm';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useCan } from '@/hooks/useCan';
import { useWorkspace } from '@/hooks/useWorkspace';
import type { BidValues } from '@/lib/bidForm';

const hintFor = (chosen: string[]): string =>
  chosen.length > 0 ? `Only the ${chosen.length} chosen` : 'All, unless you choose some';

interface Props {
  form: ApiForm<BidValues>;
  campaign: Campaign;
  onClose: () => void;
}

/** Narrows a bid. What was chosen before is always offered, so that it can be taken off. */
export function ScopeSheet({ form, campaign, onClose }: Props): ReactNode {
  const { country } = useWorkspace();
  const { geo, destinationIds } = useFormValues(form);
  const [before] = useState({ geo, destinationIds });
  const seesDestinations = useCan('receiving.read');
  const all = { query: { limit: MAX_DESTINATIONS } };
  const destinations = useApiQuery('listDestinations', all, { enabled: seesDestinations });

  const offered =
    campaign.geo.length > 0
      ? narrowerRegions(campaign.geo)
      : [country, ...narrowerRegions([country])];
  const regions = [...new Set([...offered, ...before.geo])];

  function cancel(): void {
    form.setValue('geo', before.geo);
    form.setValue('destinationIds', before.destinationIds);
    onClose();
  }
  return (
    <Sheet
      title="Regions and destinations"
      onClose={cancel}
      dirty={String([geo, destinationIds]) !== String([before.geo, before.destinationIds])}
      action={{ label: 'Done', onPress: onClose, worksOffline: true }}
    >
      {seesDestinations && (
        <QueryState query={destinations}>
          {({ items }) => (
            <ChipsField
              form={form}
              name="destinationIds"
              label="Destinations"
              hint={hintFor(destinationIds)}
              help={items.length > 0 ? undefined : 'Add a destination under Receiving.'}
              options={[...new Set([...items.map(({ id }) => id), ...before.destinationIds])].map(
                (id) => ({
                  value: id,
                  label: items.find((item) => item.id === id)?.name ?? 'Deleted destination',
                }),
              )}
            />
          )}
        </QueryState>
      )}
      <ChipsField
        form={form}
        name="geo"
        label="Regions"
        hint={hintFor(geo)}
        options={regions.map((code) => ({ value: code, label: regionName(code) }))}
      />
    </Sheet>
  );
}
