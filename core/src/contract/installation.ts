import { z } from 'zod';
import { endpoint } from './define';

const standInSchema = z.object({
  logins: z.array(z.object({ label: z.string(), email: z.string(), password: z.string() })),
  mfaCode: z.string(),
  testCards: z.array(z.object({ label: z.string(), number: z.string() })),
});
export type StandIn = z.output<typeof standInSchema>;

export const installationEndpoints = {
  getHealth: endpoint({
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 once calls can be routed',
    access: 'public',
    output: z.object({ status: z.literal('ok') }),
  }),
  getOpenApi: endpoint({
    method: 'GET',
    path: '/openapi.json',
    summary: 'This document',
    access: 'public',
    output: z.unknown(),
  }),
  getInstallation: endpoint({
    method: 'GET',
    path: '/installation',
    summary: 'What the sign-in screen needs to know of this server',
    access: 'public',
    output: z.object({
      needsSetup: z.boolean(),
      magicLinks: z.boolean(),
      currency: z.string(),
      standIn: standInSchema.nullable(),
    }),
  }),
};
