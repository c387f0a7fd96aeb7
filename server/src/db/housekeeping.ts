import type pg from 'pg';

export function scheduleHousekeeping(pool: pg.Pool): () => Promise<void> {
  const timer = setInterval(() => void pool.query('checkpoint'), 60_000);
  return async () => clearInterval(timer);
}
