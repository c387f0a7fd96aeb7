import { z } from 'zod';
import { endpoint } from './define';
import { workspaceSchema } from './identity';
import { timeZone } from './identityFields';

export const workspaceEndpoints = {
  getWorkspace: endpoint({
    method: 'GET',
    path: '/workspace',
    summary: 'The current workspace',
    access: 'workspace.read',
    output: workspaceSchema,
  }),
  updateWorkspace: endpoint({
    method: 'PATCH',
    path: '/workspace',
    summary: 'Turn receiving on or off (approved buyers), or change the time zone (owners)',
    access: 'workspace.read',
    body: z.object({
      receivingEnabled: z.boolean('Send true or false.').optional(),
      timeZone: timeZone.optional(),
    }),
    output: workspaceSchema,
  }),
  listPlaces: endpoint({
    method: 'GET',
    path: '/places',
    summary: 'The countries and time zones that a workspace can have',
    access: 'public',
    output: z.object({
      countries: z.array(z.object({ code: z.string(), name: z.string() })),
      timeZones: z.array(z.string()),
    }),
  }),
};
