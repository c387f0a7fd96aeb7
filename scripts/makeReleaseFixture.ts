// Run once for each release. Every later one must restore what it writes.
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import manifest from '../package.json';
import { runCommand } from '../server/src/testing/system/command';
import { fillSample } from '../server/src/testing/system/sampleInstallation';
import { Server } from '../server/src/testing/system/server';

const FOLDER = 'server/fixtures';
const archive = `${FOLDER}/${manifest.version}.tar.gz`;

const server = await new Server().start();
try {
  const { market, buyer } = await fillSample(server);
  await server.stop();
  mkdirSync(FOLDER, { recursive: true });
  rmSync(archive, { force: true });
  const { code, output } = await runCommand(['backup', archive], server.env);
  if (code !== 0) throw new Error(output);

  const { email, password, authenticator } = market.admin;
  const logins = {
    admin: { email, password, mfaSecret: authenticator?.secret },
    buyer: { email: buyer.email, password: buyer.password },
  };
  writeFileSync(`${FOLDER}/${manifest.version}.json`, `${JSON.stringify(logins, null, 2)}\n`);
  console.log(`Wrote ${archive}`);
} finally {
  await server.remove();
}
