import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { openDatabase, type Database, type DatabaseSource } from '../db/open';
import type { Db } from '../db/tables';
import { OperatorError } from '../operatorError';
import { newToken } from '../platform/tokens';
import { readSettings, type Settings } from '../settings';
import { sealSecret, unsealSecret } from './secret';

export interface Installation {
  settings: Settings;
  database: Database;
  /** Signs URLs and encrypts authenticators. */
  secret: string;
}

type Work = (installation: Installation) => Promise<void>;

export function databaseSource({ databaseUrl, dataDir }: Settings): DatabaseSource {
  return databaseUrl
    ? { kind: 'postgres', url: databaseUrl }
    : { kind: 'embedded', dir: join(dataDir, 'database') };
}

/** The value that the first process to get here proposed. */
async function fixOnce(db: Db, key: string, value: string): Promise<string> {
  await db
    .insertInto('installation')
    .values({ key, value })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const stored = db.selectFrom('installation').select('value').where('key', '=', key);
  return (await stored.executeTakeFirstOrThrow()).value;
}

/** Opens the installation that the environment names, making it if it is new. */
export async function withInstallation(env: NodeJS.ProcessEnv, work: Work): Promise<void> {
  const settings = readSettings(env);
  const database = await openDatabase(databaseSource(settings));
  try {
    const sealed = await fixOnce(database.db, 'secret', sealSecret(newToken(), settings));
    const secret = unsealSecret(sealed, settings);
    const currency = await fixOnce(database.db, 'currency', settings.currency);
    if (env.CURRENCY?.trim() && currency !== settings.currency) {
      throw new OperatorError(`CURRENCY was fixed as ${currency} at first start.`);
    }
    await work({ settings: { ...settings, currency }, database, secret });
  } finally {
    await database.close();
  }
}

/** For commands that would be misleading on a mistyped DATA_DIR. */
export function withExistingInstallation(env: NodeJS.ProcessEnv, work: Work): Promise<void> {
  const source = databaseSource(readSettings(env));
  if (source.kind === 'embedded' && !existsSync(source.dir)) {
    throw new OperatorError(`There is no database in ${source.dir}. Check DATA_DIR.`);
  }
  return withInstallation(env, work);
}
