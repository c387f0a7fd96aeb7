import type { destinationsEndpoints } from '@ppc/core/contract/destinations';
import { readPage } from '../../db/paging';
import type { Handlers } from '../../handler';
import { destinationPresenter, destinationsOf } from './read';
import { changeDestination, createDestination } from './write';

export const destinationsHandlers: Handlers<typeof destinationsEndpoints> = {
  async listDestinations(ctx, { caller: { workspace }, query }) {
    const rows = destinationsOf(ctx.db, workspace.id).selectAll();
    const present = await destinationPresenter(ctx, workspace);
    return readPage(rows, 'destinations.createdAtMs', query, present);
  },

  async createDestination(ctx, { caller: { workspace }, body }) {
    const row = await createDestination(ctx, workspace, body);
    return (await destinationPresenter(ctx, workspace))(row);
  },

  async updateDestination(ctx, { caller: { workspace }, params, body }) {
    const row = await changeDestination(ctx, workspace, params.id, body);
    return (await destinationPresenter(ctx, workspace))(row);
  },

  async deleteDestination(ctx, { caller: { workspace }, params }) {
    await changeDestination(ctx, workspace, params.id, { deletedAtMs: ctx.clock.nowMs() });
  },
};
