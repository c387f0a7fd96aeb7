import { z } from 'zod';
import { endpoint } from './define';
import { email, instant, name, page, pageQuery } from './fields';
import { ownMembershipSchema, userSchema } from './identity';
import { linkCode, mfaCode, password, timeZone, typedPassword } from './identityFields';

const signedInSchema = z.object({ token: z.string(), user: userSchema });

export const authEndpoints = {
  setUp: endpoint({
    method: 'POST',
    path: '/setup',
    summary: 'Make the first admin with the code that the server printed',
    access: 'public',
    body: z.object({ code: linkCode, email, password, name, timeZone: timeZone.default('UTC') }),
    output: signedInSchema,
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create a login',
    access: 'public',
    body: z.object({ email, password, name }),
    output: signedInSchema,
  }),
  logIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with a password',
    access: 'public',
    body: z.object({ email, password: typedPassword }),
    output: signedInSchema,
  }),
  requestMagicLink: endpoint({
    method: 'POST',
    path: '/auth/magic-link',
    summary: 'Mail a link that signs in once, creating the login if there is none',
    access: 'public',
    body: z.object({ email }),
  }),
  redeemMagicLink: endpoint({
    method: 'POST',
    path: '/auth/magic-link/redeem',
    summary: 'Sign in with the code of a link; send the current token too, if there is one',
    access: 'public',
    body: z.object({ code: linkCode }),
    output: signedInSchema,
  }),
  logOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in',
    access: 'signedIn',
  }),
  enrollMfa: endpoint({
    method: 'POST',
    path: '/auth/mfa/enroll',
    summary: 'Start setting up an authenticator; replacing one takes a code from it',
    access: 'signedIn',
    body: z.object({ code: mfaCode.optional() }),
    output: z.object({ otpauthUri: z.string(), secret: z.string() }),
  }),
  verifyMfa: endpoint({
    method: 'POST',
    path: '/auth/mfa/verify',
    summary: 'Check an authenticator code, and replace the token',
    access: 'signedIn',
    body: z.object({ code: mfaCode }),
    output: z.object({ token: z.string(), mfaVerifiedAt: instant }),
  }),
  getMe: endpoint({
    method: 'GET',
    path: '/auth/me',
    summary: 'The signed-in user, with their active memberships and pending invitations',
    access: 'signedIn',
    output: z.object({
      user: userSchema,
      mfaVerifiedAt: instant.nullable(),
      emailProven: z.boolean(),
      needsCurrentPassword: z.boolean(),
      memberships: z.array(ownMembershipSchema),
      invitations: z.array(ownMembershipSchema),
    }),
  }),
  updateProfile: endpoint({
    method: 'PATCH',
    path: '/auth/me',
    summary: "Change one's own name",
    access: 'signedIn',
    body: z.object({ name: name.optional() }),
    output: userSchema,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Set a password and end every other sign-in; just after a link, without the old one',
    access: 'signedIn',
    body: z.object({ currentPassword: typedPassword.optional(), password }),
  }),
  listMemberships: endpoint({
    method: 'GET',
    path: '/memberships',
    summary: "The caller's own memberships and pending invitations",
    access: 'signedIn',
    query: pageQuery,
    output: page(ownMembershipSchema),
  }),
};
