import { z } from 'zod';
import { endpoint } from './define';
import { email, idParams, page, pageQuery } from './fields';
import { membershipSchema } from './identity';
import { linkCode } from './identityFields';

const role = z.enum(['owner', 'member'], 'Choose owner or member.');
const answer = z.object({ code: linkCode.optional() });

export const teamMemberSchema = membershipSchema.extend({
  /** Null until an invitation is accepted. */
  name: z.string().nullable(),
  email: z.string(),
});
export type TeamMember = z.output<typeof teamMemberSchema>;

/** It carries `link` where the server cannot mail it. */
export const invitationSchema = teamMemberSchema.extend({ link: z.string().optional() });
export type Invitation = z.output<typeof invitationSchema>;

export const teamEndpoints = {
  listTeam: endpoint({
    method: 'GET',
    path: '/team',
    summary: 'Members and pending invitations',
    access: 'team.read',
    query: pageQuery,
    output: page(teamMemberSchema),
  }),
  changeTeamRole: endpoint({
    method: 'PATCH',
    path: '/team/:id',
    summary: "Change a member's role",
    access: 'team.manage',
    params: idParams,
    body: z.object({ role }),
    output: teamMemberSchema,
  }),
  removeTeamMember: endpoint({
    method: 'DELETE',
    path: '/team/:id',
    summary: 'Remove a member, or revoke an invitation',
    access: 'team.manage',
    params: idParams,
  }),
  inviteTeamMember: endpoint({
    method: 'POST',
    path: '/invitations',
    summary: 'Invite an address for 14 days, replacing its earlier invitation',
    access: 'team.manage',
    body: z.object({ email, role }),
    output: invitationSchema,
  }),
  acceptInvitation: endpoint({
    method: 'POST',
    path: '/invitations/:id/accept',
    summary: "Join a workspace; an unproven address needs the invitation's code",
    access: 'signedIn',
    params: idParams,
    body: answer,
    output: teamMemberSchema,
  }),
  declineInvitation: endpoint({
    method: 'POST',
    path: '/invitations/:id/decline',
    summary: 'Decline an invitation',
    access: 'signedIn',
    params: idParams,
  }),
};
