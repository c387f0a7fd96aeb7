import type { User } from '@ppc/core/contract/identity';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Db, Tables } from '../../db/tables';
import { notFound } from '../../refusal';

export type UserRow = Selectable<Tables['users']>;
type NewUser = Pick<UserRow, 'email' | 'name' | 'passwordHash' | 'emailProven' | 'createdAtMs'>;

/** Gives nothing if the address has a login already. */
export function insertUser(db: Db, user: NewUser): Promise<UserRow | undefined> {
  return db
    .insertInto('users')
    .values({ id: newId(), ...user })
    .onConflict((taken) => taken.column('email').doNothing())
    .returningAll()
    .executeTakeFirst();
}

export function readUser(db: Db, id: string): Promise<UserRow> {
  return db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow(notFound);
}

/** Every change to a person's credentials or sign-ins holds this lock, so that none undoes another. */
export function lockUser(trx: Db, by: 'id' | 'email', value: string): Promise<UserRow> {
  return trx
    .selectFrom('users')
    .selectAll()
    .where(by, '=', value)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function updateUser(db: Db, id: string, changes: Partial<UserRow>): Promise<UserRow> {
  return db
    .updateTable('users')
    .set(changes)
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export function isProven({ standIn }: Context, user: UserRow): boolean {
  return user.emailProven || standIn !== null;
}

export function presentUser({ id, email, name, mfaSecret, createdAtMs }: UserRow): User {
  return { id, email, name, mfaEnrolled: mfaSecret !== null, createdAt: createdAtMs };
}
