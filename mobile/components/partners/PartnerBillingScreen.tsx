import { useState, type ReactNode } from 'react';
import { Select } from '@/components/common/form/Select';
import { Screen } from '@/components/common/Screen';
import { useApiQuery } from '@/hooks/useApiQuery';
import { useFormat } from '@/hooks/useFormat';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { InvoiceTable } from '../invoices/InvoiceTable';

export function PartnerBillingScreen(): ReactNode {
  const [chosen, setChosen] = useState('all');
  const customers = useApiQuery('listCustomerNames', {}).data?.items ?? [];
  const workspaceId = chosen === 'all' ? undefined : chosen;
  const invoices = usePagedQuery('listCustomerInvoices', { query: { workspaceId } });
  const { money } = useFormat();
  const options = [
    { value: 'all', label: 'All customers' },
    ...customers.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <Screen title="Billing" scroll={false}>
      <InvoiceTable
        query={invoices}
        pdfEndpoint="getCustomerInvoicePdf"
        ownerTitle="Customer"
        extraColumns={[{ title: 'Your margin', right: true, cell: ({ margin }) => money(margin) }]}
        header={<Select label="Customer" options={options} value={chosen} onChange={setChosen} />}
        emptyHint="Set your prices. A customer's first charged call opens that month's invoice."
      />
    </Screen>
  );
}
