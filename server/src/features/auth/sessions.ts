import type { ReplyOf } from '@ppc/core/contract/index';
import type { Selectable } from 'kysely';
import { newId } from '../../db/ids';
import type { Db, Tables } from '../../db/tables';
import { hashToken, newToken } from '../../platform/tokens';
import { unauthorized } from '../../refusal';
import { presentUser, type UserRow } from './users';

const LIFETIME_MS = 30 * 24 * 60 * 60_000;

export type SessionRow = Selectable<Tables['sessions']>;
export type SignInReply = ReplyOf<'logIn'>;

export async function startSession(
  db: Db,
  user: UserRow,
  nowMs: number,
  linkRedeemedAtMs: number | null = null,
): Promise<SignInReply> {
  const token = newToken();
  await db
    .insertInto('sessions')
    .values({
      id: newId(),
      userId: user.id,
      tokenHash: hashToken(token),
      linkRedeemedAtMs,
      createdAtMs: nowMs,
      expiresAtMs: nowMs + LIFETIME_MS,
    })
    .execute();
  return { token, user: presentUser(user) };
}

export function readSession(db: Db, id: string): Promise<SessionRow> {
  return db
    .selectFrom('sessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(unauthorized);
}

export async function endSessions(db: Db, userId: string, exceptId?: string): Promise<void> {
  const all = db.deleteFrom('sessions').where('userId', '=', userId);
  await (exceptId ? all.where('id', '!=', exceptId) : all).execute();
}
