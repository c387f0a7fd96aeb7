import type { Context } from '../../context';
import type { Job } from '../../platform/jobs';
import { updateInvoices } from './months';

export const invoicesJobs: Job<Context>[] = [
  {
    name: 'close months',
    everyMs: 5_000,
    run: ({ db, clock }) => updateInvoices(db, clock.nowMs()),
  },
];
