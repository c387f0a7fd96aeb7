import type pg from 'pg';
import { OperatorError } from '../operatorError';
import { inTransaction } from './pools';

const MIGRATION_LOCK_ID = 7_070_630_001;

/** Applies what is missing, on the caller's transaction. Other processes wait their turn. */
export async function applyMigrations(
  client: pg.ClientBase,
  known: Record<string, string>,
): Promise<void> {
  await client.query('select pg_advisory_xact_lock($1)', [MIGRATION_LOCK_ID]);
  await client.query('create table if not exists migrations (name text primary key)');
  const { rows } = await client.query<{ name: string }>('select name from migrations');
  const applied = rows.map(({ name }) => name);
  refuseNewerRelease('database', applied, known);
  for (const [name, statements] of Object.entries(known)) {
    if (applied.includes(name)) continue;
    await client.query(statements);
    await client.query('insert into migrations (name) values ($1)', [name]);
  }
}

export function migrate(pool: pg.Pool, known: Record<string, string>): Promise<void> {
  return inTransaction(pool, (client) => applyMigrations(client, known));
}

export function refuseNewerRelease(
  subject: 'database' | 'backup',
  applied: string[],
  known: Record<string, string>,
): void {
  const unknown = applied.find((name) => !Object.hasOwn(known, name));
  if (!unknown) return;
  throw new OperatorError(
    `This ${subject} is from a newer release (it has ${unknown}). Upgrade pay-per-call to use it.`,
  );
}
