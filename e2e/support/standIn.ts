import { isMfaDue } from '@ppc/core/access/mfa';
import { Actor } from '../../server/src/testing/system/actor';
import type { Server } from '../../server/src/testing/system/server';

export interface StandIn {
  url: string;
  server: Server;
  /** Signs in with one of the logins that the sign-in screen offers, in its first workspace. */
  as(label: string | RegExp): Promise<Actor>;
}

export function standInOf(server: Server): StandIn {
  const { url } = server;
  return {
    url,
    server,
    async as(label) {
      const actor = new Actor(url);
      const { standIn } = await actor.call('getInstallation');
      const login = standIn?.logins.find((offered) => offered.label.match(label));
      if (!standIn || !login) throw new Error(`The stand-in offers no login like ${label}.`);
      actor.token = (await actor.call('logIn', { body: login })).token;
      const { user, memberships } = await actor.call('getMe');
      actor.workspaceId = memberships[0]?.workspaceId;
      if (memberships[0] && isMfaDue(memberships[0].role, null, Date.now())) {
        if (!user.mfaEnrolled) await actor.call('enrollMfa');
        actor.token = (await actor.call('verifyMfa', { body: { code: standIn.mfaCode } })).token;
      }
      return actor;
    },
  };
}
