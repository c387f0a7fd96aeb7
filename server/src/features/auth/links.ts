import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import { hashToken, newToken } from '../../platform/tokens';
import { invalid, refused, type Refusal } from '../../refusal';
import { dropAuthenticator } from './authenticator';
import { countAttempt, LIMITS } from './limits';
import { queueMail } from './outbox';
import { startSession, type SignInReply } from './sessions';
import { insertUser, isProven, lockUser, updateUser, type UserRow } from './users';

const MAILED_LIFETIME_MIN = 10;
/** Longer, because somebody has to pass this one on. */
const RESET_LIFETIME_MIN = 60;

const spentLink = (): Refusal =>
  invalid({ code: 'This link has expired or was used already. Ask for a new one.' });

interface SignInLink {
  path: string;
  expiresAtMs: number;
}

/** Only a mailed link proves the address: an admin's is seen by the admin. */
export async function createLink(
  trx: Db,
  email: string,
  kind: 'mailed' | 'reset',
  nowMs: number,
): Promise<SignInLink> {
  const code = newToken();
  const isMailed = kind === 'mailed';
  const expiresAtMs = nowMs + (isMailed ? MAILED_LIFETIME_MIN : RESET_LIFETIME_MIN) * 60_000;
  await trx
    .insertInto('signInLinks')
    .values({ codeHash: hashToken(code), email, isMailed, expiresAtMs })
    .execute();
  return { path: `/console/magic-link?code=${code}`, expiresAtMs };
}

/** Never looks the address up, so that neither its reply nor its time can tell of a login. */
export async function mailLink(
  ctx: Context,
  email: string,
  from: { ip: string; origin: string },
): Promise<void> {
  if (!ctx.mailer) {
    throw refused('no_mail', 'This server sends no mail. Ask an admin for a password reset link.');
  }
  await countAttempt(ctx, LIMITS.linksFromSource(from.ip));
  await countAttempt(ctx, LIMITS.linksToAddress(email));
  await ctx.db.transaction().execute(async (trx) => {
    const { path, expiresAtMs } = await createLink(trx, email, 'mailed', ctx.clock.nowMs());
    const text = [
      'Open this link to sign in, or to set a new password:',
      mailedUrl(ctx, from.origin, path),
      `It works once, for ${MAILED_LIFETIME_MIN} minutes. If you did not ask for it, ignore this mail.`,
    ].join('\n\n');
    await queueMail(ctx, trx, { to: email, subject: 'Your sign-in link', text }, expiresAtMs);
  });
}

/** A real server with mail always has `PUBLIC_URL`; only the stand-in's printed mail lacks it. */
export function mailedUrl({ settings }: Context, requestOrigin: string, path: string): string {
  return `${settings.publicUrl ?? requestOrigin}${path}`;
}

export function redeemLink(ctx: Context, code: string, currentToken = ''): Promise<SignInReply> {
  const nowMs = ctx.clock.nowMs();
  return ctx.db.transaction().execute(async (trx) => {
    const codeHash = hashToken(code);
    const { email, isMailed } = await trx
      .selectFrom('signInLinks')
      .selectAll()
      .where('codeHash', '=', codeHash)
      .where('expiresAtMs', '>', nowMs)
      .executeTakeFirstOrThrow(spentLink);
    const name = email.slice(0, email.indexOf('@'));
    await insertUser(trx, {
      email,
      name,
      passwordHash: null,
      emailProven: true,
      createdAtMs: nowMs,
    });
    let user = await lockUser(trx, 'email', email);
    // Only under the user's lock, which a password change also takes before it deletes links.
    await trx
      .deleteFrom('signInLinks')
      .where('codeHash', '=', codeHash)
      .returning('email')
      .executeTakeFirstOrThrow(spentLink);
    if (isMailed && !isProven(ctx, user)) user = await proveAddress(trx, user, currentToken, nowMs);
    return startSession(trx, user, nowMs, nowMs);
  });
}

/** Anyone can register any address, so what was set up before its proof may be a stranger's. */
async function proveAddress(
  trx: Db,
  user: UserRow,
  currentToken: string,
  nowMs: number,
): Promise<UserRow> {
  const ownSession = await trx
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', user.id)
    .where('tokenHash', '=', hashToken(currentToken))
    .where('expiresAtMs', '>', nowMs)
    .executeTakeFirst();
  if (ownSession) return updateUser(trx, user.id, { emailProven: true });

  await dropAuthenticator(trx, user.id);
  await trx
    .deleteFrom('signInLinks')
    .where('email', '=', user.email)
    .where('isMailed', '=', false)
    .execute();
  return updateUser(trx, user.id, { emailProven: true, passwordHash: null });
}
