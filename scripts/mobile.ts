import { spawnSync } from 'node:child_process';
import { lanAddress } from '../server/src/commands/lanAddress';

const API_URL = process.env.API_URL ?? `http://${lanAddress()}:${process.env.PORT ?? 4000}`;

console.log(`The phone app will use the server at ${API_URL}.`);
console.log('If none is running, start one in another terminal: npm run demo -- --lan\n');

const { status } = spawnSync('npx', ['expo', 'start', '--dev-client', ...process.argv.slice(2)], {
  cwd: 'mobile',
  stdio: 'inherit',
  env: { ...process.env, API_URL, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
process.exitCode = status ?? 1;
