export interface TalkTimes {
  stepSec: number;
  /** `counts[n]` is the calls that lasted from `n × stepSec`; the last has no upper end. */
  counts: readonly number[];
}

/** From 0 to 1. Exact for a buffer on a step; between two, calls are taken to be spread evenly. */
export function shareOutlasting({ stepSec, counts }: TalkTimes, bufferSec: number): number {
  let all = 0;
  let outlasting = 0;
  for (const [step, calls] of counts.entries()) {
    all += calls;
    outlasting += calls * Math.min(1, Math.max(0, step + 1 - bufferSec / stepSec));
  }
  return outlasting / all;
}
