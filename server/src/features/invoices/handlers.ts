import type { invoicesEndpoints } from '@ppc/core/contract/invoices';
import type { Handlers } from '../../handler';
import { readCustomer } from '../partners/customers';
import { renderInvoice } from './pdf';
import { linkToPdf, readInvoices } from './queries';
import { readStatement } from './statement';

export const invoicesHandlers: Handlers<typeof invoicesEndpoints> = {
  listInvoices: (ctx, { caller, query }) =>
    readInvoices(ctx, { ...query, workspaceId: caller.workspace.id }),

  getInvoicePdf: (ctx, { caller, params, http }) =>
    linkToPdf(ctx, params.id, { workspaceId: caller.workspace.id }, http.origin),

  listAdminInvoices: (ctx, { query }) => readInvoices(ctx, query),

  getAdminInvoicePdf: (ctx, { params, http }) => linkToPdf(ctx, params.id, {}, http.origin),

  async listCustomerInvoices(ctx, { caller, query }) {
    const partnerId = caller.workspace.id;
    if (query.workspaceId) await readCustomer(ctx.db, partnerId, query.workspaceId);
    return readInvoices(ctx, { ...query, partnerId });
  },

  getCustomerInvoicePdf: (ctx, { caller, params, http }) =>
    linkToPdf(ctx, params.id, { partnerId: caller.workspace.id }, http.origin),

  async downloadInvoice(ctx, { params }) {
    const statement = await readStatement(ctx, params.id);
    return {
      contentType: 'application/pdf',
      headers: { 'content-disposition': `inline; filename="invoice-${statement.period}.pdf"` },
      body: await renderInvoice(statement),
    };
  },
};
