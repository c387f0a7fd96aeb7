import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import manifest from '../package.json';
import { buildIfStale, filesUnder } from './staleness';

const SHARED_INPUTS = ['core', 'scripts', 'package.json', 'package-lock.json'];
// Bundled CommonJS libraries still call `require` for Node's own modules.
const REQUIRE_BANNER = `import { createRequire as makeRequire } from 'node:module';
const require = makeRequire(import.meta.url);`;

async function bundleCommand(): Promise<void> {
  await build({
    entryPoints: ['server/src/cli.ts'],
    outfile: 'dist/cli.js',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    banner: { js: REQUIRE_BANNER },
    // The package's own dependencies are those with native code or data files.
    external: Object.keys(manifest.dependencies),
    logLevel: 'warning',
  });
}

function exportWebApp(): void {
  execFileSync('npm', ['run', 'export:web', '-s', '-w', 'mobile'], { stdio: ['ignore', 2, 2] });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const path of filesUnder('dist/web').filter((path) => /\.(js|css|ttf)$/.test(path))) {
    const content = readFileSync(path);
    writeFileSync(`${path}.gz`, gzipSync(content, { level: 9 }));
    writeFileSync(`${path}.br`, brotliCompressSync(content, { params }));
  }
}

await buildIfStale('dist/cli.js', ['server', ...SHARED_INPUTS], bundleCommand);
if (!process.argv.includes('--server-only')) {
  await buildIfStale('dist/web', ['mobile', ...SHARED_INPUTS], exportWebApp);
}
