import type { Context } from '../../context';
import { recordActivity } from '../../platform/activity';
import { refused } from '../../refusal';
import { dropAuthenticator } from './authenticator';
import { createLink } from './links';

/** For the operator: drops an admin's authenticator, and gives the path of a one-time sign-in link. */
export function recoverAdmin(
  { db, clock }: Pick<Context, 'db' | 'clock'>,
  typedEmail: string,
): Promise<string> {
  const email = typedEmail.trim().toLowerCase();
  const atMs = clock.nowMs();
  return db.transaction().execute(async (trx) => {
    const { id, workspaceId } = await trx
      .selectFrom('users')
      .innerJoin('memberships', 'memberships.userId', 'users.id')
      .select(['users.id', 'workspaceId'])
      .where('email', '=', email)
      .where('role', '=', 'admin')
      .where('status', '=', 'active')
      .executeTakeFirstOrThrow(() => refused('not_admin', `No admin has the address ${email}.`));
    await dropAuthenticator(trx, id);
    const summary = `The operator's command reset the sign-in of ${email}`;
    await recordActivity(trx, { workspaceId, actorUserId: id, summary, atMs });
    return (await createLink(trx, email, 'reset', atMs)).path;
  });
}
