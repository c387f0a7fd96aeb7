import { sql } from 'kysely';
import type { Context } from '../../context';
import { MINUTE_MS } from '../../platform/localTime';
import { tooMany } from '../../refusal';

const WINDOW_MS = 15 * MINUTE_MS;

export interface Limit {
  key: string;
  max: number;
  windowMs: number;
  /** Each allowed attempt restarts the window, so a lock lasts its full length. */
  slides?: true;
}

const per =
  (kind: string, max: number, windowMs = WINDOW_MS) =>
  (who: string): Limit => ({ key: `${kind}:${who}`, max, windowMs });

export const LIMITS = {
  failuresOfAddress: per('address', 10),
  failuresOfSource: per('source', 50),
  failuresOfAuthenticator: (userId: string): Limit => ({ ...per('mfa', 5)(userId), slides: true }),
  linksToAddress: per('link-address', 5),
  linksFromSource: per('link-source', 50),
  invitationsOfUser: per('invitations', 100, 60 * MINUTE_MS),
  signUpsOfSource: (ip: string, rateLimitPerMin: number): Limit =>
    per('sign-up', Math.max(60, Math.floor(rateLimitPerMin / 20)), MINUTE_MS)(ip),
};

/**
 * Counts an attempt before it is made, so that parallel guesses cannot all slip under the limit.
 * The counts are in the database, where every process sees them and a restart keeps them.
 */
export async function countAttempt({ db, clock }: Context, limit: Limit): Promise<void> {
  const nowMs = clock.nowMs();
  const isOver = sql`attempts.expires_at_ms <= ${nowMs}`;
  const restarts = limit.slides ? sql`${isOver} or attempts.count < ${limit.max}` : isOver;
  const { count, expiresAtMs } = await db
    .insertInto('attempts')
    .values({ key: limit.key, count: 1, expiresAtMs: nowMs + limit.windowMs })
    .onConflict((known) =>
      known.column('key').doUpdateSet({
        count: sql`case when ${isOver} then 1 else least(attempts.count, ${limit.max}) + 1 end`,
        expiresAtMs: sql`case when ${restarts} then excluded.expires_at_ms else attempts.expires_at_ms end`,
      }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  if (count > limit.max) {
    throw tooMany(
      `Too many attempts. Try again in ${Math.ceil((expiresAtMs - nowMs) / MINUTE_MS)} min.`,
    );
  }
}

/** Takes back one attempt that succeeded, leaving the failures counted. */
export async function refundAttempt({ db }: Pick<Context, 'db'>, { key }: Limit): Promise<void> {
  await db
    .updateTable('attempts')
    .set({ count: sql`greatest(count - 1, 0)` })
    .where('key', '=', key)
    .execute();
}

export async function clearAttempts({ db }: Pick<Context, 'db'>, { key }: Limit): Promise<void> {
  await db.deleteFrom('attempts').where('key', '=', key).execute();
}
