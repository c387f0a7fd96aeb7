import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import { localTime } from '../../platform/localTime';

/**
 * Opens an invoice for each month with charges or credits, and closes those whose month is over.
 * Running it twice, at once or late gives the same invoices.
 */
export async function updateInvoices(db: Db, nowMs: number, workspaceId?: string): Promise<void> {
  await openMonths(db, workspaceId);
  await closeMonths(db, nowMs, workspaceId);
}

async function openMonths(db: Db, workspaceId?: string): Promise<void> {
  let months = db
    .selectFrom('statementLines as line')
    .leftJoin('invoices', (join) =>
      join
        .onRef('invoices.workspaceId', '=', 'line.workspaceId')
        .onRef('invoices.period', '=', 'line.period'),
    )
    .select(['line.workspaceId', 'line.period'])
    .distinct()
    .where('invoices.id', 'is', null);
  if (workspaceId) months = months.where('line.workspaceId', '=', workspaceId);

  for (const month of await months.execute()) {
    await db
      .insertInto('invoices')
      .values({ ...month, id: newId(), periodStartMs: Date.parse(month.period), status: 'open' })
      .onConflict((opened) => opened.columns(['workspaceId', 'period']).doNothing())
      .execute();
  }
}

async function closeMonths(db: Db, nowMs: number, workspaceId?: string): Promise<void> {
  let open = db
    .selectFrom('invoices')
    .innerJoin('workspaces', 'workspaces.id', 'invoices.workspaceId')
    .select(['invoices.id', 'period', 'timeZone'])
    .where('invoices.status', '=', 'open');
  if (workspaceId) open = open.where('workspaceId', '=', workspaceId);

  for (const { id, period, timeZone } of await open.execute()) {
    if (period >= localTime(nowMs, timeZone).period) continue;
    await db.updateTable('invoices').set({ status: 'paid' }).where('id', '=', id).execute();
  }
}
