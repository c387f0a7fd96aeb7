import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { OperatorError } from '../operatorError';

const ENV = { PATH: `${process.env.PATH}:/usr/sbin` };

export interface Program {
  /** Settles when the program has ended and all its output has been read. */
  ended: Promise<unknown>;
  stop(): Promise<unknown>;
}

const isOnPath = (program: string): boolean =>
  !spawnSync(program, ['--version'], { env: ENV }).error;

const hasModule = (module: string): boolean =>
  spawnSync('kamailio', ['-c', '-f', '-'], {
    env: ENV,
    input: `loadmodule "${module}.so"\nrequest_route { exit; }\n`,
  }).status === 0;

export function requirePackages(): void {
  const missing = Object.entries({
    kamailio: isOnPath('kamailio'),
    'kamailio-utils-modules': hasModule('http_client'),
    'kamailio-extra-modules': hasModule('uuid'),
    'rtpengine-daemon': isOnPath('rtpengine'),
  }).flatMap(([name, isInstalled]) => (isInstalled ? [] : [name]));
  if (missing.length === 0) return;
  throw new OperatorError(
    `The switch needs more packages: apt-get install --no-install-recommends ${missing.join(' ')}`,
  );
}

export function startProgram(command: string[], onLine: (line: string) => void): Program {
  // Its own group keeps Ctrl-C from it, for an orderly stop; setpriv ends it if we are killed.
  const child = spawn('setpriv', ['--pdeathsig', 'TERM', ...command], {
    env: ENV,
    detached: true,
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  createInterface(child.stderr).on('line', onLine);
  const ended = once(child, 'close');
  return {
    ended,
    stop() {
      child.kill('SIGTERM');
      return ended;
    },
  };
}
