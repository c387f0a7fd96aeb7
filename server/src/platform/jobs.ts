import type { FastifyBaseLogger } from 'fastify';

/** Several processes may run a job at once, so each must take effect once by itself. */
export interface Job<Context> {
  name: string;
  everyMs: number;
  run(ctx: Context): Promise<unknown>;
}

/** Runs each job now and then on its interval, never overlapping itself. Returns the stop. */
export function scheduleJobs<Context extends { log: FastifyBaseLogger }>(
  ctx: Context,
  jobs: Job<Context>[],
): () => Promise<void> {
  const running = new Map<Job<Context>, Promise<unknown>>();

  function start(job: Job<Context>): void {
    if (running.has(job)) return;
    const run = job
      .run(ctx)
      .catch((error: Error) => ctx.log.error({ job: job.name, stack: error.stack }, 'Job failed'))
      .finally(() => running.delete(job));
    running.set(job, run);
  }

  jobs.forEach(start);
  const timers = jobs.map((job) => setInterval(start, job.everyMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(running.values());
  };
}
