import { mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { publish } from '../db/files';
import { repeat } from './repeat';
import type { CallEvent, SwitchApi } from './switchApi';

const BATCH_LIMIT = 500;
const PAUSE_MS = 20;

export interface Outbox {
  add(event: CallEvent): void;
  close(): Promise<void>;
}

/** Keeps events on disk, in order, until the server has acknowledged them. */
export function openOutbox(dir: string, api: Pick<SwitchApi, 'report'>): Outbox {
  mkdirSync(dir, { recursive: true });
  const unsaved: CallEvent[] = [];
  const saved = readdirSync(dir)
    .filter((name) => /^\d+$/.test(name))
    .map(Number)
    .sort((a, b) => a - b);
  const pathOf = (batch: number): string => join(dir, String(batch));

  const stopSaving = repeat('Saving call events', PAUSE_MS, async () => {
    while (unsaved.length > 0) {
      const batch = (saved.at(-1) ?? 0) + 1;
      writeFileSync(join(dir, 'draft'), JSON.stringify(unsaved.slice(0, BATCH_LIMIT)));
      publish(join(dir, 'draft'), pathOf(batch));
      unsaved.splice(0, BATCH_LIMIT);
      saved.push(batch);
    }
  });

  const stopSending = repeat('Call events', PAUSE_MS, async () => {
    while (saved.length > 0) {
      const events: CallEvent[] = [];
      let taken = 0;
      for (const batch of saved) {
        const more = JSON.parse(readFileSync(pathOf(batch), 'utf8')) as CallEvent[];
        if (events.length + more.length > BATCH_LIMIT) break;
        events.push(...more);
        taken += 1;
      }
      await api.report(events);
      for (const batch of saved.splice(0, taken)) rmSync(pathOf(batch));
    }
  });

  return {
    add: (event) => unsaved.push(event),
    async close() {
      await stopSaving();
      await stopSending();
    },
  };
}
