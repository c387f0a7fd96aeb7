import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, expect, test } from 'vitest';
import manifest from '../../../package.json';
import { packagePath } from '../packagePath';
import { fillSample } from '../testing/system/sampleInstallation';
import { testServer } from '../testing/system/scenario';

const LONG = { timeout: 1_200_000 };
const root = mkdtempSync(join(tmpdir(), 'install-'));
afterAll(() => rmSync(root, { recursive: true }));

async function run(cwd, program, ...args) {
  return (await promisify(execFile)(program, args, { cwd })).stdout.trim();
}

async function expectWebApp({ url }) {
  const html = await (await fetch(url)).text();
  const script = await fetch(new URL(/src="([^"]+\.js)"/.exec(html)[1], url));
  expect(script.headers.get('content-encoding')).toMatch(/br|gzip/);
  const fonts = (await script.text()).match(/\/console\/assets\/[^"]+\.ttf/g);
  for (const font of fonts) expect((await fetch(new URL(font, url))).status).toBe(200);
}

async function expectWorkingInstall(name, source) {
  const project = join(root, name);
  mkdirSync(project);
  writeFileSync(join(project, 'package.json'), '{}');
  await run(project, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', source);
  const cli = join(project, 'node_modules/.bin/pay-per-call');
  expect(await run(project, cli, '--version')).toBe(manifest.version);
  expect(await run(project, cli, '--help')).toContain('backup');

  // Passwords, caller regions and invoices each need files from outside the bundle.
  const server = await testServer({ cli }).start();
  await expectWebApp(server);
  const { buyer } = await fillSample(server);
  expect((await buyer.call('listCalls')).items[0].region).toBe('US-TX');
  const [{ id }] = (await buyer.call('listInvoices')).items;
  const { url } = await buyer.call('getInvoicePdf', { params: { id } });
  expect(await (await fetch(url)).text()).toMatch(/^%PDF/);

  const demo = await testServer({ cli, command: 'demo' }).start();
  await expectWebApp(demo);
  expect(existsSync(demo.env.DATA_DIR)).toBe(false);
}

test('the packed tarball installs and serves outside the checkout', LONG, async () => {
  const tarball = await run(packagePath('.'), 'npm', 'pack', '-s', '--pack-destination', root);
  await expectWorkingInstall('from-tarball', join(root, tarball));
});

test('a git URL installs, builds itself and serves', LONG, async () => {
  // A copy of the working tree, so that what is not committed yet is tested too.
  const repository = join(root, 'repository');
  const listed = await run(packagePath('.'), 'git', 'ls-files', '-co', '--exclude-standard', '-z');
  for (const name of listed.split('\0').filter((name) => name && existsSync(packagePath(name)))) {
    cpSync(packagePath(name), join(repository, name));
  }
  const author = ['-c', 'user.name=Test', '-c', 'user.email=test@example.com'];
  for (const args of [['init'], ['add', '.'], [...author, 'commit', '-qm', 'Copy']]) {
    await run(repository, 'git', ...args);
  }
  await expectWorkingInstall('from-git', `git+file://${repository}`);
});
