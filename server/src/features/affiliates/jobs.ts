import type { Context } from '../../context';
import type { Job } from '../../platform/jobs';

export const affiliatesJobs: Job<Context>[] = [];
