import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { spawnCommand, type CommandOptions, type Env, type RunningCommand } from './command';

export interface ServerOptions extends CommandOptions {
  command?: 'start' | 'demo';
  /** Moves the server's clock, to make yesterday's calls or last month's invoice. */
  clockOffsetMs?: number;
}

const READY = /is running at (\S+)\n/;

const shiftedClock = (offsetMs: number): string =>
  `const now = Date.now; Date.now = () => now() + ${offsetMs};`;

/** The built server as a process of its own, with a temporary DATA_DIR and a free port. */
export class Server {
  readonly env: Env;
  url = '';
  clockOffsetMs = 0;
  running!: RunningCommand;
  private readonly folder = mkdtempSync(join(tmpdir(), 'installation-'));
  private readonly options: ServerOptions;

  constructor(options: ServerOptions = {}) {
    this.options = options;
    this.env = {
      PORT: '0',
      DATA_DIR: join(this.folder, 'data'),
      RATE_LIMIT_PER_MIN: '1000000',
      // Each simulated person claims an address, so that they share no sign-in limit.
      TRUST_PROXY: 'true',
      ...options.env,
    };
  }

  /** Starts, or starts again on the same port and data. */
  async start(overrides: ServerOptions = {}): Promise<this> {
    const options = { ...this.options, ...overrides };
    const { command = 'start', clockOffsetMs = 0, cli } = options;
    const preload = [...(options.preload ?? []), shiftedClock(clockOffsetMs)];
    const running = spawnCommand([command], { env: this.env, preload, cli });
    this.running = running;
    this.clockOffsetMs = clockOffsetMs;
    this.url = await new Promise((resolve, reject) => {
      running.child.stdout?.on('data', () => {
        const url = READY.exec(running.output())?.[1];
        if (url) resolve(url);
      });
      void running.exited.then(() => reject(new Error(`The server ended:\n${running.output()}`)));
    });
    this.env.PORT = new URL(this.url).port;
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.running.child.kill(signal);
    return this.running.exited;
  }

  async remove(): Promise<void> {
    // The stand-in has a temporary folder of its own to clear away.
    if (this.running) await this.stop(this.options.command === 'demo' ? 'SIGTERM' : 'SIGKILL');
    rmSync(this.folder, { recursive: true, force: true });
  }
}
