import type { ReactNode } from 'react';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { InvoiceTable } from './InvoiceTable';

export function InvoiceList(): ReactNode {
  const invoices = usePagedQuery('listInvoices', {});
  return (
    <InvoiceTable
      query={invoices}
      pdfEndpoint="getInvoicePdf"
      emptyHint="Bid on a campaign. Your first charged call opens that month's invoice."
    />
  );
}
