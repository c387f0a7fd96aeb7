import type { Db } from '../db/tables';
import type { Clock } from './clock';
import { hashToken } from './tokens';

/** How long another process may go on honouring a revoked key. */
const TRUST_MS = 1000;

export interface SwitchKeys {
  isValid(key: string): Promise<boolean>;
  /** Call after revoking a key. */
  forget(): void;
}

/** Remembers good keys briefly, to keep a query off the path of every call. */
export function createSwitchKeys(db: Db, clock: Clock): SwitchKeys {
  const checks = new Map<string, { atMs: number; isValid: Promise<boolean> }>();

  async function lookUp(key: string): Promise<boolean> {
    let found: object | undefined;
    try {
      found = await db
        .selectFrom('switchKeys')
        .select('id')
        .where('keyHash', '=', hashToken(key))
        .where('revokedAtMs', 'is', null)
        .executeTakeFirst();
      return found !== undefined;
    } finally {
      if (!found) checks.delete(key);
    }
  }

  return {
    isValid(key) {
      const nowMs = clock.nowMs();
      let check = checks.get(key);
      if (!check || Math.abs(nowMs - check.atMs) >= TRUST_MS) {
        check = { atMs: nowMs, isValid: lookUp(key) };
        checks.set(key, check);
      }
      return check.isValid;
    },
    forget: () => checks.clear(),
  };
}
