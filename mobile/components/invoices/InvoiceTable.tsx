import type { Invoice } from '@ppc/core/contract/invoices';
import type { ReactNode } from 'react';
import { Button } from '@/components/common/Button';
import { DataTable } from '@/components/common/DataTable';
import { Pill } from '@/components/common/Pill';
import type { Column } from '@/components/common/TableRow';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormat } from '@/hooks/useFormat';
import type { ListSource } from '@/hooks/usePagedQuery';
import { formatMonth } from '@/lib/dates';
import { formatCount } from '@/lib/format';
import { openUrl } from '@/lib/openUrl';

type PdfEndpoint = 'getInvoicePdf' | 'getAdminInvoicePdf' | 'getCustomerInvoicePdf';

interface Props<Item> {
  query: ListSource<Item>;
  pdfEndpoint: PdfEndpoint;
  emptyHint: string;
  /** The heading of a column that says whose invoice it is. */
  ownerTitle?: string;
  extraColumns?: Column<Item>[];
  header?: ReactNode;
}

const STATUSES = {
  open: { label: 'Open', tone: 'blue' },
  paid: { label: 'Paid', tone: 'green' },
} as const;

export function InvoiceTable<Item extends Invoice>(props: Props<Item>): ReactNode {
  const { query, pdfEndpoint, emptyHint, ownerTitle, extraColumns = [], header } = props;
  const { money } = useFormat();
  const owner: Column<Item>[] = ownerTitle
    ? [{ title: ownerTitle, flex: 2, cell: (invoice) => invoice.workspaceName }]
    : [];
  const columns: Column<Item>[] = [
    ...owner,
    { title: 'Month', role: 'subtitle', flex: 1.3, cell: ({ period }) => formatMonth(period) },
    { title: 'Status', role: 'badge', cell: ({ status }) => <Pill {...STATUSES[status]} /> },
    { title: 'Charged calls', right: true, cell: (invoice) => formatCount(invoice.chargedCalls) },
    { title: 'Total', right: true, cell: (invoice) => money(invoice.total) },
    ...extraColumns,
    {
      title: 'PDF',
      role: 'actions',
      flex: 1.3,
      cell: (invoice) => <PdfButton invoice={invoice} endpoint={pdfEndpoint} />,
    },
  ];
  return (
    <DataTable
      query={query}
      columns={columns}
      header={header}
      empty={{ icon: 'document-text-outline', title: 'No invoices', hint: emptyHint }}
    />
  );
}

function PdfButton({ invoice, endpoint }: { invoice: Invoice; endpoint: PdfEndpoint }): ReactNode {
  const link = useApiMutation(endpoint, { refreshes: [], onSuccess: ({ url }) => openUrl(url) });
  return (
    <Button
      small
      variant="outline"
      label="View PDF"
      accessibilityLabel={`View PDF for ${invoice.workspaceName}, ${formatMonth(invoice.period)}`}
      pending={link.isPending}
      onPress={() => link.mutate({ params: { id: invoice.id } })}
    />
  );
}
