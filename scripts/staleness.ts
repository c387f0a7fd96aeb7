import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

const NOT_AN_INPUT =
  /^(\..*|node_modules|dist|android|ios|testing|expo-env\.d\.ts|.*\.test\.tsx?|.*\.tsbuildinfo)$/;

export function filesUnder(path: string, skip?: RegExp): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !skip?.test(name))
    .flatMap((name) => filesUnder(join(path, name), skip));
}

function fingerprint(inputs: string[]): string {
  const hash = createHash('sha256');
  for (const path of inputs.flatMap((input) => filesUnder(input, NOT_AN_INPUT))) {
    hash.update(path).update(readFileSync(path));
  }
  return hash.digest('hex');
}

/** Makes an output again unless it was last made from these very inputs. */
export async function buildIfStale(
  output: string,
  inputs: string[],
  make: () => unknown,
): Promise<void> {
  const stamp = `${output}.inputs`;
  const current = fingerprint(inputs);
  const exists = existsSync(output) && existsSync(stamp);
  if (exists && readFileSync(stamp, 'utf8') === current) return;
  // Not on stdout, where `npm pack` prints the tarball's name.
  console.error(`${output} is ${exists ? 'out of date' : 'missing'}. Building it...`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, current);
}
