import type { Context } from '../../context';
import type { Job } from '../../platform/jobs';

export const switchJobs: Job<Context>[] = [
  { name: 'close overdue calls', everyMs: 5000, run: (ctx) => ctx.engine.sweep() },
  { name: 'save skipped-call counts', everyMs: 2000, run: (ctx) => ctx.engine.flushSkips() },
];
