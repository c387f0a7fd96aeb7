import fs from 'node:fs';
import { dirname, join } from 'node:path';
import { tryLock } from 'fs-native-extensions';

/** Flushes a file, or a folder's list of names, to the disk. */
export function syncPath(path: string): void {
  const fd = fs.openSync(path, 'r');
  try {
    fs.fsyncSync(fd);
  } finally {
    fs.closeSync(fd);
  }
}

/** Flushes a file, or a folder with all that is in it. */
export function syncTree(path: string): void {
  if (fs.statSync(path).isDirectory()) {
    for (const name of fs.readdirSync(path)) syncTree(join(path, name));
  }
  syncPath(path);
}

/** Puts a finished file or folder in its place, so that a crash leaves all of it or none. */
export function publish(draft: string, path: string): void {
  syncTree(draft);
  fs.renameSync(draft, path);
  syncPath(dirname(path));
}

/** Gives the unlock, or null if it is taken. The system drops the lock when its process dies. */
export function lockFile(path: string): (() => void) | null {
  const fd = fs.openSync(path, 'a', 0o600);
  if (tryLock(fd)) return () => fs.closeSync(fd);
  fs.closeSync(fd);
  return null;
}
