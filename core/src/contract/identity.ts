import { z } from 'zod';
import { ROLES, SERVICES, WORKSPACE_KINDS, WORKSPACE_STATUSES } from '../access/workspaces';
import { id, instant } from './fields';

export const userSchema = z.object({
  id,
  email: z.string(),
  name: z.string(),
  mfaEnrolled: z.boolean(),
  createdAt: instant,
});
export type User = z.output<typeof userSchema>;

export const workspaceSchema = z.object({
  id,
  kind: z.enum(WORKSPACE_KINDS),
  name: z.string(),
  country: z.string(),
  status: z.enum(WORKSPACE_STATUSES),
  partnerId: id.nullable(),
  receivingEnabled: z.boolean(),
  enabledServices: z.array(z.enum(SERVICES)),
  currency: z.string(),
  timeZone: z.string(),
  /** The partner's brand, for a partner and its customers. */
  brand: z.object({ name: z.string(), color: z.string() }).nullable(),
});
export type Workspace = z.output<typeof workspaceSchema>;

export const membershipSchema = z.object({
  id,
  userId: id.nullable(),
  workspaceId: id,
  role: z.enum(ROLES),
  status: z.enum(['invited', 'active', 'removed']),
  inviteEmail: z.string().nullable(),
  expiresAt: instant.nullable(),
});

export const ownMembershipSchema = membershipSchema.extend({ workspace: workspaceSchema });
export type OwnMembership = z.output<typeof ownMembershipSchema>;
