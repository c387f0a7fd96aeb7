import type { CustomerInvoice } from '@ppc/core/contract/invoices';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { containing, readPage, type Page, type PageQuery } from '../../db/paging';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { updateInvoices } from './months';

/** Whose invoices a caller may see. An admin's scope is empty. */
interface Scope {
  workspaceId?: string;
  partnerId?: string;
}

const monthTotal = (of: RawBuilder<unknown>): RawBuilder<number> => sql`(
  select sum(${of})::bigint from statement_lines
  where (workspace_id, period) = (invoices.workspace_id, invoices.period)
)`;

function invoicesIn(db: Db, { workspaceId, partnerId }: Scope) {
  let invoices = db
    .selectFrom('invoices')
    .innerJoin('workspaces', 'workspaces.id', 'invoices.workspaceId');
  if (workspaceId) invoices = invoices.where('workspaceId', '=', workspaceId);
  return partnerId ? invoices.where('partnerId', '=', partnerId) : invoices;
}

const pdfKeyOf = (invoiceId: string): string => `invoices/${invoiceId}`;

/** Only the partner's endpoint lets `margin` out. */
export async function readInvoices(
  { db, clock }: Context,
  query: PageQuery & Scope & { search?: string },
): Promise<Page<CustomerInvoice>> {
  await updateInvoices(db, clock.nowMs(), query.workspaceId);
  let invoices = invoicesIn(db, query).select([
    'invoices.id',
    'workspaceId',
    'workspaces.name as workspaceName',
    'period',
    'invoices.status',
    monthTotal(sql`charged_calls`).as('chargedCalls'),
    monthTotal(sql`charge_cents - credit_cents`).as('total'),
    monthTotal(sql`partner_margin_cents`).as('margin'),
  ]);
  if (query.search) invoices = invoices.where('workspaces.name', 'ilike', containing(query.search));
  return readPage(invoices, 'invoices.periodStartMs', query, (invoice) => ({
    ...invoice,
    pdfKey: pdfKeyOf(invoice.id),
  }));
}

export async function linkToPdf(
  { db, signedUrls }: Context,
  id: string,
  scope: Scope,
  origin: string,
): Promise<{ url: string }> {
  await invoicesIn(db, scope)
    .select('invoices.id')
    .where('invoices.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
  return { url: signedUrls.create(origin, `/files/${pdfKeyOf(id)}`) };
}
