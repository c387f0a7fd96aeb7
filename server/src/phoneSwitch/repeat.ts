import { setTimeout } from 'node:timers/promises';

/**
 * Runs a chore until stopped, and once more on the way out. A failure is logged when it first
 * appears, and the chore is tried again.
 */
export function repeat(
  name: string,
  pauseMs: number,
  chore: () => Promise<void>,
): () => Promise<void> {
  let isStopping = false;
  let lastProblem = '';

  async function attempt(): Promise<void> {
    try {
      await chore();
      lastProblem = '';
    } catch (error) {
      const { message } = error as Error;
      if (message !== lastProblem) console.error(`${name} must wait: ${message}`);
      lastProblem = message;
    }
  }

  const done = (async () => {
    while (!isStopping) {
      await attempt();
      await setTimeout(lastProblem ? Math.max(pauseMs, 500) : pauseMs);
    }
    await attempt();
  })();
  return () => {
    isStopping = true;
    return done;
  };
}
