import { sql } from 'kysely';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { notFound } from '../../refusal';
import { readWorkspace } from '../workspace/present';

const HOUSE_COLOR = '#151D4F';

/** Everything printed on an invoice. */
export interface Statement {
  id: string;
  period: string;
  status: 'open' | 'paid';
  issuer: { name: string; color: string };
  billedTo: string;
  timeZone: string;
  currency: string;
  lines: { label: string; chargedCalls: number; chargeCents: number; creditCents: number }[];
}

/** The customer's partner, else the operator. */
async function unbrandedIssuer(db: Db, partnerId: string | null): Promise<Statement['issuer']> {
  const { name } = await db
    .selectFrom('workspaces')
    .select('name')
    .where((eb) => (partnerId ? eb('id', '=', partnerId) : eb('kind', '=', 'platform')))
    .executeTakeFirstOrThrow();
  return { name, color: HOUSE_COLOR };
}

export async function readStatement(ctx: Context, invoiceId: string): Promise<Statement> {
  const { db } = ctx;
  const { id, workspaceId, period, status } = await db
    .selectFrom('invoices')
    .selectAll()
    .where('id', '=', invoiceId)
    .executeTakeFirstOrThrow(notFound);
  const { name, brand, partnerId, timeZone, currency } = await readWorkspace(ctx, workspaceId);
  const lines = await db
    .selectFrom('statementLines')
    .leftJoin('campaigns', 'campaigns.id', 'statementLines.campaignId')
    .select(['chargedCalls', 'chargeCents', 'creditCents'])
    .select(sql<string>`coalesce(campaigns.name, 'Corrections')`.as('label'))
    .where((eb) => eb.and({ workspaceId, period }))
    .orderBy('campaigns.name')
    .execute();
  const issuer = brand ?? (await unbrandedIssuer(db, partnerId));
  return { id, period, status, issuer, billedTo: name, timeZone, currency, lines };
}
