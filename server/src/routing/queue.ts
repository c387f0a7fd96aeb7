import { setImmediate as afterPendingIo } from 'node:timers/promises';
import { isDatabaseOutage } from '../db/outage';
import { unavailable } from '../refusal';

const MOST_WAITING = 20_000;
const MOST_PER_BATCH = 1000;

interface Request<Command> {
  commands: Command[];
  resolve(results: unknown[]): void;
  reject(error: unknown): void;
}

/** Runs whatever is waiting as one batch, in order, and one batch at a time. */
export class BatchQueue<Command> {
  private readonly waiting: Request<Command>[] = [];
  private waitingCommands = 0;
  private draining: Promise<void> | undefined;
  private isClosed = false;

  /** `run` gives one result for each command, or fails as a whole and changes nothing. */
  constructor(private readonly run: (commands: Command[]) => Promise<unknown[]>) {}

  submit(commands: Command[]): Promise<unknown[]> {
    if (commands.length === 0) return Promise.resolve([]);
    if (this.isClosed || this.waitingCommands + commands.length > MOST_WAITING) {
      return Promise.reject(unavailable());
    }
    return new Promise((resolve, reject) => {
      this.waiting.push({ commands, resolve, reject });
      this.waitingCommands += commands.length;
      this.draining ??= this.drain();
    });
  }

  /** Refuses new requests, and finishes those that are waiting. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.draining;
  }

  private async drain(): Promise<void> {
    // Requests that have already arrived join in. No timer delays a lone one.
    await afterPendingIo();
    while (this.waiting.length > 0) {
      // The embedded database would otherwise run batch after batch without letting I/O in.
      await Promise.all([this.settle(this.takeBatch()), afterPendingIo()]);
    }
    this.draining = undefined;
  }

  private takeBatch(): Request<Command>[] {
    let size = 0;
    let count = 0;
    for (const { commands } of this.waiting) {
      if (count > 0 && size + commands.length > MOST_PER_BATCH) break;
      size += commands.length;
      count += 1;
    }
    this.waitingCommands -= size;
    return this.waiting.splice(0, count);
  }

  /** A batch that fails is split in halves, so that one bad request fails alone. */
  private async settle(requests: Request<Command>[]): Promise<void> {
    try {
      const results = await this.run(requests.flatMap((request) => request.commands));
      // The next batch leaves first, so that the database works while these replies are sent.
      setImmediate(() => {
        let next = 0;
        for (const { commands, resolve } of requests) {
          resolve(results.slice(next, (next += commands.length)));
        }
      });
    } catch (error) {
      if (requests.length === 1 || isDatabaseOutage(error as Error)) {
        return requests.forEach((request) => request.reject(error));
      }
      const half = Math.ceil(requests.length / 2);
      await this.settle(requests.slice(0, half));
      await this.settle(requests.slice(half));
    }
  }
}
