import type { TeamMember } from '@ppc/core/contract/team';
import type { Context } from '../../context';
import type { Db } from '../../db/tables';
import type { SignedIn } from '../../handler';
import { hashToken } from '../../platform/tokens';
import { invalid, notFound, refused } from '../../refusal';
import { isProven, readUser } from '../auth/users';
import { lockWorkspace } from '../workspace/lock';
import { presentMembership, type MembershipRow } from './members';

async function lockInvitation(trx: Db, id: string, { email }: SignedIn): Promise<MembershipRow> {
  const own = trx
    .selectFrom('memberships')
    .selectAll()
    .where((is) => is.and({ id, inviteEmail: email }));
  const { workspaceId } = await own.executeTakeFirstOrThrow(notFound);
  await lockWorkspace(trx, workspaceId);
  return own.forNoKeyUpdate().executeTakeFirstOrThrow();
}

export function acceptInvitation(
  ctx: Context,
  caller: SignedIn,
  id: string,
  code = '',
): Promise<TeamMember> {
  return ctx.db.transaction().execute(async (trx) => {
    const invitation = await lockInvitation(trx, id, caller);
    const user = await readUser(trx, caller.userId);
    const person = { name: user.name, email: user.email };
    if (invitation.status === 'active') return presentMembership({ ...invitation, ...person });
    if (invitation.status === 'removed' || (invitation.expiresAtMs ?? 0) <= ctx.clock.nowMs()) {
      throw refused(
        'invitation_ended',
        'This invitation has expired or was withdrawn. Ask for a new one.',
      );
    }
    if (!isProven(ctx, user) && hashToken(code) !== invitation.inviteCodeHash) {
      throw invalid({ code: "Use the invitation's own link, to show that this address is yours." });
    }
    const joined = {
      status: 'active',
      userId: user.id,
      inviteCodeHash: null,
      expiresAtMs: null,
    } as const;
    await trx.updateTable('memberships').set(joined).where('id', '=', id).execute();
    return presentMembership({ ...invitation, ...joined, ...person });
  });
}

export function declineInvitation(ctx: Context, caller: SignedIn, id: string): Promise<void> {
  return ctx.db.transaction().execute(async (trx) => {
    const { status } = await lockInvitation(trx, id, caller);
    if (status === 'active') throw refused('accepted', 'This invitation was accepted already.');
    await trx.updateTable('memberships').set({ status: 'removed' }).where('id', '=', id).execute();
  });
}
