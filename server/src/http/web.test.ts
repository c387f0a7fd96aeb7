import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { readSettings } from '../settings';
import { createServer } from './server';
import { serveWebApp } from './web';

const dir = mkdtempSync(join(tmpdir(), 'web-'));
let app;

beforeAll(async () => {
  mkdirSync(join(dir, '_expo'));
  mkdirSync(join(dir, 'assets/@fonts'), { recursive: true });
  writeFileSync(join(dir, 'index.html'), '<p>shell</p>');
  writeFileSync(join(dir, 'assets/@fonts/bold.ttf'), 'font');
  writeFileSync(join(dir, '_expo/entry-1a.js'), 'run()');
  writeFileSync(join(dir, '_expo/entry-1a.js.gz'), gzipSync('run()'));
  app = await createServer(readSettings({}));
  await serveWebApp(app, dir);
});
afterAll(() => rmSync(dir, { recursive: true }));

test('the root leads to the console', async () => {
  expect((await app.inject('/')).headers.location).toBe('/console');
});

test.each(['/console', '/console/', '/console/calls/42?tab=all', '/console/a%00b'])(
  '%s is the app, checked afresh each time',
  async (url) => {
    const reply = await app.inject({ url, headers: { 'accept-encoding': 'gzip, br' } });
    expect([reply.statusCode, reply.body]).toEqual([200, '<p>shell</p>']);
    expect(reply.headers['cache-control']).toBe('no-cache');
  },
);

test('scripts come compressed and are cached for good', async () => {
  const url = '/console/_expo/entry-1a.js';
  const reply = await app.inject({ url, headers: { 'accept-encoding': 'gzip' } });
  expect(gunzipSync(reply.rawPayload).toString()).toBe('run()');
  expect(reply.headers['content-type']).toContain('javascript');
  expect(reply.headers['cache-control']).toContain('immutable');
  expect((await app.inject(url)).body).toBe('run()');
  expect((await app.inject('/console/assets/@fonts/bold.ttf')).body).toBe('font');
});

test('a missing script is a 404 that is not cached', async () => {
  const reply = await app.inject('/console/_expo/entry-old.js');
  expect([reply.statusCode, reply.headers['cache-control']]).toEqual([404, 'no-cache']);
});
