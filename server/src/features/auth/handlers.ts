import type { authEndpoints } from '@ppc/core/contract/auth';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { enroll, verify } from './authenticator';
import { mailLink, redeemLink } from './links';
import { selectOwnMemberships, withWorkspaces } from './ownMemberships';
import { changePassword, logIn, needsCurrentPassword, signUp } from './passwordSignIn';
import { readSession } from './sessions';
import { setUp } from './setup';
import { isProven, presentUser, readUser, updateUser } from './users';

export const authHandlers: Handlers<typeof authEndpoints> = {
  setUp: (ctx, { body, http }) => setUp(ctx, body, http.ip),
  signUp: (ctx, { body, http }) => signUp(ctx, body, http.ip),
  logIn: (ctx, { body, http }) => logIn(ctx, body, http.ip),
  requestMagicLink: (ctx, { body, http }) => mailLink(ctx, body.email, http),
  redeemMagicLink: (ctx, { body, http }) =>
    redeemLink(ctx, body.code, http.headers.authorization?.split(' ').at(-1)),
  enrollMfa: (ctx, { caller, body }) => enroll(ctx, caller, body.code),
  verifyMfa: (ctx, { caller, body }) => verify(ctx, caller, body.code),
  changePassword: (ctx, { caller, body }) => changePassword(ctx, caller, body),

  async logOut({ db }, { caller }) {
    await db.deleteFrom('sessions').where('id', '=', caller.sessionId).execute();
  },

  async getMe(ctx, { caller }) {
    const user = await readUser(ctx.db, caller.userId);
    const session = await readSession(ctx.db, caller.sessionId);
    const own = await withWorkspaces(
      ctx,
      await selectOwnMemberships(ctx, caller).orderBy('id').execute(),
    );
    return {
      user: presentUser(user),
      mfaVerifiedAt: session.mfaVerifiedAtMs,
      emailProven: isProven(ctx, user),
      needsCurrentPassword: needsCurrentPassword(user, session, ctx.clock.nowMs()),
      memberships: own.filter(({ status }) => status === 'active'),
      invitations: own.filter(({ status }) => status === 'invited'),
    };
  },

  async updateProfile({ db }, { caller: { userId }, body }) {
    return presentUser(await (body.name ? updateUser(db, userId, body) : readUser(db, userId)));
  },

  async listMemberships(ctx, { caller, query }) {
    const own = selectOwnMemberships(ctx, caller);
    const { items, nextCursor } = await readPage(
      own,
      'memberships.createdAtMs',
      query,
      (row) => row,
    );
    return { items: await withWorkspaces(ctx, items), nextCursor };
  },
};
