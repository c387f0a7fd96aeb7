import type { ReplyOf } from '@ppc/core/contract/index';
import { Secret, TOTP } from 'otpauth';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import type { SignedIn } from '../../handler';
import { seal, unseal } from '../../platform/sealing';
import { hashToken, newToken } from '../../platform/tokens';
import { invalid, refused } from '../../refusal';
import { clearAttempts, countAttempt, LIMITS } from './limits';
import { endSessions, readSession } from './sessions';
import { lockUser, readUser, updateUser, type UserRow } from './users';

const ISSUER = 'Pay Per Call';
const WRONG_CODE = 'That code is wrong or was used already. Enter the next one.';

/** A random authenticator secret, in the sealed form that is stored. */
export function newMfaSecret(secret: string): string {
  return seal(new Secret().base32, secret);
}

/** The time step of a right code that is later than `afterStep`, else null. */
function stepOf(
  ctx: Context,
  code: string,
  sealed: string | null,
  afterStep: number | null,
): number | null {
  if (!sealed) return null;
  const timestamp = ctx.clock.nowMs();
  const step = TOTP.counter({ timestamp });
  if (code === ctx.standIn?.mfaCode) return afterStep ?? 0;
  const totp = new TOTP({ secret: unseal(sealed, ctx.secret) });
  const drift = totp.validate({ token: code, timestamp, afterCounter: afterStep });
  return drift === null ? null : step + drift;
}

/** Runs a check of a code under the user's lock. A check that throws counts as a failure. */
async function checking<Result>(
  ctx: Context,
  { userId, sessionId }: SignedIn,
  code: string | undefined,
  check: (trx: Db, user: UserRow) => Promise<Result>,
): Promise<Result> {
  const limit = LIMITS.failuresOfAuthenticator(userId);
  const isGuess = code !== undefined && code !== ctx.standIn?.mfaCode;
  if (isGuess) await countAttempt(ctx, limit);
  return ctx.db.transaction().execute(async (trx) => {
    const user = await lockUser(trx, 'id', userId);
    await readSession(trx, sessionId);
    const result = await check(trx, user);
    if (isGuess) await clearAttempts({ db: trx }, limit);
    return result;
  });
}

export function enroll(
  ctx: Context,
  caller: SignedIn,
  code?: string,
): Promise<ReplyOf<'enrollMfa'>> {
  return checking(ctx, caller, code, async (trx, user) => {
    let { mfaLastStep } = user;
    if (user.mfaSecret) {
      if (!code) throw invalid({ code: 'Enter a code from your current authenticator.' });
      mfaLastStep = stepOf(ctx, code, user.mfaSecret, mfaLastStep);
      if (mfaLastStep === null) throw invalid({ code: WRONG_CODE });
    }
    const mfaPendingSecret = newMfaSecret(ctx.secret);
    await updateUser(trx, user.id, { mfaPendingSecret, mfaLastStep });
    const secret = unseal(mfaPendingSecret, ctx.secret);
    return {
      secret,
      otpauthUri: new TOTP({ issuer: ISSUER, label: user.email, secret }).toString(),
    };
  });
}

export async function verify(
  ctx: Context,
  caller: SignedIn,
  code: string,
): Promise<ReplyOf<'verifyMfa'>> {
  const before = await readUser(ctx.db, caller.userId);
  if (!before.mfaSecret && !before.mfaPendingSecret) {
    throw refused('not_enrolled', 'Set up an authenticator first.');
  }
  return checking(ctx, caller, code, async (trx, user) => {
    const firstStep = stepOf(ctx, code, user.mfaPendingSecret, null);
    const mfaLastStep = firstStep ?? stepOf(ctx, code, user.mfaSecret, user.mfaLastStep);
    if (mfaLastStep === null) throw invalid({ code: WRONG_CODE });
    const isNew = firstStep !== null;
    const mfaSecret = isNew ? user.mfaPendingSecret : user.mfaSecret;
    await updateUser(trx, user.id, { mfaSecret, mfaPendingSecret: null, mfaLastStep });

    const sessions = trx.updateTable('sessions').where('userId', '=', user.id);
    // What the replaced authenticator vouched for no longer counts.
    if (isNew) await sessions.set({ mfaVerifiedAtMs: null }).execute();
    const token = newToken();
    const mfaVerifiedAtMs = ctx.clock.nowMs();
    await sessions
      .set({ tokenHash: hashToken(token), mfaVerifiedAtMs })
      .where('id', '=', caller.sessionId)
      .execute();
    return { token, mfaVerifiedAt: mfaVerifiedAtMs };
  });
}

/** Also signs the person out everywhere, since the lost phone may hold a sign-in. */
export async function dropAuthenticator(trx: Db, userId: string): Promise<void> {
  await updateUser(trx, userId, { mfaSecret: null, mfaPendingSecret: null, mfaLastStep: null });
  await endSessions(trx, userId);
  await clearAttempts({ db: trx }, LIMITS.failuresOfAuthenticator(userId));
}
