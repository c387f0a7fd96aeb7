import { sql } from 'kysely';
import type { CallRow } from '../db/schema/calls';
import type { Db, Tables } from '../db/tables';
import { getOrAdd } from '../platform/maps';
import type { Wallet } from './wallets';

type Inserted = 'calls' | 'holds' | 'walletEntries' | 'bidStreaks';
type Added =
  'callTotals' | 'marketTotals' | 'statementLines' | 'talkTimes' | 'bidDays' | 'bidSkips';

/** The argument of the database's `write_books`. */
export type BookChanges = { [Table in Inserted | Added]?: Tables[Table][] } & {
  progress?: Partial<CallRow>[];
  released?: string[];
  wallets?: (Wallet & { callIds: string[] })[];
};

const columnNames = new Map<string, string>();
const toSnakeCase = (name: string): string =>
  name.replace(/[A-Z]/g, (capital) => `_${capital.toLowerCase()}`);

function toColumns(row: object): Record<string, unknown> {
  const columns: Record<string, unknown> = {};
  for (const name in row) {
    const value = row[name as keyof typeof row];
    if (value !== null) columns[getOrAdd(columnNames, name, toSnakeCase)] = value;
  }
  return columns;
}

function serialize(changes: BookChanges): string {
  const parts = Object.entries<(object | string)[]>(changes)
    .filter(([, rows]) => rows.length > 0)
    .map(([name, rows]) => [
      toSnakeCase(name),
      rows.map((row) => (typeof row === 'string' ? row : toColumns(row))),
    ]);
  return JSON.stringify(Object.fromEntries(parts));
}

/**
 * Takes the books' lock, writes, and moves them on one revision, all in one statement. It writes
 * nothing, and says so, if they are no longer at the revision that the changes were made from.
 */
export async function writeNextRevision(
  db: Db,
  fromRevision: number,
  changes: BookChanges,
): Promise<boolean> {
  const { rows } = await sql`
    with turn as (
      update books set revision = revision + 1 where revision = ${fromRevision} returning 1)
    select write_books(${serialize(changes)}) from turn`.execute(db);
  return rows.length > 0;
}

/** For changes that routing does not depend on, so that no router has to reload. */
export async function writeAside(db: Db, changes: BookChanges): Promise<void> {
  await sql`
    with turn as materialized (select from books for update)
    select write_books(${serialize(changes)}) from turn`.execute(db);
}
