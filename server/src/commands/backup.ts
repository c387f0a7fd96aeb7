import { resolve } from 'node:path';
import { writeBackup } from '../backup/write';
import { withExistingInstallation } from '../installation/open';

export function backup(file: string): Promise<void> {
  return withExistingInstallation(process.env, async (installation) => {
    await writeBackup(installation, resolve(file), console.log);
    console.log(`Wrote ${file}. It holds the installation's secret, so keep it private.`);
  });
}
