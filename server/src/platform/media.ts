import { createReadStream, createWriteStream } from 'node:fs';
import { mkdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { publish } from '../db/files';
import { newId } from '../db/ids';

export function recordingPath(dataDir: string, key: string): string {
  return join(dataDir, 'recordings', key);
}

/** Resolves once the file is on the disk. A source that fails leaves an earlier file as it was. */
export async function saveMedia(path: string, source: AsyncIterable<Buffer>): Promise<void> {
  const draft = `${path}.${newId()}.part`;
  await mkdir(dirname(path), { recursive: true, mode: 0o700 });
  try {
    // Flushed here, off the event loop, so that `publish` has nothing left to wait for.
    await pipeline(source, createWriteStream(draft, { flush: true, mode: 0o600 }));
    publish(draft, path);
  } finally {
    await rm(draft, { force: true });
  }
}

/** Null when there is no such file. */
export async function mediaSizeBytes(path: string): Promise<number | null> {
  try {
    return (await stat(path)).size;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'ENOENT') return null;
    throw error;
  }
}

export function readMedia(path: string, bytes?: { start: number; end: number }): Readable {
  return createReadStream(path, bytes);
}
