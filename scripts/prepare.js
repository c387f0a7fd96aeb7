// An install from git runs only `prepare`. A plain `npm ci` runs it too, and is spared the build.
import { execSync } from 'node:child_process';

if (process.env.npm_package_resolved) execSync('npm run build', { stdio: 'inherit' });
