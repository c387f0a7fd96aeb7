import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { publish } from '../db/files';
import { OperatorError } from '../operatorError';
import { seal, unseal } from '../platform/sealing';
import { newToken } from '../platform/tokens';
import type { Settings } from '../settings';

// The database keeps the installation's secret sealed under the operator's key. So a wrong key is
// noticed at start, and a backup can be restored under another key.

const keyFile = ({ dataDir }: Settings): string => join(dataDir, 'secret');

function operatorKey(settings: Settings): string {
  if (settings.secretKey) return settings.secretKey;
  const path = keyFile(settings);
  if (!existsSync(path)) {
    writeFileSync(`${path}.new`, `${newToken()}\n`, { mode: 0o600 });
    publish(`${path}.new`, path);
  }
  return readFileSync(path, 'utf8').trim();
}

export function sealSecret(secret: string, settings: Settings): string {
  return seal(secret, operatorKey(settings));
}

export function unsealSecret(sealed: string, settings: Settings): string {
  const key = operatorKey(settings);
  try {
    return unseal(sealed, key);
  } catch {
    const source = settings.secretKey ? 'SECRET_KEY' : `The key in ${keyFile(settings)}`;
    throw new OperatorError(`${source} is not the one that this database was set up with.`);
  }
}
