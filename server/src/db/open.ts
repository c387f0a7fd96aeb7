import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import type pg from 'pg';
import { connectEmbedded } from './embedded';
import { migrate } from './migrate';
import { migrations } from './migrations';
import { connectMemory, connectPostgres, type Connection } from './pools';
import type { Db, Tables } from './tables';

export type DatabaseSource =
  | { kind: 'memory'; snapshot?: Blob }
  | { kind: 'embedded'; dir: string }
  | { kind: 'postgres'; url: string };

export interface Database {
  db: Db;
  /** On PostgreSQL it has connections of its own, so that a call never queues behind screens. */
  routingDb: Db;
  pool: pg.Pool;
  kind: DatabaseSource['kind'];
  close(): Promise<void>;
}

export function connect(source: DatabaseSource): Promise<Connection> {
  switch (source.kind) {
    case 'memory':
      return connectMemory(source.snapshot);
    case 'embedded':
      return connectEmbedded(source.dir);
    case 'postgres':
      return connectPostgres(source.url);
  }
}

function queriesOn(pool: pg.Pool): Db {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

/** Connects, and brings the schema up to date. */
export async function openDatabase(source: DatabaseSource): Promise<Database> {
  const { pool, routingPool, close } = await connect(source);
  try {
    await migrate(pool, migrations);
  } catch (error) {
    await close();
    throw error;
  }
  return { db: queriesOn(pool), routingDb: queriesOn(routingPool), pool, kind: source.kind, close };
}
