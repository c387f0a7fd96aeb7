import { z } from 'zod';
import { endpoint } from './define';
import { money } from './fields';

const overviewSchema = z.object({
  /** Ringing and live. */
  activeCalls: z.int(),
  /** Started in the last 60 seconds. */
  callsPerMinute: z.int(),
  /** Today's charges, before payouts and credits. */
  revenueToday: money,
  /** Of the calls that have ended. */
  callsToday: z.int(),
  qualifiedToday: z.int(),
  unsoldToday: z.int(),
  timeZone: z.string(),
});
export type Overview = z.output<typeof overviewSchema>;

const marketDaySchema = z.object({ date: z.string(), calls: z.int(), revenue: money });
export type MarketDay = z.output<typeof marketDaySchema>;

const queuesSchema = z.object({
  applications: z.int(),
  disputes: z.int(),
  flaggedCalls: z.int(),
  fundings: z.int(),
  tickets: z.int(),
});
export type AdminQueues = z.output<typeof queuesSchema>;

export const adminOverviewEndpoints = {
  getOverview: endpoint({
    method: 'GET',
    path: '/admin/overview',
    summary: "The live call board, by the platform workspace's day",
    access: 'admin',
    output: overviewSchema,
  }),
  getOverviewDays: endpoint({
    method: 'GET',
    path: '/admin/overview/days',
    summary: 'Calls and revenue on each of the last seven days, oldest first',
    access: 'admin',
    output: z.object({ days: z.array(marketDaySchema) }),
  }),
  getAdminQueues: endpoint({
    method: 'GET',
    path: '/admin/queues',
    summary: 'How much is waiting for an admin in each queue, counted up to 1,000',
    access: 'admin',
    output: queuesSchema,
  }),
};
