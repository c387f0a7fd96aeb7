import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import manifest from '../../../package.json';
import { migrate } from '../db/migrate';
import { migrations } from '../db/migrations';
import { openDatabase, type Database } from '../db/open';
import { connectPglite } from '../db/pools';
import { packagePath } from '../packagePath';

const CACHE_DIR = packagePath('node_modules/.cache/test-database');

/** A migrated, empty database as a tar, kept between runs: loading it is far quicker. */
async function migratedSnapshot(): Promise<Blob> {
  const inputs = JSON.stringify([migrations, manifest.dependencies['@electric-sql/pglite']]);
  const path = join(CACHE_DIR, `${createHash('sha1').update(inputs).digest('hex')}.tar`);
  if (!existsSync(path)) {
    const pglite = await PGlite.create({ initDbStartParams: ['--wal-segsize=1'] });
    const { pool, close } = connectPglite(pglite);
    await migrate(pool, migrations);
    await pool.query('checkpoint');
    const tar = await pglite.dumpDataDir('none');
    await close();
    const draft = `${path}.${randomUUID()}`;
    await mkdir(dirname(path), { recursive: true });
    await writeFile(draft, Buffer.from(await tar.arrayBuffer()));
    await rename(draft, path);
  }
  return new Blob([await readFile(path)]);
}

/** The URL of a new, empty database on a PostgreSQL server that the tests started. */
export async function createPostgresDatabase(
  serverUrl = process.env.TEST_POSTGRES_URL,
): Promise<string> {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return new URL(name, serverUrl).href;
}

let snapshot: Promise<Blob> | undefined;

/** A fresh database: in memory, or on PostgreSQL under `npm run test:system`. */
export async function openTestDatabase(): Promise<Database> {
  if (process.env.TEST_POSTGRES_URL) {
    return openDatabase({ kind: 'postgres', url: await createPostgresDatabase() });
  }
  return openDatabase({ kind: 'memory', snapshot: await (snapshot ??= migratedSnapshot()) });
}
