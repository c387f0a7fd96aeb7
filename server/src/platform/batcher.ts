import { setTimeout } from 'node:timers/promises';

export interface Batcher<Item> {
  add(items: Item[]): void;
  /** Drops what is waiting, and resolves when the running batch is done. */
  close(): Promise<void>;
}

/** Runs one batch at a time, `gatherMs` after its first item, so that load makes batches larger. */
export function createBatcher<Item>(
  gatherMs: number,
  run: (items: Item[]) => Promise<unknown>,
  onError: (error: Error) => void,
): Batcher<Item> {
  let waiting: Item[] = [];
  let running: Promise<void> | null = null;
  let closed = false;

  async function drain(): Promise<void> {
    while (waiting.length > 0) {
      await setTimeout(gatherMs);
      const batch = waiting;
      waiting = [];
      if (!closed) await run(batch).catch(onError);
    }
    running = null;
  }

  return {
    add(items) {
      if (closed || items.length === 0) return;
      for (const item of items) waiting.push(item);
      running ??= drain();
    },
    async close() {
      closed = true;
      await running;
    },
  };
}
