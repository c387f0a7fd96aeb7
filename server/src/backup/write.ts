import { existsSync } from 'node:fs';
import { mkdir, readdir, symlink, writeFile } from 'node:fs/promises';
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
  withWorkFolder,
  type Manifest,
  type Progress,
} from './archive';
import { dumpTable, listTables } from './tables';

const PACKING = { gzip: true, mode: 0o600, follow: true, noDirRecurse: true, strict: true };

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
    const finished = (await readdir(recordings, { recursive: true }))
      .filter((name) => !name.endsWith('.part'))
      .map((name) => join(RECORDINGS, name));
    progress('Packing the tables and the recordings...');
    const draft = join(folder, 'archive');
    const tables = Object.keys(manifest.rowCounts).map((table) => tableFile('', table));
    const names = [MANIFEST, ...tables, RECORDINGS, ...finished];
    await tar.create({ ...PACKING, cwd: folder, file: draft }, names);
    publish(draft, path);
  });
}
