import type { adminAccessEndpoints } from '@ppc/core/contract/adminAccess';
import { containing, readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { dropAuthenticator } from '../auth/authenticator';
import { createLink } from '../auth/links';
import { invite } from '../team/invite';
import { readTeam } from '../team/members';
import { createWorkspace } from '../workspace/create';
import { presentWorkspace, readWorkspace, selectWorkspaces } from '../workspace/present';
import { acting } from './acting';
import { changeAnyMembership } from './memberships';
import { findPeople, resetCredential } from './people';
import { updateWorkspace } from './workspaces';

export const adminAccessHandlers: Handlers<typeof adminAccessEndpoints> = {
  listAdminWorkspaces(ctx, { query }) {
    let found = selectWorkspaces(ctx.db).where('name', 'ilike', containing(query.search ?? ''));
    if (query.kind) found = found.where('kind', '=', query.kind);
    return readPage(found, 'workspaces.createdAtMs', query, (row) => presentWorkspace(ctx, row));
  },

  createAdminWorkspace: (ctx, { caller, body: { kind, name, email }, http: { origin } }) =>
    acting(ctx, caller, async (trx, record) => {
      const { country, timeZone } = caller.workspace;
      const createdAtMs = ctx.clock.nowMs();
      const { id } = await createWorkspace(trx, {
        kind,
        name,
        country,
        timeZone,
        status: 'approved',
        createdAtMs,
      });
      const invitation = await invite(ctx, trx, {
        inviter: caller,
        workspaceId: id,
        email,
        role: kind,
        origin,
      });
      await record(id, `Created the ${kind} and invited ${email}`);
      return { ...(await readWorkspace(ctx, id, trx)), invitation };
    }),

  getAdminWorkspace: (ctx, { params }) => readWorkspace(ctx, params.id),
  updateAdminWorkspace: (ctx, { caller, params, body }) =>
    updateWorkspace(ctx, caller, params.id, body),

  async listAdminTeam(ctx, { params, query }) {
    await readWorkspace(ctx, params.id);
    return readTeam(ctx, params.id, query);
  },

  inviteAdminMember: (ctx, { caller, params, body, http: { origin } }) =>
    acting(ctx, caller, async (trx, record) => {
      const invitation = await invite(ctx, trx, {
        ...body,
        inviter: caller,
        workspaceId: params.id,
        origin,
      });
      await record(params.id, `Invited ${body.email} as ${body.role}`);
      return invitation;
    }),

  changeAdminMembership: (ctx, { caller, params, body }) =>
    changeAnyMembership(ctx, caller, params.id, body.role),

  async removeAdminMembership(ctx, { caller, params }) {
    await changeAnyMembership(ctx, caller, params.id, null);
  },

  async listWorkspaceActivity(ctx, { params, query }) {
    await readWorkspace(ctx, params.id);
    const activity = ctx.db
      .selectFrom('activities')
      .innerJoin('users', 'users.id', 'actorUserId')
      .select(['activities.id', 'name as actorName', 'summary', 'atMs as at'])
      .where('workspaceId', '=', params.id);
    return readPage(activity, 'activities.atMs', query, (row) => row);
  },

  listPeople: ({ db }, { query }) => findPeople(db, query),

  resetAuthenticator: (ctx, { caller, params }) =>
    resetCredential(ctx, caller, { userId: params.id, credential: 'authenticator' }, (trx, user) =>
      dropAuthenticator(trx, user.id),
    ),

  resetPassword: (ctx, { caller, params, http }) =>
    resetCredential(
      ctx,
      caller,
      { userId: params.id, credential: 'password' },
      async (trx, user) => {
        const { path, expiresAtMs } = await createLink(trx, user.email, 'reset', ctx.clock.nowMs());
        return { link: `${http.origin}${path}`, expiresAt: expiresAtMs };
      },
    ),
};
