import { z } from 'zod';
import { ROLES, SERVICES, WORKSPACE_KINDS } from '../access/workspaces';
import { endpoint } from './define';
import { email, id, idParams, instant, name, page, pageQuery, searchText } from './fields';
import { userSchema, workspaceSchema } from './identity';
import { invitationSchema, teamMemberSchema } from './team';

const role = z.enum(ROLES, 'Choose a role.');
const searchQuery = pageQuery.extend({ search: searchText.optional() });

const personSchema = userSchema.extend({
  workspaces: z.array(z.object({ id, name: z.string(), role })),
});
export type Person = z.output<typeof personSchema>;

export const adminAccessEndpoints = {
  listAdminWorkspaces: endpoint({
    method: 'GET',
    path: '/admin/workspaces',
    summary: 'Find workspaces by name',
    access: 'admin',
    query: searchQuery.extend({ kind: z.enum(WORKSPACE_KINDS, 'Choose a kind.').optional() }),
    output: page(workspaceSchema),
  }),
  createAdminWorkspace: endpoint({
    method: 'POST',
    path: '/admin/workspaces',
    summary: 'Create a partner or an affiliate, and invite its first member',
    access: 'admin',
    body: z.object({
      kind: z.enum(['partner', 'affiliate'], 'Choose partner or affiliate.'),
      name,
      email,
    }),
    output: workspaceSchema.extend({ invitation: invitationSchema }),
  }),
  getAdminWorkspace: endpoint({
    method: 'GET',
    path: '/admin/workspaces/:id',
    summary: 'Any workspace',
    access: 'admin',
    params: idParams,
    output: workspaceSchema,
  }),
  updateAdminWorkspace: endpoint({
    method: 'PATCH',
    path: '/admin/workspaces/:id',
    summary: "Change a workspace's services, or suspend or reinstate it",
    access: 'admin',
    params: idParams,
    body: z.object({
      enabledServices: z.array(z.enum(SERVICES, 'Choose from the listed services.')).optional(),
      status: z.enum(['approved', 'suspended'], 'Choose approved or suspended.').optional(),
    }),
    output: workspaceSchema,
  }),
  listAdminTeam: endpoint({
    method: 'GET',
    path: '/admin/workspaces/:id/team',
    summary: "Any workspace's members and pending invitations",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    output: page(teamMemberSchema),
  }),
  inviteAdminMember: endpoint({
    method: 'POST',
    path: '/admin/workspaces/:id/invitations',
    summary: 'Invite an address to any workspace; to the platform, as a further admin',
    access: 'admin',
    params: idParams,
    body: z.object({ email, role }),
    output: invitationSchema,
  }),
  changeAdminMembership: endpoint({
    method: 'PATCH',
    path: '/admin/memberships/:id',
    summary: "Change any member's role",
    access: 'admin',
    params: idParams,
    body: z.object({ role }),
    output: teamMemberSchema,
  }),
  removeAdminMembership: endpoint({
    method: 'DELETE',
    path: '/admin/memberships/:id',
    summary: 'Remove any member, or revoke any invitation',
    access: 'admin',
    params: idParams,
  }),
  listWorkspaceActivity: endpoint({
    method: 'GET',
    path: '/admin/workspaces/:id/activity',
    summary: "What admins and partners did to a workspace's money and access",
    access: 'admin',
    params: idParams,
    query: pageQuery,
    output: page(z.object({ id, actorName: z.string(), summary: z.string(), at: instant })),
  }),
  listPeople: endpoint({
    method: 'GET',
    path: '/admin/users',
    summary: 'Find people by name or address',
    access: 'admin',
    query: searchQuery,
    output: page(personSchema),
  }),
  resetAuthenticator: endpoint({
    method: 'POST',
    path: '/admin/users/:id/mfa-reset',
    summary: "Drop another person's authenticator, and sign them out",
    access: 'admin',
    params: idParams,
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/admin/users/:id/password-reset',
    summary: 'A one-time link with which another person sets a new password',
    access: 'admin',
    params: idParams,
    output: z.object({ link: z.string(), expiresAt: instant }),
  }),
};
