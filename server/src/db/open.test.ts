import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { openTestDatabase } from '../testing/database';
import { migrate } from './migrate';
import { migrations } from './migrations';

let database;
beforeAll(async () => void (database = await openTestDatabase()));
afterAll(() => database.close());

test('reads big integers and sums as numbers, dates as text, and JSON keys as written', async () => {
  const { rows } = await sql`
    select 1800000000000::bigint as at_ms, sum(5::bigint) as total_cents,
      '2027-03-14'::date as local_day, '{"a_b": 1}'::jsonb as detail`.execute(database.db);
  expect(rows).toEqual([
    { atMs: 1_800_000_000_000, totalCents: 5, localDay: '2027-03-14', detail: { a_b: 1 } },
  ]);
});

test('keeps answering after a failed statement', async () => {
  const named = { name: 'divide', text: 'select 6 / $1::int as share' };
  await expect(database.pool.query({ ...named, values: [0] })).rejects.toThrow('division by zero');
  await expect(sql`select ${'x'}::int`.execute(database.db)).rejects.toMatchObject({
    code: '22P02',
  });
  expect((await database.pool.query({ ...named, values: [2] })).rows).toEqual([{ share: 3 }]);
});

test('a migration that fails leaves nothing behind', async () => {
  const broken = { ...migrations, '9998_broken': 'create table half (id int); select 1 / 0' };
  await expect(migrate(database.pool, broken)).rejects.toThrow('division by zero');
  const { rows } = await database.pool.query(`select to_regclass('half') as found`);
  expect(rows).toEqual([{ found: null }]);
});

test('a migration runs once under two starts, and the older release then refuses', async () => {
  const newer = { ...migrations, '9999_newer': 'create table later (id int)' };
  await Promise.all([migrate(database.pool, newer), migrate(database.pool, newer)]);
  await expect(migrate(database.pool, migrations)).rejects.toThrow(
    'This database is from a newer release (it has 9999_newer)',
  );
});
