import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/common/EmptyState';
import { Select } from '@/components/common/form/Select';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { useApiQuery } from '@/hooks/useApiQuery';
import { PriceTable } from './PriceTable';

export function PricingScreen(): ReactNode {
  const customers = useApiQuery('listCustomerNames', {});
  const [chosenId, setChosenId] = useState<string>();
  const items = customers.data?.items ?? [];
  const customer = items.find(({ id }) => id === chosenId) ?? items[0];

  if (!customer) {
    return (
      <Screen title="Pricing">
        <QueryState query={customers}>
          {() => (
            <EmptyState
              icon="pricetags-outline"
              title="No customers to price"
              hint="Create one under Customers, then set its prices here."
            />
          )}
        </QueryState>
      </Screen>
    );
  }
  const options = items.map(({ id, name }) => ({ value: id, label: name }));
  return (
    <Screen title="Pricing" scroll={false}>
      <PriceTable
        customerId={customer.id}
        header={
          <>
            <Select label="Customer" options={options} value={customer.id} onChange={setChosenId} />
            <Text variant="caption">
              Your price is the least this customer may bid. On each charged call you earn your
              price less the minimum bid.
            </Text>
          </>
        }
      />
    </Screen>
  );
}
