import type { adminOverviewEndpoints } from '@ppc/core/contract/adminOverview';
import type { Handlers } from '../../handler';
import { readBoard, readDays } from './board';
import { readQueues } from './queues';

export const adminOverviewHandlers: Handlers<typeof adminOverviewEndpoints> = {
  getOverview: ({ db, clock }, { caller }) =>
    readBoard(db, clock.nowMs(), caller.workspace.timeZone),

  getOverviewDays: async ({ db, clock }, { caller }) => ({
    days: await readDays(db, clock.nowMs(), caller.workspace.timeZone),
  }),

  getAdminQueues: ({ db }) => readQueues(db),
};
