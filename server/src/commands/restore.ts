import { resolve } from 'node:path';
import { restoreBackup } from '../backup/restore';
import { readSettings } from '../settings';

export async function restore(file: string): Promise<void> {
  await restoreBackup(readSettings(process.env), resolve(file), console.log);
  console.log(`Restored ${file}. Check it with "pay-per-call audit", then start the server.`);
}
