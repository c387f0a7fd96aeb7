import type { Role } from '@ppc/core/access/workspaces';
import type { Invitation } from '@ppc/core/contract/team';
import type { Context } from '../../context';
import { newId } from '../../db/ids';
import type { Db } from '../../db/tables';
import type { Member } from '../../handler';
import { hashToken, newToken } from '../../platform/tokens';
import { invalid } from '../../refusal';
import { mailedUrl } from '../auth/links';
import { queueMail } from '../auth/outbox';
import { lockWorkspace } from '../workspace/lock';
import { demandRoleOf, holdRole } from './change';
import { presentMembership, selectTeam } from './members';

const LIFETIME_DAYS = 14;

interface NewInvitation {
  inviter: Member;
  workspaceId: string;
  email: string;
  role: Role;
  origin: string;
}

export async function invite(
  ctx: Context,
  trx: Db,
  invitation: NewInvitation,
): Promise<Invitation> {
  const { inviter, workspaceId, email, role } = invitation;
  const nowMs = ctx.clock.nowMs();
  const workspace = await lockWorkspace(trx, workspaceId);
  await holdRole(trx, inviter);
  demandRoleOf(workspace.kind, role);
  const members = await selectTeam(trx, workspaceId, nowMs)
    .where('status', '=', 'active')
    .execute();
  if (members.some((member) => member.email === email)) {
    throw invalid({ email: 'This person is a member already.' });
  }

  await trx
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where((is) => is.and({ workspaceId, inviteEmail: email, status: 'invited' }))
    .execute();
  const code = newToken();
  const expiresAtMs = nowMs + LIFETIME_DAYS * 24 * 60 * 60_000;
  const row = await trx
    .insertInto('memberships')
    .values({
      id: newId(),
      workspaceId,
      role,
      status: 'invited',
      inviteEmail: email,
      inviteCodeHash: hashToken(code),
      inviterMembershipId: inviter.membershipId,
      expiresAtMs,
      createdAtMs: nowMs,
    })
    .returningAll()
    .executeTakeFirstOrThrow();

  const link = mailedUrl(ctx, invitation.origin, `/console/invitation?id=${row.id}&code=${code}`);
  if (ctx.mailer) {
    const name = workspace.name.replace(/\s+/g, ' ');
    const text = [
      `${inviter.email} invites you to join "${name}" with the role of ${role}. To accept, open:`,
      link,
      `Sign in or create a login as ${email}. The invitation lasts ${LIFETIME_DAYS} days.`,
    ].join('\n\n');
    await queueMail(ctx, trx, { to: email, subject: `Join ${name}`, text }, expiresAtMs);
  }
  const reachesInvitee = ctx.mailer && !ctx.standIn;
  return presentMembership({ ...row, name: null, email, link: reachesInvitee ? undefined : link });
}
