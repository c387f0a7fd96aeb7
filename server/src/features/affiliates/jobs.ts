import type { Context } from '../../context';
import type { Job } from '../../platform/jobs';
import { accrueCommissions } from './accrual';

export const affiliatesJobs: Job<Context>[] = [
  {
    name: 'accrue commissions',
    everyMs: 5_000,
    run: ({ db, clock }) => accrueCommissions(db, clock.nowMs()),
  },
];
