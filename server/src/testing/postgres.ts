import { execFile, execFileSync } from 'node:child_process';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { freePort, requireProgram } from './programs';

export interface ThrowawayPostgres {
  url: string;
  start(): Promise<void>;
  /** `immediate` is a crash: the next start replays the log. */
  stop(mode: 'fast' | 'immediate'): Promise<void>;
  remove(): Promise<void>;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const idOf = (flag: string) => Number(execFileSync('id', [flag, 'nobody'], { encoding: 'utf8' }));
  return { uid: idOf('-u'), gid: idOf('-g') };
}

/** A server of its own in a temporary folder, on loopback. `config` is like `['fsync=off']`. */
export async function startPostgres(config: string[] = []): Promise<ThrowawayPostgres> {
  const dir = await mkdtemp(join(tmpdir(), 'postgres-'));
  const user = unprivilegedUser();
  if (user) await chown(dir, user.uid, user.gid);
  const port = await freePort();
  const run = async (program: string, ...args: string[]): Promise<void> => {
    const options = { ...user, cwd: dir };
    await promisify(execFile)(requireProgram(program), ['-D', 'data', ...args], options);
  };
  const flags = [
    `port=${port}`,
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    ...config,
  ]
    .map((setting) => `-c ${setting}`)
    .join(' ');
  const start = () => run('pg_ctl', 'start', '-l', 'log', '-o', flags);
  const stop = (mode: string) => run('pg_ctl', 'stop', '-m', mode);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C.UTF-8', '-N');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    stop,
    async remove() {
      await stop('immediate');
      await rm(dir, { recursive: true, force: true });
    },
  };
}
