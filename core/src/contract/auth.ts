import { z } from 'zod';
import { endpoint } from './define';
import { instant } from './fields';
import { ownMembershipSchema, userSchema } from './identity';

export const authEndpoints = {
  getMe: endpoint({
    method: 'GET',
    path: '/auth/me',
    summary: 'The signed-in user, with their active memberships and pending invitations',
    access: 'signedIn',
    output: z.object({
      user: userSchema,
      mfaVerifiedAt: instant.nullable(),
      memberships: z.array(ownMembershipSchema),
      invitations: z.array(ownMembershipSchema),
    }),
  }),
};
