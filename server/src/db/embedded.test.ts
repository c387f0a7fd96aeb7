import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { keepHouse } from './housekeeping';
import { openDatabase } from './open';

const root = fs.mkdtempSync(join(tmpdir(), 'embedded-'));
const source = { kind: 'embedded', dir: join(root, 'database') } as const;
let database;
const valueOf = async (text) => Object.values((await database.pool.query(text)).rows[0])[0];

beforeAll(async () => {
  // What a first start leaves when it is killed.
  fs.mkdirSync(`${source.dir}.new`);
  fs.writeFileSync(`${source.dir}.new/PG_VERSION`, '');
  database = await openDatabase(source);
  await database.pool.query('create table notes (body text)');
});
afterAll(async () => {
  await database.close();
  fs.rmSync(root, { recursive: true });
});

test('a half-made database is thrown away and made again', () => {
  expect(fs.readdirSync(root).sort()).toEqual(['database', 'database.lock']);
  expect(fs.statSync(source.dir).mode & 0o777).toBe(0o700);
});

test('every commit calls fsync, and a checkpoint syncs folders too', async () => {
  const synced = [];
  const { fsyncSync } = fs;
  const spy = vi.spyOn(fs, 'fsyncSync').mockImplementation((fd) => {
    synced.push(fs.fstatSync(fd).isDirectory() ? 'folder' : 'file');
    fsyncSync(fd);
  });
  for (let commits = 1; commits <= 5; commits++) {
    const before = synced.length;
    await database.pool.query(`insert into notes values ('kept')`);
    expect(synced.slice(before)).toContain('file');
  }
  await database.pool.query('checkpoint');
  spy.mockRestore();
  expect(synced).toContain('folder');
});

test('a second opener is refused until the first has closed', async () => {
  await database.pool.query(`insert into notes values ('before closing')`);
  await expect(openDatabase(source)).rejects.toThrow('Stop the server first');
  await database.close();
  database = await openDatabase(source);
  expect(await valueOf(`select count(*) from notes where body = 'before closing'`)).toBe(1);
});

test('housekeeping gives back the room of dead rows, and checkpoints a long log', async () => {
  const checkpoint = 'select redo_lsn from pg_control_checkpoint()';
  const before = await valueOf(checkpoint);
  await database.pool.query(`
    create table churn as select repeat('x', 1000) as filler from generate_series(1, 60000);
    delete from churn`);
  await keepHouse(database.pool);
  expect(await valueOf(`select pg_relation_size('churn')`)).toBe(0);
  expect(await valueOf(checkpoint)).not.toBe(before);
});

test('housekeeping runs by itself', async () => {
  await database.pool.query('create table grown as select generate_series(1, 1000) as n');
  const estimate = () => valueOf(`select reltuples from pg_class where relname = 'grown'`);
  await expect.poll(estimate, { timeout: 60_000, interval: 250 }).toBe(1000);
});
