import type { workspaceEndpoints } from '@ppc/core/contract/workspace';
import { demand, type Handlers } from '../../handler';
import { listPlaces } from './places';
import { readWorkspace } from './present';

export const workspaceHandlers: Handlers<typeof workspaceEndpoints> = {
  listPlaces,

  getWorkspace: (ctx, { caller }) => readWorkspace(ctx, caller.workspace.id),

  async updateWorkspace(ctx, { caller, body }) {
    const { id } = caller.workspace;
    if (body.receivingEnabled !== undefined) demand(caller, 'receiving.write');
    if (body.timeZone !== undefined) demand(caller, 'workspace.manage');
    if (Object.keys(body).length > 0) {
      await ctx.db.updateTable('workspaces').set(body).where('id', '=', id).execute();
    }
    return readWorkspace(ctx, id);
  },
};
