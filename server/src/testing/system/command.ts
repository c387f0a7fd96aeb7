import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { packagePath } from '../../packagePath';

export type Env = Record<string, string>;

export interface CommandOptions {
  env?: Env;
  /** JavaScript modules to run in the process first, to bend its clock or its disk. */
  preload?: string[];
  /** The built command to run, where it is not this checkout's. */
  cli?: string;
}

export interface RunningCommand {
  child: ChildProcess;
  /** Everything printed so far, on both streams. */
  output(): string;
  /** The exit code, or null after a kill. */
  exited: Promise<number | null>;
}

/** Starts the built command. It inherits no setting from the shell that runs the tests. */
export function spawnCommand(args: string[], options: CommandOptions): RunningCommand {
  const { env, preload = [], cli = packagePath('dist/cli.js') } = options;
  const imports = preload.map(
    (code) => `--import=data:text/javascript,${encodeURIComponent(code)}`,
  );
  const child = spawn(process.execPath, [...imports, cli, ...args], {
    env: { PATH: process.env.PATH, ...env },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  let printed = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (printed += text));

  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const exited = once(child, 'close').then(([code]) => {
    process.off('exit', kill);
    return code as number | null;
  });
  return { child, output: () => printed, exited };
}

export async function runCommand(
  args: string[],
  env: Env,
): Promise<{ code: number | null; output: string }> {
  const { exited, output } = spawnCommand(args, { env });
  return { code: await exited, output: output() };
}
