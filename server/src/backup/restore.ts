import { existsSync } from 'node:fs';
import { cp, mkdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type pg from 'pg';
import * as tar from 'tar';
import { syncTree } from '../db/files';
import { applyMigrations, refuseNewerRelease } from '../db/migrate';
import { migrations } from '../db/migrations';
import { connect } from '../db/open';
import { inTransaction } from '../db/pools';
import { databaseSource } from '../installation/open';
import { sealSecret } from '../installation/secret';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import {
  MANIFEST,
  manifestSchema,
  RECORDINGS,
  tableFile,
  withWorkFolder,
  type Manifest,
  type Progress,
} from './archive';
import { listTables, loadTable, withoutForeignKeys } from './tables';

async function unpack(path: string, folder: string): Promise<Manifest> {
  try {
    tar.extract({
      // Otherwise files are still being written when a damaged archive is refused.
      sync: true,
      file: path,
      cwd: folder,
      strict: true,
      preserveOwner: false,
      // Tables of like rows, and silence, compress beyond the default limit.
      maxDecompressionRatio: Infinity,
      filter: (_name, entry) => 'type' in entry && ['File', 'Directory'].includes(entry.type),
    });
    return manifestSchema.parse(JSON.parse(await readFile(join(folder, MANIFEST), 'utf8')));
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOSPC') throw error;
    throw new OperatorError(`${path} is not a whole pay-per-call backup.`);
  }
}

async function refuseIfInUse(client: pg.ClientBase): Promise<void> {
  if (!(await listTables(client)).includes('users')) return;
  const { rowCount } = await client.query('select from users limit 1');
  if (rowCount) throw new OperatorError('This database is in use. Restore into an empty one.');
}

/** Loads the rows into the schema that they were saved from, then migrates them. */
async function loadDatabase(
  client: pg.ClientBase,
  manifest: Manifest,
  folder: string,
  progress: Progress,
): Promise<void> {
  const saved = Object.entries(migrations).filter(([name]) => manifest.migrations.includes(name));
  await applyMigrations(client, Object.fromEntries(saved));
  const known = await listTables(client);
  await withoutForeignKeys(client, async () => {
    for (const [table, expected] of Object.entries(manifest.rowCounts)) {
      if (!known.includes(table)) {
        progress(`Left out ${table}: it is not one of this product's tables`);
        continue;
      }
      const count = await loadTable(client, table, tableFile(folder, table));
      if (count !== expected) throw new OperatorError(`The backup lacks some rows of ${table}.`);
      if (count > 0) progress(`Restored ${table}: ${count} rows`);
    }
  });
  await applyMigrations(client, migrations);
}

/** One transaction: a restore that fails leaves the database empty, to try again. */
export async function restoreBackup(
  settings: Settings,
  path: string,
  progress: Progress,
): Promise<void> {
  if (!existsSync(path)) throw new OperatorError(`There is no file ${path}.`);
  const recordings = join(settings.dataDir, RECORDINGS);
  await mkdir(recordings, { recursive: true, mode: 0o700 });

  await withWorkFolder(settings.dataDir, async (folder) => {
    progress('Unpacking...');
    const manifest = await unpack(path, folder);
    refuseNewerRelease('backup', manifest.migrations, migrations);
    const { pool, close } = await connect(databaseSource(settings));
    await inTransaction(pool, async (client) => {
      await refuseIfInUse(client);
      await loadDatabase(client, manifest, folder, progress);
      const sealed = sealSecret(manifest.secret, settings);
      await client.query(`update installation set value = $1 where key = 'secret'`, [sealed]);
      progress('Copying the recordings...');
      await cp(join(folder, RECORDINGS), recordings, { recursive: true });
      syncTree(recordings);
    }).finally(close);
  });
}
