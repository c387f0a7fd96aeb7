import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

// An archive is a gzipped tar of a manifest, a file of JSON lines per table, and the recordings.
// It holds rows and not database files, which open only in the version that wrote them.
export const MANIFEST = 'manifest.json';
const TABLES = 'tables';
export const RECORDINGS = 'recordings';

export const manifestSchema = z.object({
  migrations: z.array(z.string()),
  secret: z.string(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.number()),
});
export type Manifest = z.output<typeof manifestSchema>;

export type Progress = (line: string) => void;

export const ROWS_PER_PAGE = 2000;

export const tableFile = (folder: string, table: string): string =>
  join(folder, TABLES, `${table}.jsonl`);

/** A private folder to work in, on the same disk as `parent`. */
export async function withWorkFolder(
  parent: string,
  work: (folder: string) => Promise<void>,
): Promise<void> {
  const folder = await mkdtemp(join(parent, '.backup-'));
  try {
    await mkdir(join(folder, TABLES));
    await work(folder);
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
