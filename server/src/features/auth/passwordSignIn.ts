import type { Context } from '../../context';
import type { SignedIn } from '../../handler';
import { invalid, type Refusal } from '../../refusal';
import { clearAttempts, countAttempt, LIMITS, refundAttempt } from './limits';
import { hashPassword, isPassword } from './passwords';
import {
  endSessions,
  readSession,
  startSession,
  type SessionRow,
  type SignInReply,
} from './sessions';
import { insertUser, lockUser, readUser, updateUser, type UserRow } from './users';

/** How long after following a link a password can be set without the old one. */
const LINK_GRACE_MS = 15 * 60_000;

interface Credentials {
  email: string;
  password: string;
}

const wrongPassword = (): Refusal => invalid({ password: 'The email or the password is wrong.' });

export async function signUp(
  ctx: Context,
  { email, password, name }: Credentials & { name: string },
  ip: string,
): Promise<SignInReply> {
  await countAttempt(ctx, LIMITS.signUpsOfSource(ip, ctx.settings.rateLimitPerMin));
  const passwordHash = await hashPassword(password);
  const createdAtMs = ctx.clock.nowMs();
  return ctx.db.transaction().execute(async (trx) => {
    const user = await insertUser(trx, {
      email,
      name,
      passwordHash,
      emailProven: false,
      createdAtMs,
    });
    if (!user) throw invalid({ email: 'This address has a login already. Sign in instead.' });
    return startSession(trx, user, createdAtMs);
  });
}

export async function logIn(
  ctx: Context,
  { email, password }: Credentials,
  ip: string,
): Promise<SignInReply> {
  const ofSource = LIMITS.failuresOfSource(ip);
  const ofAddress = LIMITS.failuresOfAddress(email);
  const isLimited = !ctx.standIn?.logins.some((login) => login.email === email);
  if (isLimited) {
    await countAttempt(ctx, ofSource);
    await countAttempt(ctx, ofAddress);
  }
  const known = await ctx.db
    .selectFrom('users')
    .select('passwordHash')
    .where('email', '=', email)
    .executeTakeFirst();
  if (!(await isPassword(password, known?.passwordHash))) throw wrongPassword();

  return ctx.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, 'email', email);
    if (user.passwordHash !== known?.passwordHash) throw wrongPassword();
    if (isLimited) {
      await refundAttempt({ db: trx }, ofSource);
      await clearAttempts({ db: trx }, ofAddress);
    }
    return startSession(trx, user, ctx.clock.nowMs());
  });
}

export function needsCurrentPassword(user: UserRow, session: SessionRow, nowMs: number): boolean {
  const { linkRedeemedAtMs } = session;
  const followedLink = linkRedeemedAtMs !== null && nowMs - linkRedeemedAtMs < LINK_GRACE_MS;
  return user.passwordHash !== null && !followedLink;
}

export async function changePassword(
  ctx: Context,
  { userId, sessionId, email }: SignedIn,
  { currentPassword = '', password }: { currentPassword?: string; password: string },
): Promise<void> {
  const ofAddress = LIMITS.failuresOfAddress(email);
  const user = await readUser(ctx.db, userId);
  if (needsCurrentPassword(user, await readSession(ctx.db, sessionId), ctx.clock.nowMs())) {
    await countAttempt(ctx, ofAddress);
    if (!(await isPassword(currentPassword, user.passwordHash))) {
      throw invalid({ currentPassword: 'This is not your current password.' });
    }
  }
  const passwordHash = await hashPassword(password);
  await ctx.db.transaction().execute(async (trx) => {
    await updateUser(trx, userId, { passwordHash });
    // This sign-in may have been ended while the password was hashed.
    await readSession(trx, sessionId);
    await trx
      .updateTable('sessions')
      .set({ linkRedeemedAtMs: null })
      .where('id', '=', sessionId)
      .execute();
    await endSessions(trx, userId, sessionId);
    await trx.deleteFrom('signInLinks').where('email', '=', email).execute();
    await clearAttempts({ db: trx }, ofAddress);
  });
}
