import { z } from 'zod';
import { endpoint } from './define';
import { id, idParams, money, page, pageQuery, searchText, signedUrl } from './fields';

const invoiceSchema = z.object({
  id,
  workspaceId: id,
  workspaceName: z.string(),
  /** `YYYY-MM` in the workspace's time zone. */
  period: z.string(),
  chargedCalls: z.int(),
  /** Charges less credits. */
  total: money,
  status: z.enum(['open', 'paid']),
  pdfKey: z.string(),
});
export type Invoice = z.output<typeof invoiceSchema>;

const customerInvoiceSchema = invoiceSchema.extend({ margin: money });
export type CustomerInvoice = z.output<typeof customerInvoiceSchema>;

const pdfLink = {
  method: 'GET',
  summary: 'A signed link to the invoice as a PDF',
  params: idParams,
  output: signedUrl,
} as const;

export const invoicesEndpoints = {
  listInvoices: endpoint({
    method: 'GET',
    path: '/invoices',
    summary: 'A statement for each month with charges or credits',
    access: 'wallet.read',
    query: pageQuery,
    output: page(invoiceSchema),
  }),
  getInvoicePdf: endpoint({ ...pdfLink, path: '/invoices/:id/pdf', access: 'wallet.read' }),
  listAdminInvoices: endpoint({
    method: 'GET',
    path: '/admin/invoices',
    summary: 'The invoices of every workspace',
    access: 'admin',
    query: pageQuery.extend({ search: searchText.optional() }),
    output: page(invoiceSchema),
  }),
  getAdminInvoicePdf: endpoint({ ...pdfLink, path: '/admin/invoices/:id/pdf', access: 'admin' }),
  listCustomerInvoices: endpoint({
    method: 'GET',
    path: '/partner/invoices',
    summary: "The invoices of the partner's customers, each with the partner's margin",
    access: 'billing.read',
    query: pageQuery.extend({ workspaceId: id.optional() }),
    output: page(customerInvoiceSchema),
  }),
  getCustomerInvoicePdf: endpoint({
    ...pdfLink,
    path: '/partner/invoices/:id/pdf',
    access: 'billing.read',
  }),
  downloadInvoice: endpoint({
    method: 'GET',
    path: '/files/invoices/:id',
    summary: 'The PDF behind a signed link',
    access: 'signedUrl',
    params: idParams,
    download: ['application/pdf'],
  }),
};
