import type { RoutedDestination } from '@ppc/core/contract/adminRouting';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { FormSheet } from '@/components/common/form/FormSheet';
import { IntegerField } from '@/components/common/form/IntegerField';
import { useApiForm } from '@/hooks/useApiForm';
import { useApiMutation } from '@/hooks/useApiMutation';

interface Props {
  destination: RoutedDestination;
  onClose: () => void;
}

export function RoutingSheet({ destination, onClose }: Props): ReactNode {
  const { campaignId, destinationId, priority, weight, concurrencyCap, ruleId } = destination;
  const form = useApiForm('saveRoutingRule', {
    defaults: { campaignId, destinationId, priority, weight, concurrencyCap: concurrencyCap ?? '' },
    success: 'Routing saved',
    onSaved: onClose,
  });
  const reset = useApiMutation('deleteRoutingRule', {
    success: 'Routing reset',
    onSuccess: onClose,
  });

  return (
    <FormSheet
      form={form}
      title={`Routing · ${destination.destinationName}`}
      submitLabel="Save routing"
      onClose={onClose}
    >
      <IntegerField form={form} name="priority" label="Priority" hint="1 (first) to 100" />
      <IntegerField form={form} name="weight" label="Weight" hint="1 to 100" />
      <IntegerField
        form={form}
        name="concurrencyCap"
        label="Concurrency cap"
        placeholder="None"
        help="Calls at once from this campaign. The destination's own cap still applies."
      />
      {ruleId && (
        <Button
          variant="link"
          label="Use the defaults"
          pending={reset.isPending}
          onPress={() => reset.mutate({ params: { id: ruleId } })}
        />
      )}
    </FormSheet>
  );
}
