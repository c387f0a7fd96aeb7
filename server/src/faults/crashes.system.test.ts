import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { runCommand, spawnCommand } from '../testing/system/command';
import { startLoad, testServer } from '../testing/system/scenario';

const LONG_MS = 600_000;

test('20 kills of the embedded database lose nothing', { timeout: LONG_MS }, async () => {
  const server = testServer();
  const firstStart = spawnCommand(['start'], { env: server.env });
  const draft = join(server.env.DATA_DIR, 'database.new');
  await expect.poll(() => existsSync(draft), { timeout: 60_000, interval: 10 }).toBe(true);
  firstStart.child.kill('SIGKILL');
  await firstStart.exited;

  const { traffic, expectNothingLost } = await startLoad(await server.start());
  for (let kills = 1; kills < 20; kills++) {
    await traffic.passed(kills);
    await server.stop('SIGKILL');
    await server.start();
  }
  await expectNothingLost();
});

test('no other command opens an embedded database that is in use', async () => {
  const server = await testServer().start();
  for (const args of [['start'], ['audit'], ['backup', `${server.env.DATA_DIR}/b.tar.gz`]]) {
    expect(await runCommand(args, { ...server.env, PORT: '0' })).toEqual({
      code: 1,
      output: expect.stringContaining('is in use. Stop the server first.'),
    });
  }
});

/** From SIGUSR2 on, this function of `node:fs` fails for every file. */
const failing = (name, code) => `
  import fs from 'node:fs';
  process.on('SIGUSR2', () => {
    const working = fs.${name};
    fs.${name} = (fd, ...rest) => {
      if (!fs.fstatSync(fd).isFile()) return working(fd, ...rest);
      throw Object.assign(new Error('${code}'), { code: '${code}' });
    };
    console.log('The disk is broken');
  });`;

test.each([
  ['a full disk', failing('writeSync', 'ENOSPC')],
  ['a failed fsync', failing('fsyncSync', 'EIO')],
])('%s is never acknowledged: the server stops, and recovers', async (_fault, brokenDisk) => {
  const server = await testServer().start({ preload: [brokenDisk] });
  const { market, traffic, expectNothingLost } = await startLoad(server);
  await traffic.passed(20);

  server.running.child.kill('SIGUSR2');
  await expect.poll(server.running.output, { timeout: 60_000 }).toContain('The disk is broken');
  await expect(market.phoneSwitch.ring({ id: crypto.randomUUID() })).rejects.toThrow();
  expect(await server.running.exited).toBe(1);
  expect(server.running.output()).toContain('cannot write to its disk');

  await server.start();
  await expectNothingLost();
});
