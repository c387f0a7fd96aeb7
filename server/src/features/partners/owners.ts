import type { Invitation } from '@ppc/core/contract/team';
import type { Context } from '../../context';
import type { Trx } from '../../db/tables';
import type { Member } from '../../handler';
import { actorOf, recordActivity } from '../../platform/activity';
import { refused } from '../../refusal';
import { holdRole } from '../team/change';
import { invite } from '../team/invite';
import { lockWorkspace } from '../workspace/lock';
import { readCustomer } from './customers';

/** Replaces any earlier invitation. Once an owner has joined, the team is the customer's own. */
export async function inviteOwner(
  ctx: Context,
  trx: Trx,
  request: { inviter: Member; workspaceId: string; email: string; origin: string },
): Promise<Invitation> {
  const { inviter, workspaceId, email } = request;
  await lockWorkspace(trx, workspaceId);
  // Before any invitation's row, which is the order in which removing the inviter locks them.
  await holdRole(trx, inviter);
  const { ownerJoined } = await readCustomer(trx, inviter.workspace.id, workspaceId);
  if (ownerJoined) throw refused('owner_joined', 'The owner has joined, and now manages the team.');

  await trx
    .updateTable('memberships')
    .set({ status: 'removed' })
    .where((eb) => eb.and({ workspaceId, status: 'invited' }))
    .execute();
  const summary = `Invited ${email} as the owner`;
  await recordActivity(trx, { ...actorOf(inviter, ctx.clock), workspaceId, summary });
  return invite(ctx, trx, { ...request, role: 'owner' });
}
