export const MISSED_RUN_LIMIT = 5;
export const SHORT_RUN_LIMIT = 20;
const PENALTY_MS = 15 * 60_000;

export const PENALTY_REASONS = ['missed_run', 'short_run'] as const;
export type PenaltyReason = (typeof PENALTY_REASONS)[number];

/** A bid's recent conduct, which can send it to the end of the line. */
export interface Streak {
  /** Calls in a row that were refused or rang out. */
  missedRun: number;
  /** Answered calls in a row that did not qualify. */
  shortRun: number;
  penaltyUntilMs: number;
  penaltyReason: PenaltyReason | null;
}

export const CLEAN_STREAK: Streak = {
  missedRun: 0,
  shortRun: 0,
  penaltyUntilMs: 0,
  penaltyReason: null,
};

export type Conduct = 'missed' | 'answered' | 'short' | 'qualified';

/** The streak after one more call, and the penalty if that call brought one. */
export function extendStreak(
  streak: Streak,
  conduct: Conduct,
  nowMs: number,
): { streak: Streak; penalty: PenaltyReason | null } {
  let { missedRun, shortRun } = streak;
  if (conduct === 'missed') missedRun += 1;
  if (conduct === 'answered') missedRun = 0;
  if (conduct === 'short') shortRun += 1;
  if (conduct === 'qualified') shortRun = 0;
  if (missedRun < MISSED_RUN_LIMIT && shortRun < SHORT_RUN_LIMIT) {
    return { streak: { ...streak, missedRun, shortRun }, penalty: null };
  }
  const penalty = conduct === 'missed' ? 'missed_run' : 'short_run';
  return {
    streak: { ...CLEAN_STREAK, penaltyUntilMs: nowMs + PENALTY_MS, penaltyReason: penalty },
    penalty,
  };
}
