import { startPostgres } from './postgres';

/** One PostgreSQL for a whole run. Each test makes a database of its own in it. */
export default async function setup(): Promise<() => Promise<void>> {
  const postgres = await startPostgres(['fsync=off', 'max_connections=300']);
  process.env.TEST_POSTGRES_URL = postgres.url;
  return postgres.remove;
}
