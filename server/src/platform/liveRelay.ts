import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import { newId } from '../db/ids';
import { createBatcher } from './batcher';
import type { CallChange } from './live';

const CHANNEL = 'calls_changed';
const GATHER_MS = 50;
const RECONNECT_MS = 1000;
// A notification holds 8,000 bytes, and a change takes about 105.
const CHANGES_PER_NOTICE = 70;

export interface LiveRelay {
  send(changes: CallChange[]): void;
  close(): Promise<void>;
}

/**
 * Passes changes between the servers on one PostgreSQL. A notice that is lost in an outage is
 * not sent again: the phones' poll brings what it named.
 */
export async function openLiveRelay(
  pool: pg.Pool,
  log: FastifyBaseLogger,
  hear: (changes: CallChange[]) => void,
): Promise<LiveRelay> {
  const self = newId();
  const warn = ({ message }: Error): void => log.warn({ message }, 'Live relay failed');
  const outbox = createBatcher<CallChange>(GATHER_MS, notify, warn);
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let closed = false;

  function notify(changes: CallChange[]): Promise<unknown> {
    const bare = changes.map(({ id, buyerWorkspaceId }) => ({ id, buyerWorkspaceId }));
    const notices = [];
    while (bare.length > 0) {
      notices.push(JSON.stringify({ from: self, changes: bare.splice(0, CHANGES_PER_NOTICE) }));
    }
    return pool.query('select pg_notify($1, unnest($2::text[]))', [CHANNEL, notices]);
  }

  async function listen(): Promise<void> {
    const own = (client = new pg.Client(pool.options));
    own.on('error', warn).once('end', () => {
      if (!closed) retry = setTimeout(() => void listen(), RECONNECT_MS);
    });
    own.on('notification', ({ payload = '' }) => {
      if (!payload.includes(self)) hear((JSON.parse(payload) as { changes: CallChange[] }).changes);
    });
    try {
      await own.connect();
      await own.query(`listen ${CHANNEL}`);
    } catch (error) {
      warn(error as Error);
      await own.end();
    }
  }

  await listen();
  return {
    send: outbox.add,
    async close() {
      closed = true;
      clearTimeout(retry);
      await Promise.all([outbox.close(), client.end()]);
    },
  };
}
