import { useState, type ReactNode } from 'react';
import { SearchField } from '@/components/common/SearchField';
import { useDebounced } from '@/hooks/useDebounced';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { InvoiceTable } from '../invoices/InvoiceTable';

export function AllInvoices(): ReactNode {
  const [typed, setTyped] = useState('');
  const search = useDebounced(typed);
  const invoices = usePagedQuery(
    'listAdminInvoices',
    { query: { search } },
    { keepPrevious: true },
  );
  return (
    <InvoiceTable
      query={invoices}
      pdfEndpoint="getAdminInvoicePdf"
      ownerTitle="Workspace"
      header={<SearchField label="Find a buyer" value={typed} onChange={setTyped} />}
      emptyHint={
        search ? 'Try another part of the name.' : "A buyer's first charged call opens one."
      }
    />
  );
}
