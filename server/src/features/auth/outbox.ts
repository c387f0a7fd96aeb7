import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import type { Mail } from '../../platform/mail';
import { seal, unseal } from '../../platform/sealing';

const BATCH_SIZE = 20;
/** After this long, a mail whose sender crashed is sent by another. */
const CLAIM_MS = 2 * 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 5 * 60_000;

/** Queues a mail in the transaction that makes its link, and retries it while the link lives. */
export async function queueMail(
  ctx: Context,
  trx: Db,
  mail: Mail,
  expiresAtMs: number,
): Promise<void> {
  const sealedMail = seal(JSON.stringify(mail), ctx.secret);
  await trx
    .insertInto('outbox')
    .values({ id: newId(), sealedMail, dueAtMs: ctx.clock.nowMs(), expiresAtMs })
    .execute();
}

export async function deliverMail({ db, clock, mailer, secret, log }: Context): Promise<void> {
  for (let sent = 0; mailer && sent < BATCH_SIZE; sent++) {
    const nowMs = clock.nowMs();
    const next = db
      .selectFrom('outbox')
      .select('id')
      .where('dueAtMs', '<=', nowMs)
      .where('expiresAtMs', '>', nowMs)
      .orderBy('dueAtMs')
      .orderBy('id')
      .limit(1)
      .forUpdate()
      .skipLocked();
    const claimed = await db
      .updateTable('outbox')
      .set({ dueAtMs: nowMs + CLAIM_MS })
      .where('id', '=', next)
      .returningAll()
      .executeTakeFirst();
    if (!claimed) return;

    const { id, sealedMail, failures } = claimed;
    try {
      await mailer.send(JSON.parse(unseal(sealedMail, secret)) as Mail);
    } catch (error) {
      log.warn({ reason: (error as Error).message }, 'A mail was not sent, and will be retried');
      const dueAtMs = nowMs + Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
      await db
        .updateTable('outbox')
        .set({ dueAtMs, failures: failures + 1 })
        .where('id', '=', id)
        .execute();
      return;
    }
    await db.deleteFrom('outbox').where('id', '=', id).execute();
  }
}
