import { existsSync } from 'node:fs';
import { mkdir, symlink, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import * as tar from 'tar';
import { publish } from '../db/files';
import { migrations } from '../db/migrations';
import { inTransaction } from '../db/pools';
import type { Installation } from '../installation/open';
import { OperatorError } from '../operatorError';
import {
  MANIFEST,
  RECORDINGS,
  tableFile,
  TABLES,
  withWorkFolder,
  type Manifest,
  type Progress,
} from './archive';
import { dumpTable, listTables } from './tables';

/** The database is read from one snapshot, so servers may go on writing to it. */
export async function writeBackup(
  { database, settings, secret }: Installation,
  path: string,
  progress: Progress,
): Promise<void> {
  if (existsSync(path)) throw new OperatorError(`${path} exists already. Choose another name.`);
  if (!existsSync(dirname(path))) throw new OperatorError(`There is no folder ${dirname(path)}.`);

  await withWorkFolder(dirname(path), async (folder) => {
    const manifest: Manifest = { migrations: Object.keys(migrations), secret, rowCounts: {} };
    await inTransaction(database.pool, async (client) => {
      await client.query('set transaction isolation level repeatable read, read only');
      for (const table of await listTables(client)) {
        const count = await dumpTable(client, table, tableFile(folder, table));
        manifest.rowCounts[table] = count;
        if (count > 0) progress(`Saved ${table}: ${count} rows`);
      }
    });
    await writeFile(join(folder, MANIFEST), JSON.stringify(manifest));

    // Listed after the snapshot, so every recording that it names is among them.
    const recordings = join(settings.dataDir, RECORDINGS);
    await mkdir(recordings, { recursive: true, mode: 0o700 });
    await symlink(recordings, join(folder, RECORDINGS));
    progress('Packing the tables and the recordings...');
    const draft = join(folder, 'archive');
    const options = { cwd: folder, follow: true, gzip: true, portable: true, strict: true };
    await tar.create({ ...options, file: draft, mode: 0o600 }, [MANIFEST, TABLES, RECORDINGS]);
    publish(draft, path);
  });
}
