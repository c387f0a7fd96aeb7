import { join } from 'node:path';

// This file runs either as server/src/packagePath.ts or bundled into dist/cli.js.
const ROOT = join(import.meta.dirname, import.meta.filename.endsWith('.ts') ? '../..' : '..');

/** A path inside the checkout, or inside the installed package. */
export function packagePath(path: string): string {
  return join(ROOT, path);
}
